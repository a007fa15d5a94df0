import type { DeviceState } from '../deviceState';
import type { RingerMode } from '../ringerMode';
import type { Trigger } from '../trigger';
import type { Zone } from '../zone';
import type { Movement } from './checkInterval';

/** One active stay in a zone. */
export type Session = {
  /** The zone as it was when the session started. A difference from the stored zone is an edit. */
  zone: Zone;
  startedAt: number;
  lastConfirmedAt: number;
  /** When a geofence exit is next verified, or when a Wi-Fi disconnection starts to count. */
  nextExitCheckAt: number | null;
  exitCheckCount: number;
  isUnconfirmedSinceBoot: boolean;
};

type Snapshot = { savedMode: RingerMode; savedDndFilter: number; savedAt: number };

/** `dismissed`: the user changed the mode during the call, so that call cannot start it again. */
export const RING_THROUGH_STATES = ['idle', 'active', 'dismissed'] as const;

type RingThroughState = (typeof RING_THROUGH_STATES)[number];

/** Everything that the automation keeps between runs. All of it is stored in SQLite. */
export type AutomationState = {
  sessions: Session[];
  snapshot: Snapshot | null;
  /** The mode that the user chose during the active sessions. */
  manualMode: RingerMode | null;
  /** The mode last read from the phone. */
  observedMode: RingerMode | null;
  /** The mode being written. A mode equal to neither this nor `observedMode` is a manual change. */
  pendingMode: RingerMode | null;
  /** The mode of the last write, if the phone did not take it. */
  failedMode: RingerMode | null;
  isDndOwnedByApp: boolean;
  ringThroughState: RingThroughState;
  /** The geofences whose enter event awaits a position. */
  pendingEnterIds: string[];
  /** `null` while there is no location zone to observe. */
  nextPositionCheckAt: number | null;
  lastWifiPositionCheckAt: number | null;
  lastMovement: Movement | null;
};

/** The inputs of one run, other than the `AutomationState`. */
export type RunContext = DeviceState & {
  trigger: Trigger;
  zones: readonly Zone[];
  isCallerImportant: boolean;
  manualOverrideUntilExit: boolean;
};
