import { type ReactElement, useLayoutEffect, useRef } from 'react';

import { useTheme } from '@/hooks/useTheme';

import type { Camera, Size } from './camera';
import { drawTown } from './drawTown';
import { drawWorld } from './drawWorld';

const MIN_TOWN_SCALE = 0.022;
const MIN_REGION_SCALE = 0.0045;

export function MapCanvas({ camera, size }: { camera: Camera; size: Size }): ReactElement {
  const colors = useTheme().map;
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useLayoutEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (!context) return;
    context.setTransform(devicePixelRatio, 0, 0, devicePixelRatio, 0, 0);
    context.lineCap = 'round';
    context.lineJoin = 'round';

    const scene = { context, camera, size, colors };
    if (camera.k >= MIN_TOWN_SCALE) {
      drawTown(scene);
    } else if (camera.k >= MIN_REGION_SCALE) {
      // Enlarged, the town's streets and parks read as a region's roads and forests.
      drawTown({ ...scene, camera: camera.scale(MIN_TOWN_SCALE / MIN_REGION_SCALE) });
    } else {
      drawWorld(scene);
    }
  }, [camera, size, colors]);

  return (
    <canvas
      ref={canvasRef}
      width={size.width * devicePixelRatio}
      height={size.height * devicePixelRatio}
      style={{ position: 'absolute', ...size }}
    />
  );
}
