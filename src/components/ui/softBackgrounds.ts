import type { Tone } from '@/constants/tokens';

export const SOFT_BACKGROUND_CLASSES: Record<Tone, string> = {
  muted: 'bg-muted-soft',
  accent: 'bg-accent-soft',
  success: 'bg-success-soft',
  warning: 'bg-warning-soft',
  danger: 'bg-danger-soft',
  normal: 'bg-normal-soft',
  vibrate: 'bg-vibrate-soft',
  silent: 'bg-silent-soft',
  onFill: 'bg-on-fill-soft',
};
