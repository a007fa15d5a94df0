import '../../../global.css';

import { Quicksand_500Medium } from '@expo-google-fonts/quicksand/500Medium';
import { Quicksand_600SemiBold } from '@expo-google-fonts/quicksand/600SemiBold';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_FAMILIES } from '@/constants/tokens';

// RootNavigator or NoticeScreen hides the splash screen once it has content to show.
void SplashScreen.preventAutoHideAsync();

const FONT_ASSETS = {
  [FONT_FAMILIES.medium]: Quicksand_500Medium,
  [FONT_FAMILIES.semibold]: Quicksand_600SemiBold,
  [FONT_FAMILIES.bold]: Quicksand_700Bold,
};

export type AppShellProps = {
  children: ReactNode;
  /** Supplies the safe-area insets. The default reads them from the system. */
  InsetsProvider?: ComponentType<{ children: ReactNode }>;
};

/** Provides what the design system needs: styles, fonts, insets, gestures and keyboard state. */
export function AppShell({
  children,
  InsetsProvider = SafeAreaProvider,
}: AppShellProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <InsetsProvider>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <View role="main" className="flex-1 overflow-hidden bg-background">
            {children}
          </View>
        </KeyboardProvider>
      </InsetsProvider>
    </GestureHandlerRootView>
  );
}
