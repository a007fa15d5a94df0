import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

/** Shown instead of the navigator, which would otherwise hide the splash screen. */
export function NoticeScreen({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <Screen>
      <ScreenHeader title="Sotto" />
      {children}
    </Screen>
  );
}
