import type { NotificationContent } from '@/domain/automation/notificationText';

/** The foreground service, the alarm and the notifications that work while the app is closed. */
export interface BackgroundMonitor {
  isServiceRunning(): boolean;
  /**
   * Starts the foreground service, or updates its notification if it is running. Resolves once it
   * is in the foreground or Android has refused the start; `isServiceRunning` tells which.
   */
  startService(notification: NotificationContent): Promise<void>;
  stopService(): Promise<void>;
  /** Replaces the alarm with one that delivers an `alarm` trigger at `timeMs`. `null` cancels it. */
  setAlarm(timeMs: number | null): void;
  /** Shows or replaces the alert about a failed mode change. `null` dismisses it. */
  setFailureAlert(notification: NotificationContent | null): void;
}
