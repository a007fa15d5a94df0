import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ActivityScreen } from '@/screens/ActivityScreen';
import { DashboardScreen } from '@/screens/DashboardScreen';
import { ZonesScreen } from '@/screens/ZonesScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      initialRouteName="Dashboard"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Zones" component={ZonesScreen} />
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Activity" component={ActivityScreen} />
    </Tabs.Navigator>
  );
}
