import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { OnboardingLayout } from '@/components/onboarding/OnboardingLayout';
import { PermissionsPanel } from '@/components/onboarding/PermissionsPanel';
import { RestoringPanel } from '@/components/onboarding/RestoringPanel';
import { ZonesPanel } from '@/components/onboarding/ZonesPanel';
import { useUpdateSettingsMutation } from '@/hooks/useSettings';
import type { OnboardingParamList, RootScreenProps } from '@/navigation/routes';

// The panels are routes so that hardware back returns to the previous one.
const Panels = createBottomTabNavigator<OnboardingParamList>();

export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>): ReactElement {
  const { mutate: updateSettings } = useUpdateSettingsMutation();

  function skipOnboarding(): void {
    updateSettings({ onboardingDone: true });
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  function finishOnboarding(): void {
    updateSettings({ onboardingDone: true });
    navigation.reset({
      routes: [{ name: 'Tabs' }, { name: 'Health', params: { isOnboarding: true } }],
    });
  }

  return (
    <Panels.Navigator
      backBehavior="order"
      layout={({ state, descriptors, navigation: panelNavigation }) => (
        <OnboardingLayout
          pages={state.routes.map((route) => descriptors[route.key]?.render())}
          pageIndex={state.index}
          onPageChange={(pageIndex) => {
            const routeName = state.routeNames[pageIndex];
            if (routeName) panelNavigation.navigate(routeName);
          }}
          onSkip={skipOnboarding}
          onFinish={finishOnboarding}
        />
      )}
    >
      <Panels.Screen name="ZonesPanel" component={ZonesPanel} />
      <Panels.Screen name="RestoringPanel" component={RestoringPanel} />
      <Panels.Screen name="PermissionsPanel" component={PermissionsPanel} />
    </Panels.Navigator>
  );
}
