import { MINUTE_MS, SECOND_MS } from '../duration';
import { type Circle, getDistanceM, type Position } from '../geometry';

const MIN_CHECK_INTERVAL_MS = 5 * MINUTE_MS;
/** Leaves time for the position request, so a lost geofence event is repaired within 30 min. */
export const MAX_CHECK_INTERVAL_MS = 29 * MINUTE_MS;
const MIN_MOVEMENT_M = 100;
/** 18 km/h, a door-to-door speed in a town. */
const TRAVEL_SPEED_M_PER_S = 5;

/** The last detected movement. It holds a distance, so that no position is ever stored. */
export type Movement = { detectedAt: number; zoneDistanceM: number };

/** Returns a new movement if the distance to the nearest zone has changed, else `lastMovement`. */
export function detectMovement(
  lastMovement: Movement | null,
  position: Position | null,
  zones: readonly Circle[],
  now: number,
): Movement | null {
  if (position === null) return lastMovement;
  const edgeDistancesM = zones.map((zone) => getDistanceM(zone, position) - zone.radiusM);
  const zoneDistanceM = Math.round(Math.max(0, Math.min(...edgeDistancesM)));
  const changeM = Math.abs(zoneDistanceM - (lastMovement?.zoneDistanceM ?? Infinity));
  return changeM > MIN_MOVEMENT_M + position.accuracyM
    ? { detectedAt: now, zoneDistanceM }
    : lastMovement;
}

/** Returns twice the time since `lastMovement`, or the travel time to the nearest zone if longer. */
export function getCheckIntervalMs(lastMovement: Movement | null, now: number): number {
  if (lastMovement === null) return MAX_CHECK_INTERVAL_MS;
  const stationaryMs = now - lastMovement.detectedAt;
  const travelMs = (lastMovement.zoneDistanceM * SECOND_MS) / TRAVEL_SPEED_M_PER_S;
  return Math.min(
    MAX_CHECK_INTERVAL_MS,
    Math.max(MIN_CHECK_INTERVAL_MS, 2 * stationaryMs, travelMs),
  );
}
