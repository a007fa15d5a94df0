import { Delaunay } from 'd3-delaunay';
import { alea } from 'seedrandom';
import { createNoise2D } from 'simplex-noise';

import type { Point } from './camera';
import {
  getEdges,
  getLength,
  interpolatePoint,
  type Segment,
  subdividePolygon,
} from './subdividePolygon';

/** Lengths and areas in this file are in map units. */
export const DISTRICT_SIZE = 900;
const NEIGHBORHOOD_AREA = 70_000;
const BLOCK_AREA = 12_000;
const LOT_AREA = 1100;
const CURVE_STEP = 40;
const PARK_PROBABILITY = 0.075;
const WOODLAND_THRESHOLD = 0.62;
const BUILDING_PROBABILITY = 0.8;

/** The paths are relative to the top left corner of the district's grid cell. */
export type District = {
  avenues: Path2D;
  streets: Path2D;
  parks: Path2D;
  /** Only a close camera needs these two, so they are created on first use. */
  getLanes: () => Path2D;
  getBuildings: () => Path2D;
};

const getNoise = createNoise2D(alea('streets'));
const districtCache = new Map<string, District>();

/** Returns one Voronoi cell of an endless town. The same cell always has the same streets. */
export function getDistrict(column: number, row: number): District {
  const key = `${column},${row}`;
  const district = districtCache.get(key) ?? createDistrict(column, row);
  districtCache.set(key, district);
  return district;
}

function createDistrict(column: number, row: number): District {
  const getRandom = alea(`district ${column},${row}`);
  const origin: Point = [column * DISTRICT_SIZE, row * DISTRICT_SIZE];
  const outline = createOutline(column, row);
  const neighborhoods = subdividePolygon(outline, NEIGHBORHOOD_AREA, getRandom);
  const isWoodland = getNoise(column / 5, row / 5) > WOODLAND_THRESHOLD;
  const parks = neighborhoods.parts.filter(
    () => getRandom() < (isWoodland ? 0.85 : PARK_PROBABILITY),
  );
  const builtAreas = neighborhoods.parts
    .filter((neighborhood) => !parks.includes(neighborhood))
    .map((neighborhood) => subdividePolygon(neighborhood, BLOCK_AREA, getRandom));
  const lanes = builtAreas.flatMap(({ cuts }) => cuts);
  const blocks = builtAreas.flatMap(({ parts }) => parts);
  let lanesPath: Path2D | undefined;
  let buildingsPath: Path2D | undefined;

  return {
    avenues: createPolygonsPath([outline], origin),
    streets: createSegmentsPath(neighborhoods.cuts, origin),
    parks: createPolygonsPath(parks, origin),
    getLanes: () => (lanesPath ??= createSegmentsPath(lanes, origin)),
    getBuildings: () =>
      (buildingsPath ??= createPolygonsPath(createBuildings(blocks, getRandom), origin)),
  };
}

function createBuildings(blocks: Point[][], getRandom: () => number): Point[][] {
  const lots = blocks.flatMap((block) => subdividePolygon(block, LOT_AREA, getRandom).parts);
  return lots.filter(() => getRandom() < BUILDING_PROBABILITY);
}

function createOutline(column: number, row: number): Point[] {
  // The first site is the district's own.
  const offsets = [0, -1, 1];
  const sites = offsets.flatMap((x) => offsets.map((y) => getSite(column + x, row + y)));
  const topLeft: Point = [(column - 1) * DISTRICT_SIZE, (row - 1) * DISTRICT_SIZE];
  const bottomRight: Point = [(column + 2) * DISTRICT_SIZE, (row + 2) * DISTRICT_SIZE];
  const voronoi = Delaunay.from(sites).voronoi([...topLeft, ...bottomRight]);
  return voronoi.cellPolygon(0).slice(1);
}

function getSite(column: number, row: number): Point {
  const getRandom = alea(`site ${column},${row}`);
  return [
    (column + 0.2 + 0.6 * getRandom()) * DISTRICT_SIZE,
    (row + 0.2 + 0.6 * getRandom()) * DISTRICT_SIZE,
  ];
}

function createPolygonsPath(polygons: readonly Point[][], origin: Point): Path2D {
  return createPath(polygons.map(getEdges), origin);
}

function createSegmentsPath(segments: readonly Segment[], origin: Point): Path2D {
  const lines = segments.map((segment) => [segment]);
  return createPath(lines, origin);
}

/** Each of `lines` is a sequence of connected segments. */
function createPath(lines: readonly Segment[][], origin: Point): Path2D {
  const path = new Path2D();
  for (const segments of lines) {
    for (const [index, [x, y]] of segments.flatMap(bendSegment).entries()) {
      if (index === 0) path.moveTo(x - origin[0], y - origin[1]);
      else path.lineTo(x - origin[0], y - origin[1]);
    }
  }
  return path;
}

/** Displaces points by one continuous noise field, so that streets curve and still meet. */
function bendSegment(segment: Segment): Point[] {
  const stepCount = Math.max(Math.ceil(getLength(segment) / CURVE_STEP), 1);
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const [x, y] = interpolatePoint(segment, step / stepCount);
    return [x + 34 * getNoise(x / 800, y / 800), y + 34 * getNoise(y / 800, x / 800)];
  });
}
