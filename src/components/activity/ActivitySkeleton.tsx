import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';

const BATTERY_CARD_HEIGHT = 222;
const ZONE_FILTER_HEIGHT = 40;
const DAY_CARD_HEIGHT = 266;

/** Each block has the position of the content that replaces it. Only the first is announced. */
export function ActivitySkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={BATTERY_CARD_HEIGHT} />
      <View aria-hidden className="gap-[42px] pt-1">
        <Skeleton height={ZONE_FILTER_HEIGHT} />
        <Skeleton height={DAY_CARD_HEIGHT} rowCount={4} />
      </View>
    </>
  );
}
