import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADII } from '@/constants/tokens';

import { RingerRow } from '../panel/RingerRow';
import { RowGroup } from '../panel/RowGroup';
import { SimulatorPanel } from '../panel/SimulatorPanel';
import { Notifications } from '../phone/Notifications';

export function SidePanel(): ReactElement {
  return (
    <SimulatorPanel
      style={styles.panel}
      header={
        <>
          <View style={styles.title}>
            <Text role="heading" variant="heading">
              Simulator
            </Text>
            <Text variant="secondary" tone="muted">
              The real app on a simulated phone, in an invented town.
            </Text>
          </View>
          <RowGroup>
            <RingerRow />
            <Notifications />
          </RowGroup>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, borderRadius: RADII.sheet },
  title: { padding: 6, paddingBottom: 2 },
});
