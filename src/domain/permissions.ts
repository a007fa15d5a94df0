/** In request order: Android grants background location only after foreground location. */
export const PERMISSION_KEYS = [
  'foregroundLocation',
  'backgroundLocation',
  'dndAccess',
  'batteryOptimization',
  'notifications',
  'phoneState',
] as const;

export type PermissionKey = (typeof PERMISSION_KEYS)[number];

/**
 * `true` means granted. `foregroundLocation` requires precise location, `batteryOptimization` is
 * the exemption from it, and `phoneState` requires the call-log permission too.
 */
export type PermissionStatuses = Record<PermissionKey, boolean>;

/** Geofences and the SSID both require precise background location. */
export function canWatchZones(permissions: PermissionStatuses): boolean {
  return permissions.foregroundLocation && permissions.backgroundLocation;
}

export function getMissingPermissions(permissions: PermissionStatuses): PermissionKey[] {
  return PERMISSION_KEYS.filter((key) => !permissions[key]);
}
