import { getBounds, getBoundsOfDistance } from 'geolib';

import type { MapBounds, MapCircle } from '@/device/ZoneMap';
import { type Circle, type Coordinates, getDistanceM } from '@/domain/geometry';

/** The overview cannot show circles that are further apart than this at a legible size. */
const MAX_AREA_DISTANCE_M = 5000;
/** More markers than this would cover each other in the overview. */
const MAX_AREA_CIRCLE_COUNT = 9;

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
  const ungroupedCircles = new Set(origin ? sortByDistance(circles, origin) : circles);
  const areas: MapCircle[][] = [];

  // Iteration over a Set skips the circles that an earlier area has deleted from it.
  for (const firstCircle of ungroupedCircles) {
    const nearbyCircles = [...ungroupedCircles].filter(
      (circle) => getDistanceM(firstCircle, circle) <= MAX_AREA_DISTANCE_M,
    );
    const area = sortByDistance(nearbyCircles, firstCircle).slice(0, MAX_AREA_CIRCLE_COUNT);
    area.forEach((circle) => ungroupedCircles.delete(circle));
    areas.push(area);
  }
  return areas;
}

function sortByDistance(circles: readonly MapCircle[], origin: Coordinates): MapCircle[] {
  return circles
    .map((circle) => ({ circle, distanceM: getDistanceM(origin, circle) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ circle }) => circle);
}
