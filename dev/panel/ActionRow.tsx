import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';

import { useSimulator } from '../simulator/SimulatorContext';

type ActionRowProps = {
  title: string;
  subtitle?: ReactNode;
  leading: ReactNode;
  actionLabel: string;
  /** Emphasizes the button, for an action that ends a current state. */
  isActive?: boolean;
  onAction: () => unknown;
};

export function ActionRow({
  actionLabel,
  isActive = false,
  onAction,
  ...rowProps
}: ActionRowProps): ReactElement {
  const simulator = useSimulator();

  return (
    <ListRow
      {...rowProps}
      trailing={
        <View style={styles.button}>
          <Button
            isCompact
            label={actionLabel}
            aria-label={`${actionLabel}: ${rowProps.title}`}
            variant={isActive ? 'primary' : 'tonal'}
            onPress={() => simulator.runAction(onAction)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 108 } });
