import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';

import type { NotificationContent } from '@/domain/automation/notificationText';

const CHANNEL_ID = 'failures';
const NOTIFICATION_ID = 'modeChangeFailure';

type FailureAlert = { setContent(content: NotificationContent | null): Promise<void> };

export function createFailureAlert(): FailureAlert {
  const mutex = new Mutex();
  // Undefined until the first call, because an earlier process may have left an alert.
  let shownContentJson: string | undefined;

  // Without a handler, expo-notifications discards an alert posted while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  async function updateAlert(content: NotificationContent | null): Promise<void> {
    // Every run repeats the content; posting it again would bring back a dismissed alert.
    const contentJson = JSON.stringify(content);
    if (contentJson === shownContentJson) return;

    if (content) await showAlert(content);
    else await Notifications.dismissNotificationAsync(NOTIFICATION_ID);
    shownContentJson = contentJson;
  }

  return { setContent: (content) => mutex.runExclusive(() => updateAlert(content)) };
}

async function showAlert({ title, body }: NotificationContent): Promise<void> {
  // The alert has no sound: it can appear in a quiet zone while the phone is still on Normal.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Switching problems',
    importance: Notifications.AndroidImportance.HIGH,
    sound: null,
  });
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: { title, body, sound: false },
    trigger: { channelId: CHANNEL_ID },
  });
}
