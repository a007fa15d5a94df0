import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { type Fill, ICON_SIZES, MAX_COMPACT_FONT_SCALE, type TextTone } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';

import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `floating` is opaque, for use above a map. */
type ButtonVariant = 'primary' | 'tonal' | 'secondary' | 'floating' | 'danger' | 'text';
type ButtonStyle = { surfaceClass: string; tone: TextTone; iconTone: TextTone; fill?: Fill };

const VARIANTS: Record<ButtonVariant, ButtonStyle> = {
  primary: { surfaceClass: '', tone: 'onFill', iconTone: 'onFill', fill: 'primary' },
  tonal: { surfaceClass: 'bg-accent-soft', tone: 'accent', iconTone: 'accent' },
  secondary: { surfaceClass: 'bg-muted-soft', tone: 'foreground', iconTone: 'foreground' },
  floating: {
    surfaceClass: 'border border-border bg-floating',
    tone: 'foreground',
    iconTone: 'accent',
  },
  danger: { surfaceClass: '', tone: 'onFill', iconTone: 'onFill', fill: 'danger' },
  text: { surfaceClass: '', tone: 'accent', iconTone: 'accent' },
};

const DISABLED_STYLE: ButtonStyle = {
  surfaceClass: 'bg-muted-soft',
  tone: 'muted',
  iconTone: 'muted',
};

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Replaces `label` for screen readers, such as "Fix Phone state" for "Fix". */
  'aria-label'?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  'aria-label': ariaLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const { colors, shadows } = useTheme();
  const { surfaceClass, tone, iconTone, fill } = isDisabled ? DISABLED_STYLE : VARIANTS[variant];
  const sizeClass = isCompact ? 'min-h-touch gap-1.5 px-4' : 'min-h-control gap-2 px-6';
  const hasShadow = fill === 'primary' && !isCompact;

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center rounded-full py-2 ${sizeClass} ${surfaceClass} ${className}`}
      style={hasShadow ? { boxShadow: shadows.primary } : undefined}
    >
      {fill && <Gradient fill={fill} className="absolute inset-0 rounded-full" />}
      {isBusy && <ActivityIndicator aria-hidden color={colors[iconTone]} />}
      {icon && !isBusy && (
        <Icon name={icon} tone={iconTone} size={isCompact ? ICON_SIZES.small : ICON_SIZES.medium} />
      )}
      <Text
        variant={isCompact ? 'label' : 'rowTitle'}
        tone={tone}
        maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : undefined}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
