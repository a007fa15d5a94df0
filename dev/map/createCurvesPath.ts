import { alea } from 'seedrandom';
import { createNoise2D } from 'simplex-noise';

import type { Camera, Point, Size } from './camera';
import { listCellIndexes } from './listCellIndexes';

/** Endless meandering lines that run in one direction. Lengths are in map units. */
export type Curves = {
  angleRadians: number;
  spacing: number;
  offset: number;
  amplitude: number;
  width: number;
};

const getNoise = createNoise2D(alea('water'));

/** Returns the visible part of `curves` in pixels. */
export function createCurvesPath(curves: Curves, camera: Camera, { width, height }: Size): Path2D {
  const { angleRadians, spacing, offset, amplitude } = curves;
  const corners = [0, width].flatMap((x) =>
    [0, height].map((y) => rotatePoint(camera.invert([x, y]), -angleRadians)),
  );
  const stepLength = amplitude / 12;
  const steps = listCellIndexes(
    corners.map(([x]) => x),
    stepLength,
  );
  const curveIndexes = listCellIndexes(
    corners.map(([, y]) => y - offset),
    spacing,
  );
  const path = new Path2D();

  for (const curveIndex of curveIndexes) {
    const curve = new Path2D();
    for (const step of steps) {
      const deviation = getNoise(step / 90, curveIndex) + 0.14 * getNoise(curveIndex, step / 28);
      const y = curveIndex * spacing + offset + amplitude * deviation;
      curve.lineTo(...camera.apply(rotatePoint([step * stepLength, y], angleRadians)));
    }
    path.addPath(curve);
  }
  return path;
}

function rotatePoint([x, y]: Point, angleRadians: number): Point {
  const cosine = Math.cos(angleRadians);
  const sine = Math.sin(angleRadians);
  return [x * cosine - y * sine, x * sine + y * cosine];
}
