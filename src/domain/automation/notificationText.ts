import { MODE_LABELS } from '../ringerMode';
import { formatCount } from '../text';
import type { HoldReason } from './session';
import type { AutomationStatus } from './status';

export type NotificationText = { title: string; body: string };

const HOLD_EXPLANATIONS: Record<HoldReason, string> = {
  locationOff: 'Location is off',
  ssidUnreadable: 'The Wi-Fi name can’t be read',
  noPositionSinceBoot: 'No position since the restart',
};

/** Returns the text of the persistent notification. */
export function getMonitoringText(status: AutomationStatus): NotificationText {
  return {
    title: `Watching ${formatCount(status.watchedZoneCount, 'zone')}`,
    body: describeProblem(status) ?? describeProgress(status),
  };
}

/** Returns the text of the alert about a failed mode change, or `null` if there is none. */
export function getFailureText(status: AutomationStatus): NotificationText | null {
  if (status.failedMode === null) return null;
  return {
    title: `Couldn’t switch to ${MODE_LABELS[status.failedMode]}`,
    body: status.permissions.dndAccess
      ? `Your phone stayed on ${MODE_LABELS[status.mode]}. Check its sound switch or settings.`
      : 'Allow Do Not Disturb access so Sotto can switch.',
  };
}

function describeProblem(status: AutomationStatus): string | null {
  const failure = getFailureText(status);
  if (failure) return `${failure.title}. ${failure.body}`;
  if (status.isPaused) return 'Paused: needs permission. Allow location all the time.';

  const heldSession = status.sessions.find((session) => session.holdReason !== null);
  if (heldSession?.holdReason) {
    const explanation = HOLD_EXPLANATIONS[heldSession.holdReason];
    return `${explanation}, so Sotto can’t tell if you’re still at ${heldSession.zone.name}.`;
  }
  if (!status.isLocationEnabled) return 'Location is off, so Sotto can’t see your zones.';
  if (status.isSilentDowngraded) return 'On Vibrate, because Silent needs Do Not Disturb access.';
  return null;
}

function describeProgress(status: AutomationStatus): string {
  const { effectiveZone, restoreMode } = status;
  const modeLabel = MODE_LABELS[status.mode];

  if (status.isRingingThrough) return 'An important call is ringing through.';
  if (status.isExternalDndEnabled) return 'Do Not Disturb is on. Switching waits until it ends.';
  if (effectiveZone === null) return 'You’re not in a zone.';
  if (status.manualMode !== null || restoreMode === null) {
    const duration = status.manualOverrideUntilExit
      ? 'after you leave'
      : 'until your next zone change';
    return `You set ${modeLabel} at ${effectiveZone.name}. It stays ${duration}.`;
  }
  const verb = restoreMode === status.mode ? 'Stays on' : 'Back to';
  return `${modeLabel} at ${effectiveZone.name}. ${verb} ${MODE_LABELS[restoreMode]} when you leave.`;
}
