import { DefaultTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { DatabaseErrorScreen } from '@/components/app/DatabaseErrorScreen';
import { useServiceSync } from '@/hooks/useServiceSync';
import { useSettingsQuery } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';
import { ContactsScreen } from '@/screens/ContactsScreen';
import { FeedbackScreen } from '@/screens/FeedbackScreen';
import { HealthScreen } from '@/screens/HealthScreen';
import { LocationZoneEditorScreen } from '@/screens/LocationZoneEditorScreen';
import { OnboardingScreen } from '@/screens/OnboardingScreen';
import { WifiZoneEditorScreen } from '@/screens/WifiZoneEditorScreen';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['sotto://'],
  config: { screens: { Tabs: { screens: { Dashboard: 'dashboard' } } } },
};

export function RootNavigator(): ReactElement | null {
  useServiceSync();
  const { isDark, colors } = useTheme();
  const { data: settings, isLoadingError, refetch } = useSettingsQuery();

  if (isLoadingError) return <DatabaseErrorScreen onRetry={refetch} />;
  if (!settings) return null;

  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer theme={navigationTheme} linking={LINKING} onReady={SplashScreen.hide}>
      <Stack.Navigator
        initialRouteName={settings.onboardingDone ? 'Tabs' : 'Onboarding'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="LocationZoneEditor" component={LocationZoneEditorScreen} />
        <Stack.Screen name="WifiZoneEditor" component={WifiZoneEditorScreen} />
        <Stack.Screen name="Contacts" component={ContactsScreen} />
        <Stack.Screen name="Health" component={HealthScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
