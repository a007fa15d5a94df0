import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { type SharedValue, useReducedMotion } from 'react-native-reanimated';

type PagerProps = {
  pages: ReactNode[];
  pageIndex: number;
  /** Receives the scroll offset in pages. */
  pageOffset: SharedValue<number>;
  onPageChange: (pageIndex: number) => void;
};

/** Swipes between full-width pages. Screen readers reach only the page at `pageIndex`. */
export function Pager({ pages, pageIndex, pageOffset, onPageChange }: PagerProps): ReactElement {
  const [width, setWidth] = useState(useWindowDimensions().width);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const visibleIndexRef = useRef(0);

  useEffect(() => {
    // During a swipe the page is already visible, and scrolling would interrupt the gesture.
    if (pageIndex === visibleIndexRef.current) return;
    scrollViewRef.current?.scrollTo({ x: pageIndex * width, animated: !isMotionReduced });
  }, [isMotionReduced, pageIndex, width]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.x / width;
    pageOffset.set(offset);
    if (Math.round(offset) === visibleIndexRef.current) return;
    visibleIndexRef.current = Math.round(offset);
    onPageChange(visibleIndexRef.current);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onScroll={handleScroll}
      className="-mx-gutter"
    >
      {pages.map((page, index) => (
        <View key={index} aria-hidden={index !== pageIndex} className="grow" style={{ width }}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}
