import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Rings } from '@/components/ui/Rings';
import { Skeleton } from '@/components/ui/Skeleton';
import { TYPE_SCALE } from '@/constants/tokens';

import { useRingsSize } from './useRingsSize';

const MODE_TEXT_HEIGHT = TYPE_SCALE.display.lineHeight + 2 * TYPE_SCALE.body.lineHeight;
const CARD_HEIGHTS = { modeControl: 60, session: 74, countTiles: 72, linkTiles: 85 };

export function DashboardSkeleton(): ReactElement {
  const ringsSize = useRingsSize();

  return (
    <View accessible role="progressbar" aria-label="Loading">
      <View aria-hidden className="gap-stack">
        <View className="pb-1">
          <Rings icon="ellipsis-horizontal" fill="neutral" size={ringsSize} />
          <View className="items-center justify-center gap-3" style={{ height: MODE_TEXT_HEIGHT }}>
            <View className="h-7 w-28 rounded-full bg-muted-soft" />
            <View className="h-4 w-52 rounded-full bg-muted-soft" />
          </View>
        </View>
        {Object.entries(CARD_HEIGHTS).map(([name, height]) => (
          <Skeleton key={name} height={height} />
        ))}
      </View>
    </View>
  );
}
