import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, type Tone } from '@/constants/tokens';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import type { Action } from './Action';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type BannerVariant = 'warning' | 'danger' | 'info';

const VARIANTS: Record<BannerVariant, { surfaceClass: string; tone: Tone; icon: IconName }> = {
  warning: {
    surfaceClass: 'border-warning-border bg-warning-soft',
    tone: 'warning',
    icon: 'warning',
  },
  danger: {
    surfaceClass: 'border-danger-border bg-danger-soft',
    tone: 'danger',
    icon: 'alert-circle',
  },
  info: {
    surfaceClass: 'border-accent-border bg-accent-soft',
    tone: 'accent',
    icon: 'information-circle',
  },
};

type BannerProps = {
  title: string;
  message?: string;
  variant?: BannerVariant;
  icon?: IconName;
  action?: Action;
  /** Omits `message` and caps the font scale, for a parent that cannot scroll. */
  isCompact?: boolean;
};

export function Banner({
  title,
  message,
  variant = 'warning',
  icon = VARIANTS[variant].icon,
  action,
  isCompact = false,
}: BannerProps): ReactElement {
  const { surfaceClass, tone } = VARIANTS[variant];
  const isStacked = useHasLargeText() && !isCompact;
  const maxFontScale = isCompact ? MAX_COMPACT_FONT_SCALE : undefined;
  const actionButton = action && (
    <Touchable
      aria-label={action.label}
      onPress={() => action.onPress()}
      className="-mx-3.5 min-h-touch min-w-touch justify-center px-3.5"
    >
      <Text variant="label" tone={tone} maxFontSizeMultiplier={maxFontScale}>
        {action.label}
      </Text>
    </Touchable>
  );

  return (
    <View
      collapsable={false}
      aria-live="polite"
      className={`flex-row items-center gap-3 rounded-card border px-3.5 ${surfaceClass}`}
    >
      <Icon name={icon} tone={tone} />
      <View className="flex-1 gap-0.5 py-3 pr-1">
        <Text variant="label" maxFontSizeMultiplier={maxFontScale}>
          {title}
        </Text>
        {message && !isCompact ? (
          <Text variant="secondary" tone="muted">
            {message}
          </Text>
        ) : null}
        {isStacked && actionButton}
      </View>
      {!isStacked && actionButton}
    </View>
  );
}
