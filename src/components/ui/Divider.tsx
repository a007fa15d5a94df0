import type { ReactElement } from 'react';
import { View } from 'react-native';

type DividerProps = {
  /** Aligns the line with the content of a ListRow. */
  isInset?: boolean;
};

export function Divider({ isInset = false }: DividerProps): ReactElement {
  return <View className={`h-px bg-border ${isInset ? 'mx-3.5' : ''}`} />;
}
