import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

/**
 * The area around a sheet or a dialog, which closes it when pressed. TalkBack skips it to start at
 * the title, and closes the window with its back gesture.
 */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      testID="backdrop"
      accessible={false}
      importantForAccessibility="no"
      tabIndex={-1}
      onPress={() => onPress()}
      className="absolute inset-0"
    />
  );
}
