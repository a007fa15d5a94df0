import { getFailureText, getMonitoringText } from '@/domain/automation/notificationText';
import { getAlarmTime, isMonitoringRequired } from '@/domain/automation/schedule';
import type { AutomationState, RunContext } from '@/domain/automation/state';
import { getAutomationStatus } from '@/domain/automation/status';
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

/** Starts, updates or stops the foreground service. */
export async function syncService(
  { device }: Dependencies,
  state: AutomationState,
  context: RunContext,
): Promise<void> {
  if (isMonitoringRequired(state, context.zones)) {
    await device.monitor.startService(getMonitoringText(getAutomationStatus(state, context)));
  } else {
    await device.monitor.stopService();
  }
}

/** Brings the alarm, the service and the failure alert in line with `state`. */
export async function syncMonitor(
  dependencies: Dependencies,
  state: AutomationState,
  context: RunContext,
): Promise<void> {
  const { monitor } = dependencies.device;
  monitor.setAlarm(getAlarmTime(state, context));
  await syncService(dependencies, state, context);
  monitor.setFailureAlert(getFailureText(getAutomationStatus(state, context)));
}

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
