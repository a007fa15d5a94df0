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
        <Skeleton height={CARD_HEIGHTS.modeControl} />
        <Skeleton height={CARD_HEIGHTS.session} rowCount={1} />
        <TileRowSkeleton height={CARD_HEIGHTS.countTiles} tileCount={2} />
        <TileRowSkeleton height={CARD_HEIGHTS.linkTiles} tileCount={3} />
      </View>
    </View>
  );
}

type TileRowSkeletonProps = { height: number; tileCount: number };

function TileRowSkeleton({ height, tileCount }: TileRowSkeletonProps): ReactElement {
  return (
    <View className="flex-row gap-stack">
      {Array.from({ length: tileCount }, (_, index) => (
        <View key={index} className="flex-1">
          <Skeleton height={height} />
        </View>
      ))}
    </View>
  );
}
