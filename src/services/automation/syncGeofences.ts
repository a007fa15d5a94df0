import type { RunContext } from '@/domain/automation/state';
import type { Trigger } from '@/domain/trigger';
import { createGeofence, getWatchedZones, isLocationZone } from '@/domain/zone';

import type { Dependencies } from '../dependencies';

/** After these, Android may have dropped the geofences without saying so. */
const GEOFENCE_LOSS_TRIGGERS: readonly Trigger['type'][] = [
  'appUpdate',
  'boot',
  'geofenceError',
  'locationSwitch',
  'serviceRestart',
];

/** Registers the geofences if the registered set is unknown or differs from the stored zones. */
export async function syncGeofences(
  { device, stores }: Dependencies,
  context: RunContext,
): Promise<void> {
  const { trigger } = context;
  const wasForceStopped = trigger.type === 'foreground' && !context.isServiceRunning;
  if (GEOFENCE_LOSS_TRIGGERS.includes(trigger.type) || wasForceStopped) {
    stores.automation.setRegisteredGeofenceIds(null);
  }

  const zones = context.isLocationEnabled
    ? getWatchedZones(context.zones, context.permissions)
    : [];
  const geofences = zones.filter(isLocationZone).map(createGeofence);
  const geofenceIds = geofences.map((geofence) => geofence.id);
  if (stores.automation.getRegisteredGeofenceIds()?.join() === geofenceIds.join()) return;

  stores.automation.setRegisteredGeofenceIds(null);
  try {
    await device.location.setGeofences(geofences);
    stores.automation.setRegisteredGeofenceIds(geofenceIds);
  } catch (error) {
    // Position checks must continue without geofences. The next run retries the registration.
    console.error(`Registration of ${geofences.length} geofences failed`, error);
  }
}
