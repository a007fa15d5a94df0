import { polygonArea } from 'd3-polygon';

import type { Point } from './camera';

export type Segment = [start: Point, end: Point];

type Subdivision = { parts: Point[][]; cuts: Segment[] };

const MAX_CUT_SKEW_RADIANS = 0.16;

export function getEdges(polygon: readonly Point[]): Segment[] {
  return polygon.map((point, index) => [polygon.at(index - 1) ?? point, point]);
}

export function getLength([start, end]: Segment): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

export function interpolatePoint([start, end]: Segment, fraction: number): Point {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** Cuts a convex polygon across its longest edge, recursively, into parts of about `targetArea`. */
export function subdividePolygon(
  polygon: Point[],
  targetArea: number,
  getRandom: () => number,
): Subdivision {
  if (Math.abs(polygonArea(polygon)) < targetArea * (0.7 + 1.6 * getRandom())) {
    return { parts: [polygon], cuts: [] };
  }

  const longestEdge = getEdges(polygon).reduce((longest, edge) =>
    getLength(edge) > getLength(longest) ? edge : longest,
  );
  const [start, end] = longestEdge;
  const skew = (2 * getRandom() - 1) * MAX_CUT_SKEW_RADIANS;
  const angle = Math.atan2(end[1] - start[1], end[0] - start[0]) + skew;
  const halves = splitPolygon(
    polygon,
    interpolatePoint(longestEdge, 0.35 + 0.3 * getRandom()),
    angle,
  );

  const subdivisions = halves.parts.map((half) => subdividePolygon(half, targetArea, getRandom));
  return {
    parts: subdivisions.flatMap(({ parts }) => parts),
    cuts: [halves, ...subdivisions].flatMap(({ cuts }) => cuts),
  };
}

/** Splits a convex polygon along the line through `origin` whose normal has `normalAngle`. */
function splitPolygon(polygon: Point[], origin: Point, normalAngle: number): Subdivision {
  const getSignedDistance = ([x, y]: Point) =>
    (x - origin[0]) * Math.cos(normalAngle) + (y - origin[1]) * Math.sin(normalAngle);
  const front: Point[] = [];
  const back: Point[] = [];
  const cut: Segment = [origin, origin];

  for (const edge of getEdges(polygon)) {
    const startDistance = getSignedDistance(edge[0]);
    const endDistance = getSignedDistance(edge[1]);
    const endsInFront = endDistance > 0;
    if (startDistance * endDistance < 0) {
      const intersection = interpolatePoint(edge, startDistance / (startDistance - endDistance));
      front.push(intersection);
      back.push(intersection);
      cut[endsInFront ? 0 : 1] = intersection;
    }
    (endsInFront ? front : back).push(edge[1]);
  }
  return { parts: [front, back], cuts: [cut] };
}
