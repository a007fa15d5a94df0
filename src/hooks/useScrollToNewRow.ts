import { type RefObject, useCallback, useEffect, useRef } from 'react';
import type { FlatList, FlatListProps, ViewToken } from 'react-native';

/** `minimumViewTime`, in ms, covers the layout of the rows that render with the new one. */
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 250 };

type ListProps<Row> = Partial<FlatListProps<Row>> & { ref: RefObject<FlatList<Row> | null> };

/**
 * Returns the props that scroll a FlatList to its last row when `rowCount` increases. Rows of
 * unknown height render in batches, so it scrolls after each batch until that row is visible.
 */
export function useScrollToNewRow<Row>(rowCount: number): ListProps<Row> {
  const listRef = useRef<FlatList<Row>>(null);
  const previousRowCountRef = useRef(rowCount);
  const targetIndexRef = useRef<number | null>(null);

  useEffect(() => {
    const hasNewRow = rowCount > previousRowCountRef.current;
    previousRowCountRef.current = rowCount;
    targetIndexRef.current = hasNewRow ? rowCount - 1 : null;
    if (hasNewRow) listRef.current?.scrollToEnd({ animated: false });
  }, [rowCount]);

  function continueScrolling(_contentWidth: number, contentHeight: number): void {
    if (targetIndexRef.current === null) return;
    listRef.current?.scrollToOffset({ offset: contentHeight, animated: false });
  }

  function stopScrolling(): void {
    targetIndexRef.current = null;
  }

  const stopAtTarget = useCallback(({ viewableItems }: { viewableItems: ViewToken<Row>[] }) => {
    if (viewableItems.some(({ index }) => index === targetIndexRef.current)) stopScrolling();
  }, []);

  return {
    ref: listRef,
    viewabilityConfig: VIEWABILITY_CONFIG,
    onContentSizeChange: continueScrolling,
    onScrollBeginDrag: stopScrolling,
    onViewableItemsChanged: stopAtTarget,
  };
}
