import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { Rings } from '@/components/ui/Rings';
import { Text } from '@/components/ui/Text';
import { MODE_ICONS } from '@/constants/modeIcons';
import type { AutomationStatus } from '@/domain/automation/status';
import { MODE_LABELS } from '@/domain/ringerMode';

import { ModeExplanationText } from './ModeExplanationText';
import { ModeSwitcher } from './ModeSwitcher';
import { useRingsSize } from './useRingsSize';

/**
 * Everything above the control has a constant height, so a tap never moves it. Enlarged text has to
 * wrap, so the explanation then follows the control.
 */
export function ModePanel({ status }: { status: AutomationStatus }): ReactElement {
  const isFocused = useIsFocused();
  const ringsSize = useRingsSize();
  const isTextEnlarged = useWindowDimensions().fontScale > 1;

  return (
    <View className="gap-stack">
      <View className="pb-1">
        <Rings
          icon={getRingsIcon(status)}
          fill={status.mode}
          size={ringsSize}
          isPulsing={isFocused && status.sessions.length > 0}
        />
        <Text role="heading" aria-live="polite" variant="display" className="text-center">
          {MODE_LABELS[status.mode]}
        </Text>
        {!isTextEnlarged && <ModeExplanationText status={status} numberOfLines={1} />}
      </View>
      <ModeSwitcher mode={status.mode} hasDndAccess={status.permissions.dndAccess} />
      {isTextEnlarged && <ModeExplanationText status={status} />}
    </View>
  );
}

function getRingsIcon(status: AutomationStatus): IconName {
  if (status.isExternalDndEnabled) return 'moon';
  return status.isRingingThrough && status.mode === 'normal' ? 'call' : MODE_ICONS[status.mode];
}
