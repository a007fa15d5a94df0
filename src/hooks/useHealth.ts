import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { SettingsPage } from '@/device/PermissionControl';
import type { AutomationStatus } from '@/domain/automation/status';
import {
  AUTO_REVOKE_WARNING,
  listWarnings,
  type Warning,
  type WarningFix,
} from '@/domain/automation/warnings';
import type { PermissionKey } from '@/domain/permissions';

/** Returns the warnings of `status`, followed by the one about a future permission reset. */
export function useHealthWarnings(status: AutomationStatus): Warning[] {
  const { health } = useServices();
  const { data: isAutoRevokeEnabled } = useQuery({
    queryKey: ['autoRevoke'],
    queryFn: () => health.isAutoRevokeEnabled(),
    initialData: () => health.isAutoRevokeEnabled(),
  });
  return [...listWarnings(status), ...(isAutoRevokeEnabled ? [AUTO_REVOKE_WARNING] : [])];
}

export function useFixPermissionMutation(): UseMutationResult<void, Error, PermissionKey> {
  const { health } = useServices();
  return useMutation({ mutationFn: (key) => health.fixPermission(key) });
}

export function useFixWarningMutation({
  failedMode,
  restoreMode,
}: AutomationStatus): UseMutationResult<void, Error, WarningFix> {
  const { automation, health } = useServices();
  const fixes: Record<WarningFix, () => Promise<void>> = {
    allowDndAccess: () => health.fixPermission('dndAccess'),
    // Without a snapshot the change was a Dashboard tap, which the automation does not repeat.
    retryModeChange: () =>
      failedMode && !restoreMode ? automation.setManualMode(failedMode) : health.retryAutomation(),
    enableLocation: () => health.openSettingsPage('location'),
    restartMonitoring: () => health.retryAutomation(),
    disableAutoRevoke: () => health.openSettingsPage('unusedAppRestrictions'),
  };
  return useMutation({ mutationFn: (fix) => fixes[fix]() });
}

export function useOpenSettingsPageMutation(): UseMutationResult<void, Error, SettingsPage> {
  const { health } = useServices();
  return useMutation({ mutationFn: (page) => health.openSettingsPage(page) });
}
