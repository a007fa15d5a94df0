import { MODE_LABELS } from '../ringerMode';
import type { HoldReason } from './session';
import type { AutomationStatus } from './status';

/** A problem other than a missing permission. */
export type Warning = {
  title: string;
  message: string;
  fix: WarningFix;
  isFailure?: boolean;
};

export type WarningFix =
  | 'allowDndAccess'
  | 'retryModeChange'
  | 'enableLocation'
  | 'restartMonitoring'
  | 'disableAutoRevoke';

export const HOLD_EXPLANATIONS: Record<HoldReason, string> = {
  locationOff: 'Location is off',
  ssidUnreadable: 'The Wi-Fi name can’t be read',
  noPositionSinceBoot: 'No position since the restart',
};

const LOCATION_OFF_WARNING: Warning = {
  title: 'Location is off',
  message: 'Sotto can’t see you arrive or leave.',
  fix: 'enableLocation',
};

const MONITORING_STOPPED_WARNING: Warning = {
  title: 'Monitoring stopped',
  message: 'Sotto may miss your zones.',
  fix: 'restartMonitoring',
};

export const AUTO_REVOKE_WARNING: Warning = {
  title: 'Android may reset permissions',
  message:
    'This happens if you don’t open Sotto for months. Turn off “Pause app activity if unused”.',
  fix: 'disableAutoRevoke',
};

/** Returns the warning about a failed mode change, or `null` if there is none. */
export function getFailureWarning(status: AutomationStatus): Warning | null {
  if (status.failedMode === null) return null;
  const { dndAccess } = status.permissions;
  return {
    title: `Couldn’t switch to ${MODE_LABELS[status.failedMode]}`,
    message: dndAccess
      ? `Your phone stayed on ${MODE_LABELS[status.mode]}. Check its sound switch or settings.`
      : 'Allow Do Not Disturb access so Sotto can switch.',
    fix: dndAccess ? 'retryModeChange' : 'allowDndAccess',
    isFailure: true,
  };
}

/** Returns the problems that affect switching now, most urgent first. */
export function listWarnings(status: AutomationStatus): Warning[] {
  return [
    getFailureWarning(status),
    status.isLocationEnabled ? null : LOCATION_OFF_WARNING,
    status.isMonitoringStopped ? MONITORING_STOPPED_WARNING : null,
  ].filter((warning) => warning !== null);
}
