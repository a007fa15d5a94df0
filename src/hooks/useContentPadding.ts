import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '@/constants/tokens';

type ContentPadding = { paddingHorizontal: number; paddingBottom: number };

/** Returns the padding that keeps scrolling content clear of the system bar and the tab bar. */
export function useContentPadding(): ContentPadding {
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarHeight = isTabScreen ? SIZES.tabBar : 0;

  return {
    paddingHorizontal: SIZES.gutter,
    paddingBottom: insets.bottom + tabBarHeight + SIZES.gutter,
  };
}
