import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenBackground } from '@/components/ui/ScreenBackground';
import { UnsupportedPlatformApp } from '@/UnsupportedPlatformApp';

import { useSimulator } from '../simulator/SimulatorContext';
import { HomeScreen } from './HomeScreen';
import { LaunchedApp } from './LaunchedApp';
import { PHONE_INSETS } from './PhoneInsetsProvider';

export function PhoneDisplay(): ReactElement {
  const simulator = useSimulator();

  if (!simulator.device.process.isAppVisible) return <HomeScreen />;
  if (simulator.appFault === 'ios') {
    return (
      <View style={{ flex: 1, paddingTop: PHONE_INSETS.top }}>
        <ScreenBackground />
        <UnsupportedPlatformApp />
      </View>
    );
  }
  return <LaunchedApp key={simulator.launchCount} simulator={simulator} />;
}
