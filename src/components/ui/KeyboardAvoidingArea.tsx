import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Fills the window and shrinks while the keyboard is open, which Android does not do for an
 * edge-to-edge app. Its children add the bottom inset, which the keyboard is allowed to cover.
 */
export function KeyboardAvoidingArea({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <View className="flex-1">{children}</View>
    </KeyboardAvoidingView>
  );
}
