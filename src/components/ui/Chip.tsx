import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ICON_SIZES, MAX_COMPACT_FONT_SCALE, type TextTone } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipVariant = 'glass' | 'floating' | 'selected';

const VARIANTS: Record<ChipVariant, { surfaceClass: string; tone: TextTone }> = {
  glass: { surfaceClass: 'border-border bg-card', tone: 'muted' },
  floating: { surfaceClass: 'border-border bg-floating', tone: 'foreground' },
  selected: { surfaceClass: 'border-primary bg-primary', tone: 'onFill' },
};

type ChipProps = { label: string; icon?: IconName; iconTone?: TextTone; variant?: ChipVariant };

/** A pill that only displays text, such as a hint above a map. */
export function Chip({ label, icon, iconTone, variant = 'glass' }: ChipProps): ReactElement {
  const { surfaceClass, tone } = VARIANTS[variant];

  return (
    <View
      className={`min-h-10 min-w-touch shrink flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${surfaceClass}`}
    >
      {icon && <Icon name={icon} tone={iconTone ?? tone} size={ICON_SIZES.small} />}
      <Text
        variant="secondary"
        weight="bold"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}

type ChoiceChipProps = { label: string; isSelected: boolean; onSelect: () => void };

/** One option of a single choice. Its parent takes `role="radiogroup"` and an `aria-label`. */
export function ChoiceChip({ label, isSelected, onSelect }: ChoiceChipProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      className="min-h-touch justify-center"
    >
      <Chip label={label} variant={isSelected ? 'selected' : 'glass'} />
    </Touchable>
  );
}
