import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Zones: undefined;
  Dashboard: undefined;
  Activity: undefined;
};

export type OnboardingParamList = {
  ZonesPanel: undefined;
  RestoringPanel: undefined;
  PermissionsPanel: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LocationZoneEditor: { zoneId?: string } | undefined;
  WifiZoneEditor: { zoneId?: string } | undefined;
  Contacts: undefined;
  Health: { isOnboarding?: boolean } | undefined;
  Feedback: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
    interface RootParamList extends RootStackParamList {}
  }
}
