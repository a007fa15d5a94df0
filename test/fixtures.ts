import { computeDestinationPoint } from 'geolib';

import type { EventCause } from '@/domain/activity';
import type { Coordinates, Position } from '@/domain/geometry';
import type { LocationZone, WifiZone, Zone } from '@/domain/zone';

import { createTestApp, type TestApp, type TestAppOptions } from './createTestApp';
import { GEOFENCER_INTERVAL_MS } from './fakes/FakeDevice';

export const OFFICE_CENTER: Coordinates = { lat: 52.0907, lng: 5.1214 };
export const OFFICE_ZONE = {
  type: 'location',
  name: 'Office',
  mode: 'silent',
  enabled: true,
  ...OFFICE_CENTER,
  radiusM: 150,
} as const;
export const STUDIO_ZONE = {
  type: 'wifi',
  name: 'Studio',
  mode: 'vibrate',
  enabled: true,
  ssid: 'Studio-5G',
} as const;
export const DAYCARE_CONTACT = { name: 'Daycare', number: '+447400123456' };

/** Returns the point `distanceM` east of the office. */
export function getPointAt(distanceM: number): Coordinates {
  const { latitude, longitude } = computeDestinationPoint(OFFICE_CENTER, distanceM, 90);
  return { lat: latitude, lng: longitude };
}

export function getPositionAt(distanceM: number, accuracyM = 15): Position {
  return { ...getPointAt(distanceM), accuracyM };
}

export const INSIDE_POSITION = getPositionAt(0);
export const OUTSIDE_POSITION = getPositionAt(3000);

export function saveLocationZone(app: TestApp, fields: Partial<LocationZone> = {}): Promise<Zone> {
  return app.services.zones.saveZone({ ...OFFICE_ZONE, ...fields });
}

export function saveWifiZone(app: TestApp, fields: Partial<WifiZone> = {}): Promise<Zone> {
  return app.services.zones.saveZone({ ...STUDIO_ZONE, ...fields });
}

/** Moves the phone and waits for the geofencer to report it. */
export async function movePhone(app: TestApp, position: Position | null): Promise<void> {
  await app.device.setPosition(position);
  await app.device.advanceTime(GEOFENCER_INTERVAL_MS);
}

/** Creates an app whose phone has just entered the office zone from outside. */
export async function createAppInZone(
  options: TestAppOptions & { zone?: Partial<LocationZone> } = {},
): Promise<{ app: TestApp; zone: Zone }> {
  const app = await createTestApp({ position: OUTSIDE_POSITION, ...options });
  const zone = await saveLocationZone(app, options.zone);
  await movePhone(app, INSIDE_POSITION);
  return { app, zone };
}

/** Sends one event for every registered geofence, whatever the position. */
export function sendGeofenceEvent(
  app: TestApp,
  type: 'geofenceEnter' | 'geofenceExit',
): Promise<void> {
  const events = app.device.location.geofences.map(({ id }) => ({ type, geofenceId: id }));
  return app.device.deliverGeofenceEvents(events);
}

/** Returns the causes of the logged events, oldest first. */
export function listEventCauses(app: TestApp): EventCause[] {
  return app.services.activity
    .listEvents()
    .map((event) => event.cause)
    .reverse();
}
