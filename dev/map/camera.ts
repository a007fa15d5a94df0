import { ZoomTransform } from 'd3-zoom';

import type { MapBounds, ZoneMapProps } from '@/device/ZoneMap';
import type { Coordinates } from '@/domain/geometry';

/** In map units, which are Web Mercator metres with y pointing south, or in pixels. */
export type Point = [x: number, y: number];

export type Size = { width: number; height: number };

/** Converts map units to pixels. `k` is the number of pixels per map unit. */
export type Camera = ZoomTransform;

export const EARTH_RADIUS_M = 6_378_137;
export const MIN_CAMERA_SCALE = 0.000008;
export const MAX_CAMERA_SCALE = 3;

const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectCoordinates({ lat, lng }: Coordinates): Point {
  const y = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return [lng * RADIANS_PER_DEGREE * EARTH_RADIUS_M, -y * EARTH_RADIUS_M];
}

export function unprojectPoint([x, y]: Point): Coordinates {
  const lng = x / EARTH_RADIUS_M / RADIANS_PER_DEGREE;
  return {
    lat: Math.atan(Math.sinh(-y / EARTH_RADIUS_M)) / RADIANS_PER_DEGREE,
    lng: Math.max(-180, Math.min(180, lng)),
  };
}

export function getPixelsPerMeter(camera: Camera, lat: number): number {
  return camera.k / Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Returns the camera that centres `bounds` in the part of the map that `padding` leaves visible. */
export function fitCamera(bounds: MapBounds, size: Size, padding: ZoneMapProps['padding']): Camera {
  const [left, bottom] = projectCoordinates(bounds.southWest);
  const [right, top] = projectCoordinates(bounds.northEast);
  const visibleHeight = Math.max(size.height - padding.top - padding.bottom, 1);
  const scale = Math.min(
    size.width / Math.abs(right - left),
    visibleHeight / (bottom - top),
    MAX_CAMERA_SCALE,
  );
  return new ZoomTransform(
    scale,
    size.width / 2 - (scale * (left + right)) / 2,
    padding.top + visibleHeight / 2 - (scale * (top + bottom)) / 2,
  );
}
