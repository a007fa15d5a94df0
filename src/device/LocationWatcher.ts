import type { Position } from '@/domain/geometry';
import type { Geofence } from '@/domain/zone';

/** Delivers `geofenceEnter`, `geofenceExit`, `geofenceError` and `locationSwitch` triggers. */
export interface LocationWatcher {
  /** Returns the state of the system's location switch. */
  isEnabled(): Promise<boolean>;
  /** Requests a new position. Resolves with `null` on failure or after 15 s; never rejects. */
  requestPosition(): Promise<Position | null>;
  /** May be stale, so it is only used to centre the map. `null` without permission. */
  getLastKnownPosition(): Promise<Position | null>;
  /** Replaces the registered set, which replays an event for each. An empty array unregisters. */
  setGeofences(geofences: readonly Geofence[]): Promise<void>;
}
