import { formatCount } from '../text';
import { explainMode } from './modeExplanation';
import type { AutomationStatus } from './status';
import { getFailureWarning, HOLD_EXPLANATIONS } from './warnings';

export type NotificationText = { title: string; body: string };

/** Returns the text of the persistent notification. */
export function getMonitoringText(status: AutomationStatus): NotificationText {
  return {
    title: `Watching ${formatCount(status.watchedZoneCount, 'zone')}`,
    body: describeProblem(status) ?? describeProgress(status),
  };
}

/** Returns the text of the alert about a failed mode change, or `null` if there is none. */
export function getFailureText(status: AutomationStatus): NotificationText | null {
  const failure = getFailureWarning(status);
  return failure && { title: failure.title, body: failure.message };
}

function describeProblem(status: AutomationStatus): string | null {
  const failure = getFailureWarning(status);
  if (failure) return `${failure.title}. ${failure.message}`;
  if (status.isPaused) return 'Paused: needs permission. Allow location all the time.';

  const heldSession = status.sessions.find((session) => session.holdReason !== null);
  if (heldSession?.holdReason) {
    const explanation = HOLD_EXPLANATIONS[heldSession.holdReason];
    return `${explanation}, so Sotto can’t tell if you’re still at ${heldSession.zone.name}.`;
  }
  if (!status.isLocationEnabled) return 'Location is off, so Sotto can’t see your zones.';
  if (status.isSilentDowngraded) return 'On Vibrate, because Silent needs Do Not Disturb access.';
  if (status.isExternalDndEnabled) return 'Do Not Disturb is on. Switching waits until it ends.';
  return null;
}

function describeProgress(status: AutomationStatus): string {
  // `status` can predate the start of the service, but only a running service displays this text.
  const explanation = explainMode({ ...status, isMonitoringStopped: false });
  return `${explanation.reasonWithMode ?? explanation.reason}. ${explanation.nextStep}.`;
}
