import type { Circle } from './geometry';
import { canWatchZones, type PermissionStatuses } from './permissions';
import type { RingerMode } from './ringerMode';

export const MIN_RADIUS_M = 100;
export const MAX_RADIUS_M = 2000;
export const RADIUS_STEP_M = 50;
export const DEFAULT_RADIUS_M = 150;
export const MAX_ZONE_NAME_LENGTH = 40;
export const MAX_SSID_LENGTH = 32;
/** Android allows an app 100 geofences. */
export const MAX_LOCATION_ZONE_COUNT = 100;

type ZoneBase = {
  id: string;
  name: string;
  mode: RingerMode;
  enabled: boolean;
  createdAt: number;
  updatedAt: number;
};

export type LocationZone = ZoneBase & Circle & { type: 'location' };

export type WifiZone = ZoneBase & { type: 'wifi'; ssid: string };

export type Zone = LocationZone | WifiZone;

export type Geofence = Circle & { id: string };

export function isLocationZone(zone: Zone): zone is LocationZone {
  return zone.type === 'location';
}

/** Returns the enabled zones, or none while they are paused for a missing permission. */
export function getWatchedZones(zones: readonly Zone[], permissions: PermissionStatuses): Zone[] {
  return canWatchZones(permissions) ? zones.filter((zone) => zone.enabled) : [];
}

/** The identifier includes the geometry, so an event for a since-moved zone matches no zone. */
export function getGeofenceId(zone: LocationZone): string {
  return `${zone.id}:${zone.lat.toFixed(6)}:${zone.lng.toFixed(6)}:${zone.radiusM}`;
}

export function createGeofence(zone: LocationZone): Geofence {
  return { id: getGeofenceId(zone), lat: zone.lat, lng: zone.lng, radiusM: zone.radiusM };
}
