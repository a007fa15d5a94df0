import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

/** The area around a sheet or a dialog, which closes it when pressed. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label="Close"
      onPress={() => onPress()}
      className="absolute inset-0"
    />
  );
}
