import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** The width and height in dp in which an illustration is laid out. */
export const CANVAS_SIZE = 320;
const MAX_WINDOW_HEIGHT_RATIO = 0.39;

/** Scales a decorative illustration down on a short screen. */
export function IllustrationCanvas({ children }: { children: ReactNode }): ReactElement {
  const size = Math.min(CANVAS_SIZE, useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO);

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
