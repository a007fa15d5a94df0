import type { BackgroundMonitor } from '@/device/BackgroundMonitor';
import type { NotificationContent } from '@/domain/automation/notificationText';

import type { FakeClock } from './FakeClock';

export class FakeBackgroundMonitor implements BackgroundMonitor {
  /** The persistent notification. `null` while the service is not running. */
  notification: NotificationContent | null = null;
  failureAlert: NotificationContent | null = null;
  alarmTime: number | null = null;
  isRefusingStart = false;

  constructor(
    private readonly clock: FakeClock,
    private readonly onAlarm: () => Promise<void>,
  ) {}

  isServiceRunning(): boolean {
    return this.notification !== null;
  }

  async startService(notification: NotificationContent): Promise<void> {
    if (this.isServiceRunning() || !this.isRefusingStart) this.notification = notification;
  }

  async stopService(): Promise<void> {
    this.notification = null;
  }

  setAlarm(timeMs: number | null): void {
    this.alarmTime = timeMs;
    if (timeMs === null) this.clock.clearTimer('alarm');
    else this.clock.setTimer('alarm', timeMs, this.onAlarm);
  }

  setFailureAlert(notification: NotificationContent | null): void {
    this.failureAlert = notification;
  }
}
