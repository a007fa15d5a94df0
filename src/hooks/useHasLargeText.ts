import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.25;

/** Returns whether the system font is so large that side-by-side content must be stacked. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
