import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/tokens';
import { DAY_MS } from '@/domain/duration';
import { useClock } from '@/hooks/useClock';

const MAX_BAR_HEIGHT = 44;
const MIN_BAR_HEIGHT = 4;
/** The lowest upper bound of the axis, so that one or two wake-ups an hour do not fill the chart. */
const MIN_AXIS_COUNT = 6;

type WakeupChartProps = {
  /** Oldest first. */
  hourlyCounts: number[];
  endTime: number;
};

export function WakeupChart({ hourlyCounts, endTime }: WakeupChartProps): ReactElement {
  const { formatTime } = useClock();
  const peakCount = Math.max(...hourlyCounts);
  const heightPerWakeup = (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) / Math.max(peakCount, MIN_AXIS_COUNT);
  const axisLabels = [
    { label: 'Yesterday', alignClass: 'text-left' },
    { label: formatTime(endTime - DAY_MS / 2), alignClass: 'text-center' },
    { label: 'Now', alignClass: 'text-right' },
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={`Location wake-ups by hour: ${peakCount === 0 ? 'none' : `at most ${peakCount}`}`}
      className="gap-1.5"
    >
      <View className="flex-row items-end gap-1" style={{ height: MAX_BAR_HEIGHT }}>
        {hourlyCounts.map((count, index) => (
          <View
            key={index}
            className={`flex-1 rounded-full ${count > 0 ? 'bg-primary-bright' : 'bg-track'}`}
            style={{ height: MIN_BAR_HEIGHT + count * heightPerWakeup }}
          />
        ))}
      </View>
      <View className="flex-row">
        {axisLabels.map(({ label, alignClass }) => (
          <Text
            key={label}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            className={`flex-1 ${alignClass}`}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}
