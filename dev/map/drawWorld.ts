import { geoMercator, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import worldAtlas from 'world-atlas/countries-110m';

import { EARTH_RADIUS_M } from './camera';
import type { Scene } from './drawTown';

const COUNTRIES = feature(worldAtlas, worldAtlas.objects.countries);

export function drawWorld({ context, camera, size, colors }: Scene): void {
  context.fillStyle = colors.water;
  context.fillRect(0, 0, size.width, size.height);

  const projection = geoMercator()
    .scale(EARTH_RADIUS_M * camera.k)
    .translate([camera.x, camera.y]);
  context.beginPath();
  geoPath(projection, context)(COUNTRIES);
  context.fillStyle = colors.land;
  context.fill();
  context.strokeStyle = colors.road;
  context.lineWidth = 0.8;
  context.stroke();
}
