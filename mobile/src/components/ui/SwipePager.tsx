import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 64;
const SWIPE_VELOCITY = 600;
const SLIDE_DURATION_MS = 200;
// The share of a drag that the page follows when no page lies in that direction.
const OVERSCROLL_FACTOR = 0.2;
// Left to the system's back gesture.
const BACK_GESTURE_WIDTH = 24;

interface SwipePagerProps {
  /** A page slides in from the right when this grows, and from the left when it shrinks. */
  pageIndex: number;
  /** Undefined on the first page. */
  onPrevious?(): void;
  /** Undefined on the last page. */
  onNext?(): void;
  /** The current page only. It may scroll vertically. */
  children: ReactNode;
}

/** Changes page on a horizontal swipe. The screen must also offer buttons for both directions. */
export function SwipePager({
  pageIndex,
  onPrevious,
  onNext,
  children,
}: SwipePagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);
  const previousIndex = useRef(pageIndex);
  const pageStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()) / width,
    transform: [{ translateX: offset.get() }],
  }));

  useLayoutEffect(() => {
    const direction = Math.sign(pageIndex - previousIndex.current);
    previousIndex.current = pageIndex;
    if (direction === 0) return;
    offset.set(
      withSequence(
        withTiming((direction * width) / 3, { duration: 0 }),
        withTiming(0, { duration: SLIDE_DURATION_MS }),
      ),
    );
  }, [offset, pageIndex, width]);

  const swipe = Gesture.Pan()
    .withTestId('swipe-pager')
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const hasPage = (translationX < 0 ? onNext : onPrevious) !== undefined;
      offset.set(hasPage ? translationX : translationX * OVERSCROLL_FACTOR);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const changePage = translationX < 0 ? onNext : onPrevious;
      const isSwipe =
        Math.abs(translationX) > SWIPE_DISTANCE ||
        velocityX * Math.sign(translationX) > SWIPE_VELOCITY;
      offset.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
      if (isCompleted && isSwipe && changePage) scheduleOnRN(changePage);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.pager}>
        <Animated.View style={[styles.page, pageStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  page: { flex: 1 },
});
