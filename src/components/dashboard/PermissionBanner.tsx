import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PERMISSION_TEXTS } from '@/components/health/permissionText';
import { Banner } from '@/components/ui/Banner';
import type { Warning } from '@/domain/automation/warnings';
import { getMissingPermissions, type PermissionStatuses } from '@/domain/permissions';
import { formatCount } from '@/domain/text';

type PermissionBannerProps = {
  permissions: PermissionStatuses;
  /** The warnings displayed beside this banner, which it does not repeat. */
  warnings: Warning[];
};

export function PermissionBanner({
  permissions,
  warnings,
}: PermissionBannerProps): ReactElement | null {
  const navigation = useNavigation();
  const missingKeys = getMissingPermissions(permissions);
  const [firstMissingKey] = missingKeys;
  if (!firstMissingKey) return null;

  const isOnlyDndAccessMissing = missingKeys.length === 1 && firstMissingKey === 'dndAccess';
  if (isOnlyDndAccessMissing && warnings.some(({ fix }) => fix === 'allowDndAccess')) return null;

  const verb = missingKeys.length === 1 ? 'is' : 'are';
  return (
    <Banner
      title={`${formatCount(missingKeys.length, 'permission')} ${verb} missing`}
      message={PERMISSION_TEXTS[firstMissingKey].consequence}
      action={{ label: 'Fix', onPress: () => navigation.navigate('Health') }}
    />
  );
}
