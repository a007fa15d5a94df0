import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Rings } from '@/components/ui/Rings';
import { MODE_ICONS } from '@/constants/modeIcons';
import { useTheme } from '@/hooks/useTheme';

import { CANVAS_SIZE } from './IllustrationCanvas';
import { IllustrationLabel } from './IllustrationLabel';
import { PanelLayout } from './PanelLayout';

const ROUTE_PATH = 'M44 84 Q44 160 102 160 M218 160 Q276 160 276 230';
const ARROWHEADS_PATH = 'M99 153 l7 7 l-7 7 M269 227 l7 7 l7 -7';

export function RestoringPanel(): ReactElement {
  const { colors } = useTheme();

  return (
    <PanelLayout
      title="Back to how it was"
      message="When you leave, Sotto restores the mode you had before. Change it by hand and your choice stays."
    >
      <Rings icon={MODE_ICONS.silent} fill="silent" size={212} />
      <View className="absolute left-0 top-0">
        <Rings icon={MODE_ICONS.normal} fill="normal" size={88} />
      </View>
      <View className="absolute bottom-0 right-0">
        <Rings icon={MODE_ICONS.normal} fill="normal" size={88} />
      </View>
      <View className="absolute inset-0">
        <Svg
          width={CANVAS_SIZE}
          height={CANVAS_SIZE}
          fill="none"
          stroke={colors.normal}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d={ROUTE_PATH} strokeDasharray="0.5 9" />
          <Path d={ARROWHEADS_PATH} />
        </Svg>
      </View>
      <IllustrationLabel
        icon={MODE_ICONS.silent}
        tone="silent"
        text="Silent inside"
        className="right-2 top-12"
      />
      <IllustrationLabel
        icon={MODE_ICONS.normal}
        tone="normal"
        text="Normal again"
        className="bottom-1 right-24"
      />
    </PanelLayout>
  );
}
