import type { FakeDevice } from '@test/fakes/FakeDevice';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/duration';
import type { Coordinates, Position } from '@/domain/geometry';
import { MAX_LOCATION_ZONE_COUNT } from '@/domain/zone';

import { offsetCoordinates } from './offsetCoordinates';

const TOWN_CENTER: Coordinates = { lat: 52.0907, lng: 5.1214 };

/** Returns an accurate fix at the given coordinates. */
export function createPosition({ lat, lng }: Coordinates): Position {
  return { lat, lng, accuracyM: 15 };
}

/** Inside the sample Office zone. */
export const DESK_POSITION = createPosition(offsetCoordinates(TOWN_CENTER, 70, -90));
/** Outside every sample zone and every generated zone. */
export const HOME_POSITION = createPosition(offsetCoordinates(TOWN_CENTER, -1500, 600));

export const OFFICE_SSID = 'Studio-5G';

export const SAMPLE_ZONES = {
  office: {
    type: 'location',
    name: 'Office',
    mode: 'silent',
    enabled: true,
    ...TOWN_CENTER,
    radiusM: 200,
  },
  gym: {
    type: 'location',
    name: 'Gym',
    mode: 'vibrate',
    enabled: true,
    ...offsetCoordinates(TOWN_CENTER, 390, -190),
    radiusM: 100,
  },
  home: { type: 'wifi', name: 'Home', mode: 'normal', enabled: true, ssid: 'Birch-House' },
  library: {
    type: 'location',
    name: 'Library',
    mode: 'silent',
    enabled: true,
    ...offsetCoordinates(TOWN_CENTER, 510, 90),
    radiusM: 100,
  },
  campus: { type: 'wifi', name: 'Campus', mode: 'vibrate', enabled: false, ssid: 'eduroam' },
} as const;

/** North American numbers from 555 0100 to 555 0199 are reserved for fiction. */
export const SAMPLE_CONTACTS = {
  daycare: { name: 'Daycare', number: '+1 202 555 0143' },
  doctor: { name: 'Family doctor', number: '+1 202 555 0178' },
  mom: { name: 'Mom', number: '+1 202 555 0112' },
};

type HistoryStep = [
  day: number,
  hour: number,
  minute: number,
  action: (device: FakeDevice) => Promise<void>,
];

const HISTORY_STEPS: HistoryStep[] = [
  [0, 8, 10, (device) => device.disconnectWifi()],
  [0, 8, 43, (device) => device.setPosition(DESK_POSITION)],
  [0, 17, 19, (device) => device.setPosition(HOME_POSITION)],
  [0, 17, 35, (device) => device.setPosition(createPosition(SAMPLE_ZONES.library))],
  [0, 18, 47, (device) => device.setPosition(HOME_POSITION)],
  [0, 19, 12, (device) => device.connectWifi(SAMPLE_ZONES.home.ssid)],
  [1, 7, 4, (device) => device.disconnectWifi()],
  [1, 7, 25, (device) => device.setPosition(createPosition(SAMPLE_ZONES.gym))],
  [1, 8, 14, (device) => device.setRingerMode('normal')],
  [1, 8, 31, (device) => device.setPosition(HOME_POSITION)],
  [1, 8, 51, (device) => device.setPosition(DESK_POSITION)],
  [1, 8, 55, (device) => device.connectWifi(OFFICE_SSID)],
  [1, 9, 47, (device) => device.startCall(SAMPLE_CONTACTS.daycare.number)],
  [1, 9, 47, (device) => device.answerCall()],
  [1, 9, 50, (device) => device.endCall()],
];

/** The simulated time that `loadSampleData` takes. Started at midnight, it ends at 10:24. */
export const SAMPLE_HISTORY_DURATION_MS = DAY_MS + 10 * HOUR_MS + 24 * MINUTE_MS;

/**
 * Saves the sample zones and contacts, then runs the automation through a history with all seven
 * event causes. The phone ends in the Office zone, on Silent and connected to `OFFICE_SSID`.
 */
export async function loadSampleData(device: FakeDevice): Promise<void> {
  const startTimeMs = device.clock.now;
  const advanceTo = (elapsedMs: number) =>
    device.advanceTime(startTimeMs + elapsedMs - device.clock.now);

  await device.connectWifi(SAMPLE_ZONES.home.ssid);
  await saveSampleZones(device);
  for (const contact of Object.values(SAMPLE_CONTACTS)) {
    await device.openApp().contacts.addContact(contact);
  }
  for (const [day, hour, minute, action] of HISTORY_STEPS) {
    await advanceTo(day * DAY_MS + hour * HOUR_MS + minute * MINUTE_MS);
    await action(device);
  }
  await advanceTo(SAMPLE_HISTORY_DURATION_MS);
}

/** Saves 100 location zones with 40-character names. The first is Silent and has `DESK_POSITION`. */
export async function loadMaximumZones(device: FakeDevice): Promise<void> {
  for (let index = 0; index < MAX_LOCATION_ZONE_COUNT; index += 1) {
    await device.openApp().zones.saveZone({
      type: 'location',
      name: `Municipal Conference Centre, Meeting ${String(index + 1).padStart(3, '0')}`,
      mode: index % 2 === 0 ? 'silent' : 'vibrate',
      enabled: true,
      ...offsetCoordinates(TOWN_CENTER, (index % 10) * 700, Math.floor(index / 10) * -700),
      radiusM: 200 + (index % 3) * 50,
    });
  }
}

export async function saveSampleZones(device: FakeDevice): Promise<void> {
  await device.setPosition(HOME_POSITION);
  for (const zone of Object.values(SAMPLE_ZONES)) await device.openApp().zones.saveZone(zone);
}
