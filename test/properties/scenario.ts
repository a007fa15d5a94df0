import * as fc from 'fast-check';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/duration';
import type { PermissionKey } from '@/domain/permissions';
import { RINGER_MODES, type RingerMode } from '@/domain/ringerMode';
import type { GeofenceEvent } from '@/domain/trigger';

/** Zones and the phone lie on one line. `offsetM` is the distance from its origin. */
export type ModelZone = { name: string; mode: RingerMode; enabled: boolean } & (
  { type: 'location'; offsetM: number; radiusM: number } | { type: 'wifi'; ssid: string }
);

export type Caller = 'important' | 'other' | 'hidden';

export type PositionQuality = 'precise' | 'coarse' | 'unavailable';

export type Action =
  | { type: 'move'; offsetM: number }
  | { type: 'reboot'; offsetM: number }
  | { type: 'setPositionQuality'; quality: PositionQuality }
  | { type: 'setWifi'; ssid: string | null }
  | { type: 'sendStaleEvents'; events: { type: GeofenceEvent['type']; geofenceIndex: number }[] }
  | { type: 'saveZone'; zone: ModelZone }
  | { type: 'toggleZone' | 'deleteZone'; name: string }
  | { type: 'tapMode' | 'pressVolumeKeys'; mode: RingerMode }
  | { type: 'togglePermission'; key: PermissionKey }
  | { type: 'toggleDnd' | 'toggleLocation' | 'toggleEventDelivery' | 'toggleOverrideUntilExit' }
  | { type: 'startCall'; caller: Caller }
  | { type: 'answerCall' | 'endCall' }
  | { type: 'advanceTime'; durationMs: number }
  | { type: 'clearOverride' | 'repeatRun' | 'killProcess' | 'updateApp' }
  | { type: 'killDuringNextAction'; deathIndex: number };

export type Scenario = { initialMode: RingerMode; zones: ModelZone[]; actions: Action[] };

export const OUTSIDE_OFFSET_M = 9000;

const ZONE_OFFSETS_M = [0, 400, 800];
const ZONE_SSIDS = ['Studio-5G', 'Library'];
const LOCATION_ZONE_NAMES = ['Office', 'Cinema'];
const WIFI_ZONE_NAMES = ['Studio', 'Library'];

const mode = fc.constantFrom(...RINGER_MODES);
const offsetM = fc.constantFrom(...ZONE_OFFSETS_M, OUTSIDE_OFFSET_M);
const zoneFields = {
  mode: fc.constantFrom('silent', 'vibrate', 'silent', 'vibrate', 'normal'),
  enabled: fc.constant(true),
};
const locationZone = fc.record({
  type: fc.constant('location'),
  name: fc.constantFrom(...LOCATION_ZONE_NAMES),
  offsetM: fc.constantFrom(...ZONE_OFFSETS_M),
  // No boundary is near an offset, so a precise position always decides.
  radiusM: fc.constantFrom(150, 600),
  ...zoneFields,
});
const wifiZone = fc.record({
  type: fc.constant('wifi'),
  name: fc.constantFrom(...WIFI_ZONE_NAMES),
  ssid: fc.constantFrom(...ZONE_SSIDS),
  ...zoneFields,
});
const zone = fc.oneof(locationZone, wifiZone);
const staleEvent = fc.record({
  type: fc.constantFrom('geofenceEnter', 'geofenceExit'),
  geofenceIndex: fc.nat(5),
});

function assignWeight(weight: number, arbitrary: fc.Arbitrary<Action>) {
  return { weight, arbitrary };
}

const MANUAL_CHANGE = assignWeight(
  7,
  fc.record({ type: fc.constantFrom('tapMode', 'pressVolumeKeys'), mode }),
);

const COMMON_ACTIONS = [
  assignWeight(10, fc.record({ type: fc.constant('move'), offsetM })),
  assignWeight(2, fc.record({ type: fc.constant('reboot'), offsetM })),
  assignWeight(3, fc.record({ type: fc.constant('saveZone'), zone })),
  assignWeight(3, fc.record({ type: fc.constant('toggleDnd') })),
  assignWeight(3, fc.record({ type: fc.constantFrom('toggleLocation', 'toggleEventDelivery') })),
  assignWeight(2, fc.record({ type: fc.constantFrom('clearOverride', 'toggleOverrideUntilExit') })),
  assignWeight(3, fc.record({ type: fc.constantFrom('answerCall', 'endCall') })),
  assignWeight(3, fc.record({ type: fc.constantFrom('killProcess', 'updateApp') })),
  assignWeight(2, fc.record({ type: fc.constant('repeatRun') })),
  assignWeight(
    6,
    fc.record({
      type: fc.constant('setWifi'),
      ssid: fc.constantFrom(...ZONE_SSIDS, 'Guest', null),
    }),
  ),
  assignWeight(
    3,
    fc.record({
      type: fc.constant('sendStaleEvents'),
      events: fc.array(staleEvent, { minLength: 1, maxLength: 3 }),
    }),
  ),
  assignWeight(
    2,
    fc.record({
      type: fc.constantFrom('toggleZone', 'deleteZone'),
      name: fc.constantFrom(...LOCATION_ZONE_NAMES, ...WIFI_ZONE_NAMES),
    }),
  ),
  assignWeight(
    2,
    fc.record({
      type: fc.constant('togglePermission'),
      key: fc.constantFrom('dndAccess', 'phoneState', 'backgroundLocation', 'foregroundLocation'),
    }),
  ),
  assignWeight(
    4,
    fc.record({
      type: fc.constant('startCall'),
      caller: fc.constantFrom('important', 'important', 'other', 'hidden'),
    }),
  ),
  assignWeight(
    4,
    fc.record({
      type: fc.constant('advanceTime'),
      durationMs: fc.constantFrom(5 * SECOND_MS, 2 * MINUTE_MS, 20 * MINUTE_MS, 3 * HOUR_MS),
    }),
  ),
];

const UNPREDICTABLE_ACTIONS = [
  assignWeight(5, fc.record({ type: fc.constant('killDuringNextAction'), deathIndex: fc.nat(12) })),
  assignWeight(
    3,
    fc.record({
      type: fc.constant('setPositionQuality'),
      quality: fc.constantFrom('precise', 'coarse', 'unavailable'),
    }),
  ),
];

function createScenarioArbitrary(action: fc.Arbitrary<Action>): fc.Arbitrary<Scenario> {
  return fc.record({
    initialMode: mode,
    zones: fc.tuple(locationZone, wifiZone, zone),
    actions: fc.array(action, { maxLength: 24, size: 'max' }),
  });
}

/** Scenarios whose mode `RingerModel` predicts after every action. */
export const predictableScenario = createScenarioArbitrary(
  fc.oneof(...COMMON_ACTIONS, MANUAL_CHANGE),
);

/**
 * Adds bad positions and deaths during a run, so only the eventual mode is known. Half have no
 * manual change, which leaves the initial mode as the only one to restore.
 */
export const unpredictableScenario = fc.oneof(
  createScenarioArbitrary(fc.oneof(...COMMON_ACTIONS, ...UNPREDICTABLE_ACTIONS)),
  createScenarioArbitrary(fc.oneof(...COMMON_ACTIONS, ...UNPREDICTABLE_ACTIONS, MANUAL_CHANGE)),
);
