import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { type Camera, Circle, type LatLng, Marker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { UserMarker, ZoneMarker } from '@/components/ui/MapMarkers';
import { createMapStyle } from '@/constants/mapStyles';
import { FILLS } from '@/constants/tokens';
import type { MapCircle, ZoneMapProps } from '@/device/ZoneMap';
import type { Coordinates } from '@/domain/geometry';
import { useTheme } from '@/hooks/useTheme';

const WORLD_CAMERA: Camera = {
  center: { latitude: 20, longitude: 0 },
  zoom: 0,
  heading: 0,
  pitch: 0,
};
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const CIRCLE_STROKE_WIDTH = 2;
/** The Maps SDK throws when it has to fit bounds into a viewport with no area. In dp. */
const MIN_VIEWPORT_HEIGHT = 24;

export function GoogleZoneMap({
  circles,
  userPosition,
  bounds,
  padding,
  onPress,
  onLoad,
}: ZoneMapProps): ReactElement {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const hasFittedBoundsRef = useRef(false);
  const [isMapReady, setIsMapReady] = useState(false);
  const [height, setHeight] = useState(0);

  // The effect depends on numbers, so that an equal `bounds` object does not undo the user's pan.
  const south = bounds?.southWest.lat;
  const west = bounds?.southWest.lng;
  const north = bounds?.northEast.lat;
  const east = bounds?.northEast.lng;
  const { top, bottom } = padding;

  useEffect(() => {
    if (!isMapReady || height - top - bottom < MIN_VIEWPORT_HEIGHT) return;

    if (south === undefined || west === undefined || north === undefined || east === undefined) {
      mapRef.current?.setCamera(WORLD_CAMERA);
      return;
    }
    const corners = [
      { latitude: south, longitude: west },
      { latitude: north, longitude: east },
    ];
    const isAnimated = hasFittedBoundsRef.current && !isMotionReduced;
    mapRef.current?.fitToCoordinates(corners, { animated: isAnimated });
    hasFittedBoundsRef.current = true;
  }, [isMapReady, isMotionReduced, height, top, bottom, south, west, north, east]);

  return (
    <View
      testID="zone-map"
      style={StyleSheet.absoluteFill}
      pointerEvents={onPress ? 'auto' : 'none'}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialCamera={WORLD_CAMERA}
        customMapStyle={createMapStyle(theme)}
        // react-native-maps dereferences a null map if the padding changes before it is ready.
        mapPadding={isMapReady ? { top, bottom, left: 0, right: 0 } : undefined}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        showsIndoors={false}
        toolbarEnabled={false}
        onMapReady={() => setIsMapReady(true)}
        onMapLoaded={() => onLoad()}
        onPress={(event) => onPress?.(toCoordinates(event.nativeEvent.coordinate))}
        // A tap on a place name is reported only by this event.
        onPoiClick={(event) => onPress?.(toCoordinates(event.nativeEvent.coordinate))}
      >
        {circles.map((circle) => (
          <ZoneOverlay key={circle.id} circle={circle} />
        ))}
        {userPosition && (
          <Marker coordinate={toLatLng(userPosition)} anchor={CENTER_ANCHOR}>
            <UserMarker />
          </Marker>
        )}
      </MapView>
    </View>
  );
}

function ZoneOverlay({ circle }: { circle: MapCircle }): ReactElement {
  const { mode, isEnabled, radiusM } = circle;
  const fill = FILLS[isEnabled ? mode : 'neutral'];
  const center = toLatLng(circle);

  return (
    <>
      <Circle
        center={center}
        radius={radiusM}
        fillColor={fill.area}
        strokeColor={fill.stroke}
        strokeWidth={CIRCLE_STROKE_WIDTH}
      />
      {/* A marker is drawn into a bitmap, which a change of colour alone does not redraw. */}
      <Marker key={`${mode}:${isEnabled}`} coordinate={center} anchor={CENTER_ANCHOR} zIndex={1}>
        <ZoneMarker mode={mode} isEnabled={isEnabled} />
      </Marker>
    </>
  );
}

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}
