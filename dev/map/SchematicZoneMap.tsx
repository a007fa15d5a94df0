import { pointer } from 'd3-selection';
import { type MouseEvent, type ReactElement, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import type { ZoneMapProps } from '@/device/ZoneMap';

import { unprojectPoint } from './camera';
import { MapCanvas } from './MapCanvas';
import { MapOverlays } from './MapOverlays';
import { useCamera } from './useCamera';

/** Stands in for Google's map. Positions and radii are true to scale; the streets are invented. */
export function SchematicZoneMap({
  circles,
  userPosition,
  bounds,
  padding,
  onPress,
  onLoad,
}: ZoneMapProps): ReactElement {
  const elementRef = useRef<HTMLDivElement>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const camera = useCamera(elementRef, { bounds, padding, size });

  useEffect(() => {
    onLoad();
  }, [onLoad]);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A screen that another one covers has no size.
    if (width > 0) setSize({ width, height });
  }

  function handleClick(event: MouseEvent): void {
    if (camera) onPress?.(unprojectPoint(camera.invert(pointer(event, event.currentTarget))));
  }

  return (
    <View testID="zone-map" style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <div
        ref={elementRef}
        aria-hidden
        onClick={handleClick}
        style={{
          position: 'absolute',
          inset: 0,
          overflow: 'hidden',
          cursor: 'crosshair',
          userSelect: 'none',
          pointerEvents: onPress ? 'auto' : 'none',
        }}
      >
        {camera && <MapCanvas camera={camera} size={size} />}
        {camera && <MapOverlays camera={camera} circles={circles} userPosition={userPosition} />}
      </div>
    </View>
  );
}
