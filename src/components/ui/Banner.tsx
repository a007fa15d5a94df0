import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/tokens';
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
};

export function Banner({
  title,
  message,
  variant = 'warning',
  icon = VARIANTS[variant].icon,
  action,
}: BannerProps): ReactElement {
  const { surfaceClass, tone } = VARIANTS[variant];
  const hasLargeText = useHasLargeText();
  const actionButton = action && (
    <Touchable
      aria-label={action.label}
      onPress={() => action.onPress()}
      className="-mx-3.5 min-h-touch min-w-touch justify-center px-3.5"
    >
      <Text variant="label" tone={tone}>
        {action.label}
      </Text>
    </Touchable>
  );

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
        {hasLargeText && actionButton}
      </View>
      {!hasLargeText && actionButton}
    </View>
  );
}
