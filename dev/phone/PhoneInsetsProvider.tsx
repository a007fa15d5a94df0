import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

/** The status bar and the gesture bar of a typical Android phone, in dp. */
export const PHONE_INSETS = { top: 40, bottom: 20, left: 0, right: 0 };

export function PhoneInsetsProvider({ children }: { children: ReactNode }): ReactElement {
  return <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>;
}
