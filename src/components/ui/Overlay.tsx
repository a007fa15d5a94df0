import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';

import { DoubleTapGuard } from './DoubleTapGuard';

type OverlayProps = { label: string; isOpen: boolean; onClose: () => void; children: ReactNode };

/** A dimmed window above the app. It confines screen reader focus, and hardware back closes it. */
export function Overlay({ label, isOpen, onClose, children }: OverlayProps): ReactElement | null {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  if (!isOpen) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {/* On Android a Modal is a separate window, so gestures need their own root view. */}
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.scrim }}>
        {children}
        <DoubleTapGuard />
      </GestureHandlerRootView>
    </Modal>
  );
}
