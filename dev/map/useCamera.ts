import 'd3-transition';

import { select } from 'd3-selection';
import { type D3ZoomEvent, zoom } from 'd3-zoom';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapBounds, ZoneMapProps } from '@/device/ZoneMap';

import { type Camera, fitCamera, MAX_CAMERA_SCALE, MIN_CAMERA_SCALE, type Size } from './camera';

const WORLD_BOUNDS: MapBounds = {
  southWest: { lat: -48, lng: -135 },
  northEast: { lat: 66, lng: 160 },
};
const FIT_DURATION_MS = 300;
/** A press that moves further than this many pixels is a drag. */
const MAX_CLICK_DISTANCE = 5;

type CameraOptions = Pick<ZoneMapProps, 'bounds' | 'padding'> & { size: Size };

/** Fits `bounds`, and follows drag, wheel and pinch gestures. Returns `null` before the layout. */
export function useCamera(
  elementRef: RefObject<HTMLDivElement | null>,
  { bounds, padding, size }: CameraOptions,
): Camera | null {
  const [camera, setCamera] = useState<Camera | null>(null);
  const [zoomBehavior] = useState(() =>
    zoom<HTMLDivElement, unknown>()
      .scaleExtent([MIN_CAMERA_SCALE, MAX_CAMERA_SCALE])
      .clickDistance(MAX_CLICK_DISTANCE)
      .on('zoom', (event: D3ZoomEvent<HTMLDivElement, unknown>) => setCamera(event.transform)),
  );
  const hasFittedRef = useRef(false);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (elementRef.current) select(elementRef.current).call(zoomBehavior).on('dblclick.zoom', null);
  }, [elementRef, zoomBehavior]);

  // The effect depends on numbers, so that an equal `bounds` object does not undo the user's pan.
  const { lat: south, lng: west } = (bounds ?? WORLD_BOUNDS).southWest;
  const { lat: north, lng: east } = (bounds ?? WORLD_BOUNDS).northEast;
  const { top, bottom } = padding;

  useEffect(() => {
    if (!elementRef.current || size.width === 0) return;

    const corners = { southWest: { lat: south, lng: west }, northEast: { lat: north, lng: east } };
    const element = select(elementRef.current);
    const isAnimated = hasFittedRef.current && !isMotionReduced;
    // The default extent is the element's size, which is 0 on a covered screen and animates to NaN.
    zoomBehavior.extent([
      [0, 0],
      [size.width, size.height],
    ]);
    zoomBehavior.transform(
      isAnimated ? element.transition().duration(FIT_DURATION_MS) : element,
      fitCamera(corners, size, { top, bottom }),
    );
    hasFittedRef.current = true;
  }, [elementRef, zoomBehavior, isMotionReduced, size, top, bottom, south, west, north, east]);

  return camera;
}
