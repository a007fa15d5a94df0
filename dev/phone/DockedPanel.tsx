import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { RADII } from '@/constants/tokens';

import { RingerRow } from '../panel/RingerRow';
import { SimulatorPanel } from '../panel/SimulatorPanel';
import { Notifications } from './Notifications';

/** Covers only the lower part of the display, so that the app's reaction stays visible. */
export function DockedPanel({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <SimulatorPanel
      style={styles.panel}
      header={
        <View style={styles.header}>
          <RingerRow
            trailing={<IconButton icon="chevron-down" label="Close simulator" onPress={onClose} />}
          />
        </View>
      }
      footer={
        <>
          <SectionLabel>Notification shade</SectionLabel>
          <Card>
            <Notifications />
          </Card>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: '55%',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: { margin: -10, marginBottom: -6 },
});
