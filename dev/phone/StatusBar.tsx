import { format } from 'date-fns/format';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MODE_ICONS } from '@/constants/modeIcons';

import { useSimulator } from '../simulator/SimulatorContext';
import { PHONE_INSETS } from './PhoneInsetsProvider';

/** Fills the top inset, which the app keeps free of controls. `children` are centred in it. */
export function StatusBar({ children }: { children: ReactNode }): ReactElement {
  const { clock, system, ringerMode, calls, wifi } = useSimulator().device;

  return (
    <View role="banner" style={styles.bar}>
      <Text variant="label" style={styles.time}>
        {format(clock.now, system.has24HourClock ? 'H:mm' : 'h:mm')}
      </Text>
      {children}
      <View style={styles.icons}>
        {calls.state.status !== 'idle' && <StatusIcon name="call" />}
        {ringerMode !== 'normal' && <StatusIcon name={MODE_ICONS[ringerMode]} />}
        {wifi.ssids.length > 0 && <StatusIcon name="wifi" />}
        <StatusIcon name={system.hasInternet ? 'cellular' : 'cloud-offline'} />
        <Icon name="battery-full" tone="foreground" />
      </View>
    </View>
  );
}

function StatusIcon({ name }: { name: IconName }): ReactElement {
  return <Icon name={name} tone="foreground" size={14} />;
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    width: '100%',
    height: PHONE_INSETS.top,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 4,
    paddingHorizontal: 24,
    pointerEvents: 'box-none',
  },
  time: { flex: 1 },
  icons: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 5,
  },
});
