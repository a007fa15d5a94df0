import {
  dismissNotificationAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { createFailureAlert } from './createFailureAlert';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  dismissNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CONTENT = { title: 'Could not switch to Silent', body: 'Open Sotto to fix it.' };

function listPostedAlerts() {
  return jest.mocked(scheduleNotificationAsync).mock.calls.map(([request]) => request);
}

beforeEach(() => jest.resetAllMocks());

describe('createFailureAlert', () => {
  it('posts the alert on a channel without sound', async () => {
    await createFailureAlert().setContent(CONTENT);

    expect(setNotificationChannelAsync).toHaveBeenCalledWith(
      'failures',
      expect.objectContaining({ sound: null }),
    );
    expect(listPostedAlerts()).toMatchObject([
      { content: CONTENT, trigger: { channelId: 'failures' } },
    ]);
  });

  it('posts unchanged content once', async () => {
    const alert = createFailureAlert();

    await alert.setContent(CONTENT);
    await alert.setContent({ ...CONTENT });

    expect(listPostedAlerts()).toHaveLength(1);
  });

  it('posts unchanged content once when the calls overlap', async () => {
    const alert = createFailureAlert();

    await Promise.all([alert.setContent(CONTENT), alert.setContent(CONTENT)]);

    expect(listPostedAlerts()).toHaveLength(1);
  });

  it('replaces the alert when the content changes', async () => {
    const alert = createFailureAlert();

    await alert.setContent(CONTENT);
    await alert.setContent({ ...CONTENT, title: 'Could not switch to Normal' });

    expect(listPostedAlerts()).toMatchObject([
      { identifier: 'modeChangeFailure' },
      { identifier: 'modeChangeFailure' },
    ]);
  });

  it('dismisses an alert left by an earlier process once', async () => {
    const alert = createFailureAlert();

    await alert.setContent(null);
    await alert.setContent(null);

    expect(jest.mocked(dismissNotificationAsync).mock.calls).toEqual([['modeChangeFailure']]);
  });
});
