import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/tokens';

type SwipeToDeleteProps = {
  children: ReactNode;
  /** `true` from the start of a swipe until the row has closed. Changing it to `false` closes it. */
  isSwiped: boolean;
  onSwipedChange: (isSwiped: boolean) => void;
  onDelete: () => void;
};

/** Reveals a Delete button when `children` is swiped to the left. */
export function SwipeToDelete({
  children,
  isSwiped,
  onSwipedChange,
  onDelete,
}: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    if (!isSwiped) return;
    const swipeable = swipeableRef.current;
    return () => swipeable?.close();
  }, [isSwiped]);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => onSwipedChange(true)}
      onSwipeableClose={() => onSwipedChange(false)}
      renderRightActions={(progress) => (
        <View className="w-24">
          {isSwiped && <DeleteButton progress={progress} onPress={onDelete} />}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

type DeleteButtonProps = { progress: SharedValue<number>; onPress: () => void };

/** Scales with the revealed width, so that it never shows through the translucent card. */
function DeleteButton({ progress, onPress }: DeleteButtonProps): ReactElement {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: Math.min(progress.get(), 1) }],
  }));

  return (
    <Animated.View style={[styles.button, scaleStyle]}>
      <Touchable
        aria-label="Delete"
        onPress={() => onPress()}
        className="ml-stack flex-1 items-center justify-center gap-0.5 rounded-card bg-danger-fill"
      >
        <Icon name="trash" tone="onFill" />
        <Text
          variant="secondary"
          weight="bold"
          tone="onFill"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          Delete
        </Text>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  button: { flex: 1, transformOrigin: 'right' },
});
