import type { ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { MOTION, SIZES, type Tone } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';

import type { Action } from './Action';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ToastVariant = 'success' | 'error' | 'info';
type ToastOptions = { message: string; variant?: ToastVariant; action?: Action };

const VARIANTS: Record<ToastVariant, { icon: IconName; tone: Tone }> = {
  success: { icon: 'checkmark-circle', tone: 'success' },
  error: { icon: 'alert-circle', tone: 'danger' },
  info: { icon: 'information-circle', tone: 'accent' },
};

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader could still reach its action.
  themed: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastCard {...props} />,
};

/** Replaces the current toast, and dismisses the keyboard, which would cover it. */
export function showToast(options: ToastOptions): void {
  Keyboard.dismiss();
  // A live region announces changes of its text, but the toast mounts with its text already set.
  AccessibilityInfo.announceForAccessibility(options.message);
  Toast.show({
    type: 'themed',
    props: options,
    visibilityTime: options.action ? MOTION.actionToastDurationMs : MOTION.toastDurationMs,
  });
}

/** Displays toasts above the tab bar or a pinned footer. The app mounts it once. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Toast
      type="themed"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + SIZES.tabBar + SIZES.gutter}
    />
  );
}

function ToastCard({ message, variant = 'info', action }: ToastOptions): ReactElement {
  const { shadows } = useTheme();
  const { icon, tone } = VARIANTS[variant];

  return (
    <View
      className="min-h-control w-[90%] max-w-dialog flex-row items-center rounded-input border border-border bg-floating pl-4"
      style={{ boxShadow: shadows.floating }}
    >
      <Icon name={icon} tone={tone} />
      <Text role="alert" variant="label" className="flex-1 p-3">
        {message}
      </Text>
      {action && (
        <Button
          isCompact
          variant="text"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}
