import { getDistance } from 'geolib';

export type Coordinates = { lat: number; lng: number };

export type Circle = Coordinates & { radiusM: number };

export type Position = Coordinates & { accuracyM: number };

export type Presence = 'inside' | 'outside' | 'undecided';

const DISTANCE_RESOLUTION_M = 0.01;

export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to, DISTANCE_RESOLUTION_M);
}

/** Returns `undecided` when `position.accuracyM` is too large to tell which side it is on. */
export function getPresence(circle: Circle, position: Position): Presence {
  const distanceM = getDistanceM(circle, position);
  if (distanceM <= circle.radiusM && position.accuracyM <= circle.radiusM) return 'inside';
  if (distanceM - position.accuracyM > circle.radiusM) return 'outside';
  return 'undecided';
}
