import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ICON_SIZES, type Tone } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';

type IllustrationLabelProps = {
  icon: IconName;
  text: string;
  tone: Tone;
  isChecked?: boolean;
  /** Positions the label on the canvas. */
  className: string;
};

export function IllustrationLabel({
  icon,
  text,
  tone,
  isChecked = false,
  className,
}: IllustrationLabelProps): ReactElement {
  const { shadows } = useTheme();

  return (
    <View
      className={`absolute h-10 flex-row items-center gap-1.5 rounded-full border border-border bg-floating px-3.5 ${className}`}
      style={{ boxShadow: shadows.card }}
    >
      <Icon name={icon} tone={tone} size={ICON_SIZES.small} />
      <Text variant="label" allowFontScaling={false}>
        {text}
      </Text>
      {isChecked && <Icon name="checkmark-circle" tone="success" size={ICON_SIZES.small} />}
    </View>
  );
}
