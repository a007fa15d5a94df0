import { MODE_LABELS } from '../ringerMode';
import { formatCount } from '../text';
import { explainMode } from './modeExplanation';
import type { AutomationStatus } from './status';
import { getFailureWarning, HOLD_EXPLANATIONS } from './warnings';

export type NotificationContent = { title: string; body: string };

/** Returns the text of the persistent notification. */
export function getMonitoringText(status: AutomationStatus): NotificationContent {
  const { isLocationEnabled, watchedZoneCount } = status;
  const isWatching = isLocationEnabled && watchedZoneCount > 0;
  return {
    title: isWatching ? `Watching ${formatCount(watchedZoneCount, 'zone')}` : 'Not watching now',
    body: describeProblem(status) ?? describeProgress(status),
  };
}

/** Returns the text of the alert about a failed mode change, or `null` if there is none. */
export function getFailureText(status: AutomationStatus): NotificationContent | null {
  const failure = getFailureWarning(status);
  return failure && { title: failure.title, body: failure.message };
}

function describeProblem(status: AutomationStatus): string | null {
  const failure = getFailureWarning(status);
  if (failure) return `${failure.title}. ${failure.message}`;
  if (status.isPaused) return 'Paused: needs permission. Allow precise location all the time.';

  const heldSession = status.sessions.find((session) => session.holdReason !== null);
  if (heldSession?.holdReason) {
    // Switching location off also hides the SSID, and is the cause that the user can fix.
    const cause =
      HOLD_EXPLANATIONS[status.isLocationEnabled ? heldSession.holdReason : 'locationOff'];
    const effect = `Sotto can’t tell if you’re still at ${heldSession.zone.name}`;
    return `${MODE_LABELS[status.mode]} for now. ${cause}, so ${effect}.`;
  }
  if (!status.isLocationEnabled) return 'Location is off, so Sotto can’t see your zones.';
  return null;
}

function describeProgress(status: AutomationStatus): string {
  // `status` can predate the start of the service, but only a running service displays this text.
  const explanation = explainMode({ ...status, isMonitoringStopped: false });
  return `${explanation.reasonWithMode ?? explanation.reason}. ${explanation.nextStep}.`;
}
