import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BORDER_WIDTH, RADII } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';

type SimulatorButtonProps = { isExpanded: boolean; onPress: () => void };

export function SimulatorButton({ isExpanded, onPress }: SimulatorButtonProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable
      testID="simulator-button"
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.floating, borderColor: colors.border }]}
    >
      <Icon name="options" size={14} />
      <Text variant="caption" weight="bold" tone="muted">
        Simulator
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 12,
    borderRadius: RADII.full,
    borderWidth: BORDER_WIDTH,
  },
});
