import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type FONT_FAMILIES,
  MAX_COMPACT_FONT_SCALE,
  type TextTone,
  type TYPE_SCALE,
} from '@/constants/tokens';

/** `inline` is for a Text inside another Text, whose size it inherits. */
type TextVariant = keyof typeof TYPE_SCALE | 'inline';
type TextWeight = keyof typeof FONT_FAMILIES;
type VariantStyle = { sizeClass: string; weight: TextWeight; maxFontScale?: number };

const VARIANTS: Record<TextVariant, VariantStyle> = {
  display: { sizeClass: 'text-display', weight: 'bold', maxFontScale: MAX_COMPACT_FONT_SCALE },
  title: { sizeClass: 'text-title', weight: 'bold', maxFontScale: MAX_COMPACT_FONT_SCALE },
  heading: { sizeClass: 'text-heading', weight: 'bold' },
  subheading: { sizeClass: 'text-subheading', weight: 'bold' },
  lead: { sizeClass: 'text-lead', weight: 'medium' },
  rowTitle: { sizeClass: 'text-row-title', weight: 'bold' },
  body: { sizeClass: 'text-body', weight: 'medium' },
  label: { sizeClass: 'text-label', weight: 'bold' },
  secondary: { sizeClass: 'text-secondary', weight: 'medium' },
  caption: { sizeClass: 'text-caption', weight: 'medium' },
  overline: { sizeClass: 'text-overline uppercase', weight: 'bold' },
  inline: { sizeClass: '', weight: 'bold' },
};

const WEIGHT_CLASSES: Record<TextWeight, string> = {
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const TONE_CLASSES: Record<TextTone, string> = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  accent: 'text-accent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  normal: 'text-normal',
  vibrate: 'text-vibrate',
  silent: 'text-silent',
  onFill: 'text-on-fill',
};

type TextProps = NativeTextProps & { variant?: TextVariant; tone?: TextTone; weight?: TextWeight };

export function Text({
  variant = 'body',
  tone = 'foreground',
  weight = VARIANTS[variant].weight,
  className = '',
  ...textProps
}: TextProps): ReactElement {
  const { sizeClass, maxFontScale } = VARIANTS[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      className={`${sizeClass} ${WEIGHT_CLASSES[weight]} ${TONE_CLASSES[tone]} ${className}`}
      {...textProps}
    />
  );
}
