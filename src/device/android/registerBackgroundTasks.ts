import { GeofencingEventType } from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppRegistry } from 'react-native';

import type { DeviceTrigger } from '@/domain/trigger';

import { HEADLESS_TASK_NAME, type RunRequest, SottoDevice } from '../../../modules/sotto-device';
import { GEOFENCE_TASK_NAME } from './createLocationWatcher';

type GeofenceTaskData = { eventType: GeofencingEventType; region: { identifier: string } };

/**
 * Must be called while the bundle is evaluated, because a background start mounts no component.
 * Each task awaits `handleTrigger`: the runtime can be destroyed as soon as the task ends.
 */
export function registerBackgroundTasks(
  handleTrigger: (trigger: DeviceTrigger) => Promise<void>,
): void {
  TaskManager.defineTask<GeofenceTaskData>(GEOFENCE_TASK_NAME, ({ data, error }) => {
    if (error) return handleTrigger({ type: 'geofenceError' });

    const type = data.eventType === GeofencingEventType.Enter ? 'geofenceEnter' : 'geofenceExit';
    return handleTrigger({ type, geofenceId: data.region.identifier });
  });

  AppRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => async (request: RunRequest) => {
    // A failed run stays unacknowledged, so the native module repeats it.
    await handleTrigger({ type: request.reason });
    SottoDevice.acknowledgeRun(request.requestId);
  });
}
