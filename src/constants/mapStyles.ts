import type { Theme } from './tokens';

type MapStyleRule = {
  featureType?: string;
  elementType?: string;
  stylers: Record<string, string>[];
};

/** Returns the Google Maps style for `theme`. Later rules override earlier ones. */
export function createMapStyle({ map, colors }: Theme): MapStyleRule[] {
  return [
    { elementType: 'geometry', stylers: [{ color: map.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.muted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: map.land }] },
    // Google's coloured icons would compete with the zone markers.
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    {
      featureType: 'administrative.country',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.muted }],
    },
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.fill',
      stylers: [{ color: map.building }],
    },
    { featureType: 'poi', elementType: 'geometry', stylers: [{ color: map.building }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: map.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: map.road }] },
    { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: map.road }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: map.water }] },
  ];
}
