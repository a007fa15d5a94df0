import type { PermissionKey, PermissionStatuses } from '@/domain/permissions';

export type SettingsPage = 'appDetails' | 'location' | 'unusedAppRestrictions';

export interface PermissionControl {
  getStatuses(): Promise<PermissionStatuses>;
  /** Shows the system prompt for `key` while Android still offers one, else its settings page. */
  requestPermission(key: PermissionKey): Promise<void>;
  /** Returns `true` if Android will reset the permissions after months without an app launch. */
  isAutoRevokeEnabled(): boolean;
  openSettingsPage(page: SettingsPage): Promise<void>;
}
