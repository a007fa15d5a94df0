import type { Position } from './geometry';
import type { RingerMode } from './ringerMode';

/** The reasons for which the native module requests a run. `serviceRestart` follows a process death. */
export const WAKE_REASONS = [
  'alarm',
  'appUpdate',
  'boot',
  'call',
  'locationSwitch',
  'ringer',
  'serviceRestart',
  'wifi',
] as const;

export type WakeReason = (typeof WAKE_REASONS)[number];

export type GeofenceEvent = { type: 'geofenceEnter' | 'geofenceExit'; geofenceId: string };

export type DeviceTrigger = { type: WakeReason | 'geofenceError' } | GeofenceEvent;

/** The cause of one automation run. */
export type Trigger =
  | DeviceTrigger
  | { type: 'foreground' | 'permissionChange' | 'settingsChange' }
  | { type: 'zoneSaved' | 'zoneRemoved' | 'overrideCleared' }
  | { type: 'modeSelected'; mode: RingerMode }
  | { type: 'positionResult'; position: Position | null };
