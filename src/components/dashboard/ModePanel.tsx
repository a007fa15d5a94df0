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

/** The longest zone name with which the explanation fits one line of a 360 dp screen. */
const MAX_INLINE_NAME_LENGTH = 20;
/** With overlapping zones, the name follows a longer phrase: "Vibrate when you leave". */
const MAX_OVERLAPPING_NAME_LENGTH = 11;

/**
 * Everything above the control has a constant height, so a tap never moves it. Enlarged text and
 * long zone names have to wrap, so the explanation then follows the control.
 */
export function ModePanel({ status }: { status: AutomationStatus }): ReactElement {
  const isFocused = useIsFocused();
  const ringsSize = useRingsSize();
  const isTextEnlarged = useWindowDimensions().fontScale > 1;
  const maxNameLength =
    status.sessions.length > 1 ? MAX_OVERLAPPING_NAME_LENGTH : MAX_INLINE_NAME_LENGTH;
  const hasLongName = status.sessions.some(({ zone }) => zone.name.length > maxNameLength);
  const mustWrap = isTextEnlarged || hasLongName;

  return (
    <View className="gap-stack">
      <View className="pb-1">
        <Rings
          icon={getRingsIcon(status)}
          fill={status.mode}
          size={ringsSize}
          isPulsing={isFocused && status.sessions.length > 0}
        />
        <Text
          role="heading"
          accessibilityLiveRegion="polite"
          variant="display"
          className="text-center"
        >
          {MODE_LABELS[status.mode]}
        </Text>
        {!mustWrap && <ModeExplanationText status={status} numberOfLines={1} />}
      </View>
      <ModeSwitcher mode={status.mode} hasDndAccess={status.permissions.dndAccess} />
      {mustWrap && (
        <View className="p-1">
          <ModeExplanationText status={status} />
        </View>
      )}
    </View>
  );
}

function getRingsIcon(status: AutomationStatus): IconName {
  if (status.isExternalDndEnabled) return 'moon';
  return status.isRingingThrough && status.mode === 'normal' ? 'call' : MODE_ICONS[status.mode];
}
