import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, type Tone } from '@/constants/tokens';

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
};

export function Banner({
  title,
  message,
  variant = 'warning',
  icon = VARIANTS[variant].icon,
  action,
}: BannerProps): ReactElement {
  const { surfaceClass, tone } = VARIANTS[variant];

  return (
    <View
      aria-live="polite"
      className={`flex-row items-center gap-3 rounded-card border px-3.5 ${surfaceClass}`}
    >
      <Icon name={icon} tone={tone} />
      <View className="flex-1 gap-0.5 py-3">
        <Text variant="label">{title}</Text>
        {message ? (
          <Text variant="secondary" tone="muted">
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={() => action.onPress()}
          className="-mx-2 min-h-touch min-w-touch items-center justify-center px-2"
        >
          <Text variant="label" tone={tone} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
