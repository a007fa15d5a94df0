import type { ReactElement, ReactNode } from 'react';

import { UserMarker, ZoneMarker } from '@/components/ui/MapMarkers';
import { FILLS } from '@/constants/tokens';
import type { MapCircle, ZoneMapProps } from '@/device/ZoneMap';
import type { Coordinates } from '@/domain/geometry';

import { type Camera, getPixelsPerMeter, projectCoordinates } from './camera';

type MapOverlaysProps = Pick<ZoneMapProps, 'circles' | 'userPosition'> & { camera: Camera };

export function MapOverlays({ camera, circles, userPosition }: MapOverlaysProps): ReactElement {
  return (
    <>
      <svg width="100%" height="100%" style={{ position: 'absolute' }}>
        {circles.map((circle) => (
          <ZoneCircle key={circle.id} camera={camera} circle={circle} />
        ))}
      </svg>
      {userPosition && (
        <Marker camera={camera} coordinates={userPosition}>
          <UserMarker />
        </Marker>
      )}
      {circles.map((circle) => (
        <Marker key={circle.id} camera={camera} coordinates={circle}>
          <ZoneMarker mode={circle.mode} isEnabled={circle.isEnabled} />
        </Marker>
      ))}
    </>
  );
}

function ZoneCircle({ camera, circle }: { camera: Camera; circle: MapCircle }): ReactElement {
  const [x, y] = camera.apply(projectCoordinates(circle));
  const radius = circle.radiusM * getPixelsPerMeter(camera, circle.lat);
  const { area, stroke } = FILLS[circle.isEnabled ? circle.mode : 'neutral'];
  return <circle cx={x} cy={y} r={radius} fill={area} stroke={stroke} strokeWidth={2} />;
}

type MarkerProps = { camera: Camera; coordinates: Coordinates; children: ReactNode };

function Marker({ camera, coordinates, children }: MarkerProps): ReactElement {
  const [left, top] = camera.apply(projectCoordinates(coordinates)).map(Math.round);
  return <div style={{ position: 'absolute', left, top, translate: '-50% -50%' }}>{children}</div>;
}
