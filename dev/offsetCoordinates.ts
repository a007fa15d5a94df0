import { computeDestinationPoint } from 'geolib';

import type { Coordinates } from '@/domain/geometry';

/** Returns the point `eastM` east and `northM` north of `origin`. */
export function offsetCoordinates(origin: Coordinates, eastM: number, northM: number): Coordinates {
  const bearingDegrees = (Math.atan2(eastM, northM) * 180) / Math.PI;
  const point = computeDestinationPoint(origin, Math.hypot(eastM, northM), bearingDegrees);
  return { lat: point.latitude, lng: point.longitude };
}
