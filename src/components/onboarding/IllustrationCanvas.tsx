import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';

/** The width and height in dp in which an illustration is laid out. */
export const CANVAS_SIZE = 320;
const WINDOW_HEIGHT_RATIO = 0.39;
const LARGE_TEXT_WINDOW_HEIGHT_RATIO = 0.25;

/** Scales a decorative illustration down to leave room for the text below it. */
export function IllustrationCanvas({ children }: { children: ReactNode }): ReactElement {
  const heightRatio = useHasLargeText() ? LARGE_TEXT_WINDOW_HEIGHT_RATIO : WINDOW_HEIGHT_RATIO;
  const size = Math.min(CANVAS_SIZE, useWindowDimensions().height * heightRatio);

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <View
        className="items-center justify-center"
        style={{
          width: CANVAS_SIZE,
          height: CANVAS_SIZE,
          transform: [{ scale: size / CANVAS_SIZE }],
        }}
      >
        {children}
      </View>
    </View>
  );
}
