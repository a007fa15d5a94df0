import { getBounds, getBoundsOfDistance } from 'geolib';

import type { MapBounds, MapCircle } from '@/device/ZoneMap';
import { type Circle, type Coordinates, getDistanceM } from '@/domain/geometry';

/** The overview cannot show circles that are further apart than this at a legible size. */
const MAX_AREA_DISTANCE_M = 5000;

/** Returns bounds that contain every circle with `marginM` around it. `circles` is not empty. */
export function getCircleBounds(circles: readonly Circle[], marginM: number): MapBounds {
  const corners = circles.flatMap((circle) =>
    getBoundsOfDistance(circle, circle.radiusM + marginM),
  );
  const { minLat, minLng, maxLat, maxLng } = getBounds(corners);
  return { southWest: { lat: minLat, lng: minLng }, northEast: { lat: maxLat, lng: maxLng } };
}

/** The margin grows with the bounds, so the markers of small circles stay clear of the edge. */
export function getOverviewBounds(circles: readonly Circle[]): MapBounds {
  const { southWest, northEast } = getCircleBounds(circles, 0);
  return getCircleBounds(circles, getDistanceM(southWest, northEast) / 10);
}

/** Groups circles that are near each other. The area nearest to `origin` comes first. */
export function groupByArea(
  circles: readonly MapCircle[],
  origin: Coordinates | null,
): MapCircle[][] {
  const areas: { center: Coordinates; circles: MapCircle[] }[] = [];

  for (const circle of circles) {
    const area = areas.find(({ center }) => getDistanceM(center, circle) <= MAX_AREA_DISTANCE_M);
    if (area) area.circles.push(circle);
    else areas.push({ center: circle, circles: [circle] });
  }
  if (origin) {
    areas.sort(
      (first, second) => getDistanceM(origin, first.center) - getDistanceM(origin, second.center),
    );
  }
  return areas.map((area) => area.circles);
}
