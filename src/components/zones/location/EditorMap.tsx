import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScreenBackground } from '@/components/ui/ScreenBackground';
import type { MapBounds, MapCircle, ZoneMapProps } from '@/device/ZoneMap';
import type { Coordinates } from '@/domain/geometry';
import { useMapAvailability } from '@/hooks/useMapAvailability';
import type { ZoneCenter } from '@/hooks/useZoneCenter';

import { getCircleBounds } from '../mapBounds';
import { MapControls } from './MapControls';
import { OfflineNotice } from './OfflineNotice';

const MARGIN_PER_RADIUS = 0.4;
/** Before a centre is chosen, the map shows the streets around the phone. */
const NEIGHBORHOOD_RADIUS_M = 400;
/** An approximate centre is shown with its surroundings, where the user taps the exact spot. */
const APPROXIMATE_CENTER_MARGIN_M = 900;

type EditorMapProps = {
  zoneCenter: ZoneCenter;
  circle: MapCircle | null;
  padding: ZoneMapProps['padding'];
  /** Keeps the camera, but hides the map and its controls from screen readers. */
  isCovered: boolean;
};

function getCameraBounds(
  circle: MapCircle | null,
  { isApproximate, startPosition }: ZoneCenter,
): MapBounds | null {
  if (circle) {
    const marginM = isApproximate
      ? APPROXIMATE_CENTER_MARGIN_M
      : circle.radiusM * MARGIN_PER_RADIUS;
    return getCircleBounds([circle], marginM);
  }
  if (!startPosition) return null;
  return getCircleBounds([{ ...startPosition, radiusM: NEIGHBORHOOD_RADIUS_M }], 0);
}

export function EditorMap({
  zoneCenter,
  circle,
  padding,
  isCovered,
}: EditorMapProps): ReactElement {
  // The map keeps the window's height, because resizing it for the keyboard would move the camera.
  const { height } = useWindowDimensions();
  const { MapComponent, isMapAvailable, onMapLoad } = useMapAvailability();
  const visibleHeight = height - padding.top - padding.bottom;

  function handleMapPress(point: Coordinates): void {
    // A tap outside a field is meant to close the keyboard, not to move the zone.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else zoneCenter.selectMapPoint(point);
  }

  return (
    <View className="absolute inset-x-0 top-0" style={{ height }}>
      {MapComponent && (
        <View aria-hidden={isCovered || !isMapAvailable} className="absolute inset-0">
          <MapComponent
            circles={circle ? [circle] : []}
            userPosition={zoneCenter.userPosition}
            bounds={getCameraBounds(circle, zoneCenter)}
            padding={padding}
            onPress={isMapAvailable && !isCovered ? handleMapPress : undefined}
            onLoad={onMapLoad}
          />
        </View>
      )}
      {!isMapAvailable && <ScreenBackground />}
      {!isCovered && (
        <View style={[styles.overlay, padding]}>
          {isMapAvailable ? (
            <MapControls zoneCenter={zoneCenter} height={visibleHeight} />
          ) : (
            <OfflineNotice zoneCenter={zoneCenter} height={visibleHeight} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
