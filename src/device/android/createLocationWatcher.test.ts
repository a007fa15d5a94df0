import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createLocationWatcher, GEOFENCE_TASK_NAME } from './createLocationWatcher';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  startGeofencingAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
  isTaskRegisteredAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const watcher = createLocationWatcher();
const getCurrentPosition = jest.mocked(Location.getCurrentPositionAsync);

function createLocation(accuracy: number | null): Location.LocationObject {
  const unusedFields = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
  return { timestamp: 0, coords: { latitude: 52.09, longitude: 5.12, accuracy, ...unusedFields } };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('requestPosition', () => {
  it('converts the location to a position', async () => {
    getCurrentPosition.mockResolvedValue(createLocation(12));

    expect(await watcher.requestPosition()).toEqual({ lat: 52.09, lng: 5.12, accuracyM: 12 });
  });

  it('never opens the location settings dialog', async () => {
    getCurrentPosition.mockResolvedValue(createLocation(12));

    await watcher.requestPosition();

    expect(getCurrentPosition).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });

  it.each([null, 0])('resolves with null when the accuracy is %s', async (accuracy) => {
    getCurrentPosition.mockResolvedValue(createLocation(accuracy));

    expect(await watcher.requestPosition()).toBeNull();
  });

  it('resolves with null when the request rejects', async () => {
    getCurrentPosition.mockRejectedValue(new Error('Location is unavailable'));

    expect(await watcher.requestPosition()).toBeNull();
  });

  it('resolves with null when the request is still pending after 15 s', async () => {
    getCurrentPosition.mockReturnValue(new Promise(() => {}));

    const positionPromise = watcher.requestPosition();
    jest.advanceTimersByTime(15_000);

    expect(await positionPromise).toBeNull();
  });
});

describe('getLastKnownPosition', () => {
  it('resolves with null without the location permission', async () => {
    jest.mocked(Location.getLastKnownPositionAsync).mockRejectedValue(new Error('Not authorized'));

    expect(await watcher.getLastKnownPosition()).toBeNull();
  });
});

describe('setGeofences', () => {
  it('registers each geofence as a region', async () => {
    await watcher.setGeofences([{ id: 'office', lat: 52.09, lng: 5.12, radiusM: 150 }]);

    expect(Location.startGeofencingAsync).toHaveBeenCalledWith(GEOFENCE_TASK_NAME, [
      { identifier: 'office', latitude: 52.09, longitude: 5.12, radius: 150 },
    ]);
  });

  it('unregisters the task for an empty array', async () => {
    jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(true);

    await watcher.setGeofences([]);

    expect(TaskManager.unregisterTaskAsync).toHaveBeenCalledWith(GEOFENCE_TASK_NAME);
  });

  it('does nothing for an empty array when no task is registered', async () => {
    jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValue(false);

    await watcher.setGeofences([]);

    expect(TaskManager.unregisterTaskAsync).not.toHaveBeenCalled();
    expect(Location.startGeofencingAsync).not.toHaveBeenCalled();
  });
});
