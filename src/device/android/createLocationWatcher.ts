import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { LocationWatcher } from '@/device/LocationWatcher';
import type { Position } from '@/domain/geometry';
import type { Geofence } from '@/domain/zone';

export const GEOFENCE_TASK_NAME = 'SottoGeofence';

const POSITION_TIMEOUT_MS = 15_000;

export function createLocationWatcher(): LocationWatcher {
  return {
    isEnabled: () => Location.hasServicesEnabledAsync(),
    requestPosition,
    getLastKnownPosition: () => readPosition(Location.getLastKnownPositionAsync()),
    setGeofences,
  };
}

async function requestPosition(): Promise<Position | null> {
  const locationRequest = Location.getCurrentPositionAsync({
    // High accuracy uses GPS, which also works offline.
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  });

  // getCurrentPositionAsync has no timeout option and can stay pending.
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timeoutId = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
  });
  const position = await Promise.race([readPosition(locationRequest), timeout]);
  clearTimeout(timeoutId);
  return position;
}

/** Resolves with `null` if `locationRequest` rejects or its result has no accuracy. */
async function readPosition(
  locationRequest: Promise<Location.LocationObject | null>,
): Promise<Position | null> {
  const location = await locationRequest.catch(() => null);
  // Android reports an unknown accuracy as 0.
  if (!location?.coords.accuracy) return null;

  const { latitude, longitude, accuracy } = location.coords;
  return { lat: latitude, lng: longitude, accuracyM: accuracy };
}

async function setGeofences(geofences: readonly Geofence[]): Promise<void> {
  if (geofences.length > 0) {
    const regions = geofences.map(({ id, lat, lng, radiusM }) => ({
      identifier: id,
      latitude: lat,
      longitude: lng,
      radius: radiusM,
    }));
    await Location.startGeofencingAsync(GEOFENCE_TASK_NAME, regions);
  } else if (await TaskManager.isTaskRegisteredAsync(GEOFENCE_TASK_NAME)) {
    // stopGeofencingAsync would reject once the background location permission has been revoked.
    await TaskManager.unregisterTaskAsync(GEOFENCE_TASK_NAME);
  }
}
