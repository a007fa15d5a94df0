import type { FakeDevice } from '@test/fakes/FakeDevice';

import { SECOND_MS } from '@/domain/duration';
import { type Circle, getPresence, type Position } from '@/domain/geometry';

import { offsetCoordinates } from '../offsetCoordinates';
import { createPosition } from '../sampleData';

const STEP_LENGTH_M = 60;
/** Longer than the time for which the app waits for a dropped connection to return. */
const WIFI_EXIT_DELAY_MS = 30 * SECOND_MS;

/** Moves the phone and delivers the geofence events without the geofencer's usual delay. */
export async function movePhone(device: FakeDevice, position: Position | null): Promise<void> {
  await device.setPosition(position);
  await device.runGeofencer();
}

/** Disconnects and advances the time until the app treats the connection as ended. */
export async function leaveWifi(device: FakeDevice): Promise<void> {
  await device.disconnectWifi();
  await device.advanceTime(WIFI_EXIT_DELAY_MS);
}

/** Returns the nearest position north of `origin` that is outside all `circles`. */
export function findPositionOutside(origin: Position, circles: readonly Circle[]): Position {
  const isOutside = circles.every((circle) => getPresence(circle, origin) === 'outside');
  if (isOutside) return origin;
  return findPositionOutside(createPosition(offsetCoordinates(origin, 0, STEP_LENGTH_M)), circles);
}

export function isGeofenceDeliveryEnabled(device: FakeDevice): boolean {
  return device.shouldDeliverEvent({ type: 'geofenceEnter', geofenceId: '' });
}
