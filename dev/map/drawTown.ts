import type { Theme } from '@/constants/tokens';

import type { Camera, Size } from './camera';
import { createCurvesPath, type Curves } from './createCurvesPath';
import { type District, DISTRICT_SIZE, getDistrict } from './districts';
import { listCellIndexes } from './listCellIndexes';

export type Scene = {
  context: CanvasRenderingContext2D;
  camera: Camera;
  size: Size;
  colors: Theme['map'];
};

// Lengths in this file are in map units.
const WATERWAYS: Curves[] = [
  { angleRadians: 1.4, spacing: 5000, offset: 4270, amplitude: 330, width: 36 },
  { angleRadians: 0.3, spacing: 12_000, offset: 3060, amplitude: 1100, width: 170 },
];
const HIGHWAYS: Curves[] = [
  { angleRadians: -0.45, spacing: 4300, offset: 0, amplitude: 260, width: 26 },
  { angleRadians: 0.95, spacing: 5200, offset: 0, amplitude: 260, width: 26 },
];
const BANK_WIDTH = 16;
const AVENUE_WIDTH = 17;
const STREET_WIDTH = 11;
const LANE_WIDTH = 6.5;
const PAVEMENT_WIDTH = 4;

/** The camera scales below which a feature is too small to draw. */
const MIN_BUILDING_SCALE = 0.13;
const MIN_LANE_SCALE = 0.055;

/** Draws an invented town that continues in every direction. */
export function drawTown(scene: Scene): void {
  const { context, camera, size, colors } = scene;
  context.fillStyle = colors.land;
  context.fillRect(0, 0, size.width, size.height);

  if (camera.k >= MIN_BUILDING_SCALE) drawBuildings(scene);
  else tintBuiltAreas(scene);

  context.fillStyle = colors.park;
  drawDistricts(scene, ({ parks, streets, getLanes }) => {
    context.fill(parks);
    if (camera.k >= MIN_LANE_SCALE) strokePath(context, getLanes(), colors.road, LANE_WIDTH);
    strokePath(context, streets, colors.road, Math.max(STREET_WIDTH, 0.55 / camera.k));
  });
  drawWaterways(scene);
  drawMainRoads(scene);
}

function drawBuildings(scene: Scene): void {
  const { context, colors } = scene;
  context.fillStyle = colors.building;
  drawDistricts(scene, ({ avenues, streets, getLanes, getBuildings }) => {
    context.fill(getBuildings());
    strokePath(context, getBuildings(), colors.land, 1.2);
    strokePath(context, avenues, colors.land, AVENUE_WIDTH + 2 * PAVEMENT_WIDTH);
    strokePath(context, streets, colors.land, STREET_WIDTH + 2 * PAVEMENT_WIDTH);
    strokePath(context, getLanes(), colors.land, LANE_WIDTH + 2 * PAVEMENT_WIDTH);
  });
}

function tintBuiltAreas({ context, size, colors }: Scene): void {
  context.globalAlpha = 0.5;
  context.fillStyle = colors.building;
  context.fillRect(0, 0, size.width, size.height);
  context.globalAlpha = 1;
}

function drawWaterways({ context, camera, size, colors }: Scene): void {
  const layers = [
    { color: colors.road, margin: BANK_WIDTH + STREET_WIDTH },
    { color: colors.park, margin: BANK_WIDTH },
    { color: colors.water, margin: 0 },
  ];
  for (const { color, margin } of layers) {
    for (const waterway of WATERWAYS) {
      const pixelWidth = Math.max((waterway.width + 2 * margin) * camera.k, 2);
      strokePath(context, createCurvesPath(waterway, camera, size), color, pixelWidth);
    }
  }
}

/** These are drawn above the water, so they form its bridges. */
function drawMainRoads(scene: Scene): void {
  const { context, camera, size, colors } = scene;
  drawDistricts(scene, ({ avenues }) => strokePath(context, avenues, colors.road, AVENUE_WIDTH));
  for (const highway of HIGHWAYS) {
    const pixelWidth = Math.max(highway.width * camera.k, 2.4);
    strokePath(context, createCurvesPath(highway, camera, size), colors.road, pixelWidth);
  }
}

/** Calls `drawDistrict` for each visible district, with the context in that district's units. */
function drawDistricts(
  { context, camera, size }: Scene,
  drawDistrict: (district: District) => void,
): void {
  const [left, top] = camera.invert([0, 0]);
  const [right, bottom] = camera.invert([size.width, size.height]);
  for (const column of listCellIndexes([left, right], DISTRICT_SIZE)) {
    for (const row of listCellIndexes([top, bottom], DISTRICT_SIZE)) {
      context.save();
      context.translate(...camera.apply([column * DISTRICT_SIZE, row * DISTRICT_SIZE]));
      context.scale(camera.k, camera.k);
      drawDistrict(getDistrict(column, row));
      context.restore();
    }
  }
}

function strokePath(
  context: CanvasRenderingContext2D,
  path: Path2D,
  color: string,
  width: number,
): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke(path);
}
