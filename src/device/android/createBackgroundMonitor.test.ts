import { dismissNotificationAsync } from 'expo-notifications';

import { SottoDevice } from '../../../modules/sotto-device';
import { createBackgroundMonitor } from './createBackgroundMonitor';

jest.mock('../../../modules/sotto-device');
jest.mock('expo-notifications', () => ({
  dismissNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

describe('createBackgroundMonitor', () => {
  it('starts the service with the notification text', async () => {
    await createBackgroundMonitor().startService({
      title: 'Watching 2 zones',
      body: 'Silent at Office.',
    });

    expect(SottoDevice.startService).toHaveBeenCalledWith('Watching 2 zones', 'Silent at Office.');
  });

  it('sets the alarm to timeMs', () => {
    createBackgroundMonitor().setAlarm(1_800_000_000_000);

    expect(SottoDevice.setAlarm).toHaveBeenCalledWith(1_800_000_000_000);
  });

  it('cancels the alarm when timeMs is null', () => {
    createBackgroundMonitor().setAlarm(null);

    expect(SottoDevice.cancelAlarm).toHaveBeenCalledTimes(1);
    expect(SottoDevice.setAlarm).not.toHaveBeenCalled();
  });

  it('logs a failed update of the alert instead of throwing', async () => {
    jest.mocked(dismissNotificationAsync).mockRejectedValue(new Error('unavailable'));
    const loggedMessage = new Promise((resolve) => {
      jest.spyOn(console, 'error').mockImplementationOnce(resolve);
    });

    createBackgroundMonitor().setFailureAlert(null);

    expect(await loggedMessage).toBe('Update of the failure alert failed');
  });
});
