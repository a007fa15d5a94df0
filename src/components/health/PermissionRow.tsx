import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { ICON_SIZES } from '@/constants/tokens';
import type { PermissionKey } from '@/domain/permissions';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { PERMISSION_TEXTS } from './permissionText';

type PermissionRowProps = {
  permissionKey: PermissionKey;
  isGranted: boolean;
  /** Emphasizes the button of the permission to fix first. */
  isNextStep: boolean;
  onFix: () => void;
};

export function PermissionRow({
  permissionKey,
  isGranted,
  isNextStep,
  onFix,
}: PermissionRowProps): ReactElement {
  const { icon, title, purpose, instruction } = PERMISSION_TEXTS[permissionKey];
  const detail = isGranted ? purpose : instruction;
  const directionClass = useHasLargeText() ? 'flex-col' : 'flex-row items-center';

  return (
    <View className={`gap-3 px-3.5 py-3 ${directionClass}`}>
      <View
        accessible
        role="group"
        aria-label={`${title}, ${isGranted ? 'allowed' : 'missing'}. ${detail}`}
        className="shrink grow flex-row items-center gap-3"
      >
        <IconTile icon={icon} tone={isGranted ? 'accent' : 'warning'} />
        <View className="shrink gap-0.5">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="secondary" tone="muted">
            {detail}
          </Text>
        </View>
      </View>
      {isGranted ? (
        <View aria-hidden className="flex-row items-center gap-1">
          <Icon name="checkmark-circle" tone="success" size={ICON_SIZES.small} />
          <Text variant="secondary" weight="bold" tone="success">
            Allowed
          </Text>
        </View>
      ) : (
        <Button
          isCompact
          variant={isNextStep ? 'primary' : 'tonal'}
          label="Fix"
          aria-label={`Fix ${title}`}
          onPress={onFix}
          className="min-w-16"
        />
      )}
    </View>
  );
}
