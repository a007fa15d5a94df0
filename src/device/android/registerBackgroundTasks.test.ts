import assert from 'node:assert/strict';

import { GeofencingEventType } from 'expo-location';
import { defineTask, type TaskManagerError } from 'expo-task-manager';
import { AppRegistry } from 'react-native';

import { type RunRequest, SottoDevice } from '../../../modules/sotto-device';
import { registerBackgroundTasks } from './registerBackgroundTasks';

jest.mock('../../../modules/sotto-device');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const REGION = { identifier: 'office' };
const handleTrigger = jest.fn();
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

function runGeofenceTask(data: unknown, error: TaskManagerError | null = null) {
  const registration = jest.mocked(defineTask).mock.lastCall;
  assert(registration);
  const [taskName, runTask] = registration;
  return runTask({ data, error, executionInfo: { eventId: '1', taskName } });
}

function runHeadlessTask(request: RunRequest) {
  const getTask = registerHeadlessTask.mock.lastCall?.[1];
  assert(getTask);
  return getTask()(request);
}

beforeEach(() => {
  jest.resetAllMocks();
  registerHeadlessTask.mockImplementation(() => {});
  registerBackgroundTasks(handleTrigger);
});

describe('the geofence task', () => {
  it.each([
    { eventType: GeofencingEventType.Enter, type: 'geofenceEnter' },
    { eventType: GeofencingEventType.Exit, type: 'geofenceExit' },
  ])('delivers $type with the region identifier', async ({ eventType, type }) => {
    await runGeofenceTask({ eventType, region: REGION });

    expect(handleTrigger).toHaveBeenCalledWith({ type, geofenceId: 'office' });
  });

  it('delivers geofenceError for a task error', async () => {
    await runGeofenceTask(null, { code: 0, message: 'Geofencing not available.' });

    expect(handleTrigger).toHaveBeenCalledWith({ type: 'geofenceError' });
  });

  it('settles with the result of the run', async () => {
    handleTrigger.mockRejectedValue(new Error('Run failed'));

    const task = runGeofenceTask({ eventType: GeofencingEventType.Enter, region: REGION });

    await expect(task).rejects.toThrow('Run failed');
  });
});

describe('the headless task', () => {
  it('delivers the wake reason as the trigger type', async () => {
    await runHeadlessTask({ requestId: 1, reason: 'boot' });

    expect(handleTrigger).toHaveBeenCalledWith({ type: 'boot' });
  });

  it('acknowledges a finished run while an earlier run is pending', async () => {
    handleTrigger.mockReturnValueOnce(new Promise(() => {}));
    void runHeadlessTask({ requestId: 1, reason: 'alarm' });

    await runHeadlessTask({ requestId: 2, reason: 'call' });

    expect(jest.mocked(SottoDevice.acknowledgeRun).mock.calls).toEqual([[2]]);
  });

  it('leaves a failed run unacknowledged', async () => {
    handleTrigger.mockRejectedValue(new Error('Run failed'));

    await expect(runHeadlessTask({ requestId: 1, reason: 'wifi' })).rejects.toThrow('Run failed');

    expect(SottoDevice.acknowledgeRun).not.toHaveBeenCalled();
  });
});
