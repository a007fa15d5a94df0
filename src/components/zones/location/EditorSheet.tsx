import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHEET_HANDLE_HEIGHT, SheetBackground, SheetHandle } from '@/components/ui/SheetSurface';
import { SIZES } from '@/constants/tokens';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { SEARCH_BAR_HEIGHT } from './SearchBar';

/** The height in dp below the status bar that the sheet leaves to the search bar and the map. */
const MAP_CLEARANCE = 180;
/** Replaces `MAP_CLEARANCE` for the expanded sheet when large text needs the map's room. */
const SEARCH_BAR_CLEARANCE = SEARCH_BAR_HEIGHT + SIZES.stack;
/** A horizontal drag belongs to the slider, so the sheet follows only vertical ones. */
const DRAG_THRESHOLD: [number, number] = [-8, 8];

type EditorSheetProps = {
  /** The part that stays visible when the sheet is collapsed. */
  summary: ReactNode;
  /** Starts with a text field, which scrolls into view when the keyboard opens for it. */
  details: ReactNode;
  /** Pinned below the sheet. */
  footer: ReactNode;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  /** Reports the height in dp that the sheet and the footer cover, up to `MAP_CLEARANCE`. */
  onHeightChange: (height: number) => void;
};

/** A non-modal sheet above the map. Its parent fills the window and avoids the keyboard. */
export function EditorSheet({
  summary,
  details,
  footer,
  isExpanded,
  onExpandedChange,
  onHeightChange,
}: EditorSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const snapIndex = isExpanded ? 1 : 0;
  // A change of the `index` prop makes the library write a shared value during render.
  const [initialSnapIndex] = useState(snapIndex);
  // The initial heights are those at the default font scale, until the first layout.
  const [summaryHeight, setSummaryHeight] = useState(134);
  const [detailsHeight, setDetailsHeight] = useState(230);
  const [footerHeight, setFooterHeight] = useState(insets.bottom + 96);
  const [areDetailsFocused, setAreDetailsFocused] = useState(false);

  const availableHeight = windowHeight - insets.top - footerHeight;
  const heightBelowMap = availableHeight - MAP_CLEARANCE;
  const maxHeight = hasLargeText ? availableHeight - SEARCH_BAR_CLEARANCE : heightBelowMap;
  const expandedHeight = Math.min(SHEET_HANDLE_HEIGHT + summaryHeight + detailsHeight, maxHeight);
  // The two snap points must differ, also when large text makes the summary fill the sheet.
  const collapsedHeight = Math.min(
    SHEET_HANDLE_HEIGHT + summaryHeight,
    heightBelowMap,
    expandedHeight - 1,
  );
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight],
    [collapsedHeight, expandedHeight],
  );
  const coveredHeight =
    Math.min(isExpanded ? expandedHeight : collapsedHeight, heightBelowMap) + footerHeight;

  useEffect(() => onHeightChange(coveredHeight), [coveredHeight, onHeightChange]);
  useEffect(() => sheetRef.current?.snapToIndex(snapIndex), [snapIndex]);

  useEffect(() => {
    if (!areDetailsFocused) return;
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollTo({ y: summaryHeight }),
    );
    return () => subscription.remove();
  }, [areDetailsFocused, summaryHeight]);

  function handleDetailsFocus(): void {
    setAreDetailsFocused(true);
    onExpandedChange(true);
  }

  function handleSnap(index: number): void {
    if (index === 0) scrollViewRef.current?.scrollTo({ y: 0 });
    onExpandedChange(index === 1);
  }

  return (
    <>
      <View style={styles.container}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          android_keyboardInputMode="adjustResize"
          animateOnMount={false}
          enableDynamicSizing={false}
          activeOffsetY={DRAG_THRESHOLD}
          failOffsetX={DRAG_THRESHOLD}
          index={initialSnapIndex}
          snapPoints={snapPoints}
          topInset={insets.top}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onChange={handleSnap}
        >
          <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
            <View
              className="px-gutter pb-2"
              onLayout={({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height)}
            >
              {summary}
            </View>
            <View
              className="gap-1.5 px-gutter"
              onFocus={handleDetailsFocus}
              onBlur={() => setAreDetailsFocused(false)}
              onLayout={({ nativeEvent }) => setDetailsHeight(nativeEvent.layout.height)}
            >
              {details}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      <View
        className="border-t border-border bg-sheet px-gutter pt-2"
        style={{ paddingBottom: insets.bottom + SIZES.stack }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, pointerEvents: 'box-none' } });
