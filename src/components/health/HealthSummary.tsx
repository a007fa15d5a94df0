import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { PERMISSION_KEYS, type PermissionKey } from '@/domain/permissions';
import { formatCount } from '@/domain/text';

import { PERMISSION_TEXTS } from './permissionText';
import { ProgressRing } from './ProgressRing';

type HealthSummaryProps = { missingKeys: PermissionKey[]; warningCount: number };

export function HealthSummary({ missingKeys, warningCount }: HealthSummaryProps): ReactElement {
  const totalCount = PERMISSION_KEYS.length;
  const grantedCount = totalCount - missingKeys.length;
  const isHealthy = missingKeys.length + warningCount === 0;
  const { title, message } = describeHealth(missingKeys, warningCount);

  return (
    <Card
      accessible
      role="group"
      aria-live="polite"
      aria-label={`${grantedCount} of ${totalCount} permissions allowed. ${title}. ${message}`}
      className="flex-row items-center gap-4 p-4"
    >
      <ProgressRing count={grantedCount} totalCount={totalCount} isSuccess={isHealthy} />
      <View className="flex-1 gap-0.5">
        <Text variant="subheading">{title}</Text>
        <Text variant="secondary" tone="muted">
          {message}
        </Text>
      </View>
    </Card>
  );
}

function describeHealth(
  missingKeys: PermissionKey[],
  warningCount: number,
): { title: string; message: string } {
  const [firstMissingKey] = missingKeys;
  if (firstMissingKey) {
    return {
      title: `${formatCount(missingKeys.length, 'step')} to go`,
      message: PERMISSION_TEXTS[firstMissingKey].consequence,
    };
  }
  if (warningCount > 0) {
    return {
      title: `${formatCount(warningCount, 'thing')} to check`,
      message: 'Permissions are fine, but switching could still fail.',
    };
  }
  return { title: 'All set', message: 'Sotto has everything it needs to switch for you.' };
}
