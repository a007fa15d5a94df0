import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { THEMES } from '@/constants/tokens';
import { useTheme } from '@/hooks/useTheme';

const DISPLAY_WIDTH = 393;
const DISPLAY_HEIGHT = 852;
const DISPLAY_RADIUS = 40;
const BEZEL_WIDTH = 8;
const RIM_WIDTH = 2;

export const MAX_FRAME_HEIGHT = DISPLAY_HEIGHT + 2 * (BEZEL_WIDTH + RIM_WIDTH);

/** The iframe gives the app a window of phone size, which its modals and dimensions follow. */
export function PhoneFrame({ iframeRef }: { iframeRef: Ref<HTMLIFrameElement> }): ReactElement {
  const { colors, shadows } = useTheme();

  return (
    <View
      style={[styles.frame, { boxShadow: `${shadows.floating}, 0 0 140px ${colors.accentSoft}` }]}
    >
      <View style={[styles.sideKey, { top: 150, height: 52 }]} />
      <View style={[styles.sideKey, { top: 230, height: 104 }]} />
      <iframe
        ref={iframeRef}
        title="Sotto"
        src="/"
        style={{ width: DISPLAY_WIDTH, height: '100%', border: 0, borderRadius: DISPLAY_RADIUS }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: BEZEL_WIDTH,
    borderWidth: RIM_WIDTH,
    borderRadius: DISPLAY_RADIUS + BEZEL_WIDTH + RIM_WIDTH,
    borderColor: THEMES.dark.colors.raised,
    backgroundColor: 'black',
  },
  sideKey: {
    position: 'absolute',
    right: -5,
    width: 4,
    borderRadius: 2,
    backgroundColor: THEMES.dark.colors.raised,
  },
});
