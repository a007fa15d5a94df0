import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Gradient } from '@/components/ui/Gradient';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { AutomationStatus } from '@/domain/automation/status';
import { useFixPermissionMutation } from '@/hooks/useHealth';

type RingThroughNoticeProps = { status: AutomationStatus; hasContacts: boolean };

export function RingThroughNotice({
  status,
  hasContacts,
}: RingThroughNoticeProps): ReactElement | null {
  const { mutate: fixPermission } = useFixPermissionMutation();

  if (!status.permissions.phoneState) {
    return (
      <Banner
        title="Ring-through is inactive"
        message="Allow Phone and Call logs so Sotto can tell who is calling."
        action={{ label: 'Fix', onPress: () => fixPermission('phoneState') }}
      />
    );
  }
  if (status.mode === 'silent' && !status.permissions.dndAccess && !status.isExternalDndEnabled) {
    return (
      <Banner
        title="Ring-through is inactive"
        message="Allow Do Not Disturb access so Sotto can turn off Silent for a call."
        action={{ label: 'Fix', onPress: () => fixPermission('dndAccess') }}
      />
    );
  }
  if (!hasContacts) return null;
  if (status.isExternalDndEnabled) {
    return (
      <Banner
        variant="info"
        icon="moon"
        title="Ring-through is paused"
        message="Do Not Disturb is on, so its settings decide who rings until it ends."
      />
    );
  }
  return (
    <Gradient accessible className="flex-row items-center gap-3 rounded-card p-4">
      <IconTile icon="call" tone="onFill" size="large" />
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle" tone="onFill">
          Ring-through is on
        </Text>
        <Text variant="secondary" tone="onFill">
          Their calls ring in any zone, unless you turn on Do Not Disturb yourself.
        </Text>
      </View>
    </Gradient>
  );
}
