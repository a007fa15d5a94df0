import type { SettingsPage } from '@/device/PermissionControl';
import type { PermissionKey } from '@/domain/permissions';

import type { AutomationService } from './automation/AutomationService';
import type { Dependencies } from './dependencies';

/** Repairs permissions and settings. Their statuses are part of the `AutomationStatus`. */
export class HealthService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly automation: AutomationService,
  ) {}

  isAutoRevokeEnabled(): boolean {
    return this.dependencies.device.permissions.isAutoRevokeEnabled();
  }

  /** Opens the prompt or settings page for `key`. Background location needs foreground first. */
  async fixPermission(key: PermissionKey): Promise<void> {
    const canRequest = key !== 'backgroundLocation' || (await this.ensureForegroundLocation());
    if (canRequest) await this.dependencies.device.permissions.requestPermission(key);
    await this.automation.handleTrigger({ type: 'permissionChange' });
  }

  openSettingsPage(page: SettingsPage): Promise<void> {
    return this.dependencies.device.permissions.openSettingsPage(page);
  }

  /** Starts the service again, and retries a failed mode change. */
  retryAutomation(): Promise<void> {
    return this.automation.handleTrigger({ type: 'foreground' });
  }

  private async ensureForegroundLocation(): Promise<boolean> {
    const { permissions } = this.dependencies.device;
    if ((await permissions.getStatuses()).foregroundLocation) return true;
    await permissions.requestPermission('foregroundLocation');
    return (await permissions.getStatuses()).foregroundLocation;
  }
}
