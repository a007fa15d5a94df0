import { FakeDevice } from '@test/fakes/FakeDevice';

import type { Phone } from './createPhone';
import { isGeofenceDeliveryEnabled } from './movement';
import { openDatabase } from './openDatabase';

const STORAGE_KEY = 'sotto-preview-phone';

type DeviceSnapshot = ReturnType<typeof createSnapshot>;

type StoredPhone = { databaseBase64: string; snapshot: DeviceSnapshot };

export function savePhone({ device, sqlite }: Phone): void {
  const characters = Array.from(sqlite.export(), (byte) => String.fromCharCode(byte));
  const storedPhone: StoredPhone = {
    databaseBase64: btoa(characters.join('')),
    snapshot: createSnapshot(device),
  };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(storedPhone));
}

/** Returns the phone that `savePhone` stored, or `null` on a first visit. */
export async function loadPhone(): Promise<Phone | null> {
  const json = localStorage.getItem(STORAGE_KEY);
  if (json === null) return null;

  const { databaseBase64, snapshot }: StoredPhone = JSON.parse(json);
  const file = Uint8Array.from(atob(databaseBase64), (character) => character.charCodeAt(0));
  const { database, sqlite } = await openDatabase(file);
  const device = new FakeDevice(database, Date.now() + snapshot.clockOffsetMs);
  await applySnapshot(device, snapshot);
  return { device, sqlite };
}

function createSnapshot(device: FakeDevice) {
  return {
    clockOffsetMs: device.clock.now - Date.now(),
    isGeofenceDeliveryEnabled: isGeofenceDeliveryEnabled(device),
    alarmTime: device.monitor.alarmTime,
    calls: pickFields(device.calls, ['state', 'isRingtonePlaying']),
    location: pickFields(device.location, ['isSwitchedOn', 'position', 'geofences']),
    mailComposer: pickFields(device.mailComposer, ['hasMailApp']),
    monitor: pickFields(device.monitor, ['notification', 'failureAlert', 'isRefusingStart']),
    permissions: pickFields(device.permissions, ['statuses', 'hasAutoRevoke']),
    ringer: pickFields(device.ringer, ['selectedMode', 'isDndEnabled', 'isIgnoringWrites']),
    system: pickFields(device.system, ['has24HourClock', 'hasInternet']),
    wifi: pickFields(device.wifi, ['ssids', 'isSsidRedacted']),
  };
}

async function applySnapshot(device: FakeDevice, snapshot: DeviceSnapshot): Promise<void> {
  await device.setGeofenceDeliveryEnabled(snapshot.isGeofenceDeliveryEnabled);
  device.monitor.setAlarm(snapshot.alarmTime);
  Object.assign(device.calls, snapshot.calls);
  Object.assign(device.location, snapshot.location);
  Object.assign(device.mailComposer, snapshot.mailComposer);
  Object.assign(device.monitor, snapshot.monitor);
  Object.assign(device.permissions, snapshot.permissions);
  Object.assign(device.ringer, snapshot.ringer);
  Object.assign(device.system, snapshot.system);
  Object.assign(device.wifi, snapshot.wifi);
}

function pickFields<Source>(source: Source, keys: (keyof Source)[]): object {
  return Object.fromEntries(keys.map((key) => [key, source[key]]));
}
