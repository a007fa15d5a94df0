import type { DeviceState, WifiState } from '../deviceState';
import { canWatchZones, type PermissionStatuses } from '../permissions';
import type { RingerMode } from '../ringerMode';
import { getWatchedZones, type Zone } from '../zone';
import { getPermittedMode, getTargetMode, isExternalDndEnabled } from './ringer';
import { isMonitoringRequired } from './schedule';
import { getEffectiveZone, getHoldDeadline, getHoldReason, type HoldReason } from './session';
import type { AutomationState } from './state';

export type SessionStatus = {
  zone: Zone;
  startedAt: number;
  holdReason: HoldReason | null;
  /** When the session ends unless it is confirmed. `null` if it is not held. */
  holdDeadline: number | null;
  /** A geofence exit or a Wi-Fi disconnection awaits confirmation. */
  isExitPending: boolean;
};

/** What the screens and the notification say: the mode, its cause, and what happens next. */
export type AutomationStatus = {
  mode: RingerMode;
  sessions: SessionStatus[];
  /** The active zone with the most restrictive mode. */
  effectiveZone: Zone | null;
  /** The snapshot's mode. Without a session, a restore is outstanding. */
  restoreMode: RingerMode | null;
  manualMode: RingerMode | null;
  manualOverrideUntilExit: boolean;
  /** The mode that the phone refused or ignored. */
  failedMode: RingerMode | null;
  isRingingThrough: boolean;
  /** The user's own DND is on, so switching waits. */
  isExternalDndEnabled: boolean;
  /** A Silent target is Vibrate because DND access is missing. */
  isSilentDowngraded: boolean;
  /** There are enabled zones, but a location permission is missing. */
  isPaused: boolean;
  isMonitoringStopped: boolean;
  isLocationEnabled: boolean;
  zoneCount: number;
  watchedZoneCount: number;
  wifi: WifiState;
  permissions: PermissionStatuses;
};

export type StatusContext = DeviceState & {
  zones: readonly Zone[];
  manualOverrideUntilExit: boolean;
};

export function getAutomationStatus(
  state: AutomationState,
  context: StatusContext,
): AutomationStatus {
  const { ringer, permissions, zones } = context;
  return {
    mode: ringer.mode,
    sessions: state.sessions.map((session) => ({
      zone: session.zone,
      startedAt: session.startedAt,
      holdReason: getHoldReason(session, context),
      holdDeadline: getHoldDeadline(session, context),
      isExitPending: session.nextExitCheckAt !== null,
    })),
    effectiveZone: getEffectiveZone(state.sessions),
    restoreMode: state.snapshot?.savedMode ?? null,
    manualMode: state.manualMode,
    manualOverrideUntilExit: context.manualOverrideUntilExit,
    failedMode: state.failedMode,
    isRingingThrough: state.ringThroughState === 'active',
    isExternalDndEnabled: isExternalDndEnabled(state, ringer),
    isSilentDowngraded:
      getTargetMode(state) === 'silent' &&
      getPermittedMode('silent', ringer, permissions) !== 'silent',
    isPaused: !canWatchZones(permissions) && zones.some((zone) => zone.enabled),
    isMonitoringStopped: isMonitoringRequired(state, zones) && !context.isServiceRunning,
    isLocationEnabled: context.isLocationEnabled,
    zoneCount: zones.length,
    watchedZoneCount: getWatchedZones(zones, permissions).length,
    wifi: context.wifi,
    permissions,
  };
}
