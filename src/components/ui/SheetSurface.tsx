import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

export const SHEET_HANDLE_HEIGHT = 24;

/** The `backgroundComponent` of every bottom sheet. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { shadows } = useTheme();

  return (
    <View style={style}>
      <View
        className="flex-1 rounded-t-sheet border-t border-border bg-sheet"
        style={{ boxShadow: shadows.floating }}
      />
    </View>
  );
}

/** The `handleComponent` of every bottom sheet. */
export function SheetHandle(): ReactElement {
  return (
    <View className="items-center justify-center" style={{ height: SHEET_HANDLE_HEIGHT }}>
      <View className="h-1 w-10 rounded-full bg-track" />
    </View>
  );
}
