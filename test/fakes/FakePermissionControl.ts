import type { PermissionControl, SettingsPage } from '@/device/PermissionControl';
import type { PermissionKey, PermissionStatuses } from '@/domain/permissions';

export type SystemScreen = PermissionKey | SettingsPage;

export class FakePermissionControl implements PermissionControl {
  statuses: PermissionStatuses = {
    foregroundLocation: true,
    backgroundLocation: true,
    dndAccess: true,
    batteryOptimization: true,
    notifications: true,
    phoneState: true,
  };
  hasAutoRevoke = false;
  /** The prompts and settings pages that the app opened, in order. */
  readonly openedScreens: SystemScreen[] = [];
  /** What the user does on a system screen. By default they change nothing. */
  respondToScreen: (screen: SystemScreen) => Promise<void> = async () => {};

  /** Changes a status without running the app. */
  setStatus(key: PermissionKey, isGranted: boolean): void {
    this.statuses = { ...this.statuses, [key]: isGranted };
  }

  async getStatuses(): Promise<PermissionStatuses> {
    const { foregroundLocation, backgroundLocation } = this.statuses;
    return { ...this.statuses, backgroundLocation: foregroundLocation && backgroundLocation };
  }

  requestPermission(key: PermissionKey): Promise<void> {
    return this.openScreen(key);
  }

  isAutoRevokeEnabled(): boolean {
    return this.hasAutoRevoke;
  }

  openSettingsPage(page: SettingsPage): Promise<void> {
    return this.openScreen(page);
  }

  private openScreen(screen: SystemScreen): Promise<void> {
    this.openedScreens.push(screen);
    return this.respondToScreen(screen);
  }
}
