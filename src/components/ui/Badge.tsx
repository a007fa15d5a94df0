import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, type Tone } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';

import { SOFT_BACKGROUND_CLASSES } from './softBackgrounds';
import { Text } from './Text';

type BadgeProps = { label: string; tone?: Tone; hasDot?: boolean };

export function Badge({ label, tone = 'muted', hasDot = false }: BadgeProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-[3px] ${SOFT_BACKGROUND_CLASSES[tone]}`}
    >
      {hasDot && (
        <View className="h-1.5 w-1.5 rounded-full" style={{ backgroundColor: colors[tone] }} />
      )}
      <Text
        variant="caption"
        weight="bold"
        tone={tone}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
