import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../ui/Icon';

const ACTIVATION_DISTANCE = 16;
const REPLY_DISTANCE = 56;

interface SwipeToReplyProps {
  messageId: string;
  isEnabled: boolean;
  onReply(): void;
  children: ReactNode;
}

/** The swipe runs to the left, since one to the right is the system's back gesture. */
export function SwipeToReply({
  messageId,
  isEnabled,
  onReply,
  children,
}: SwipeToReplyProps): ReactElement {
  const distance = useSharedValue(0);
  const gesture = Gesture.Pan()
    .withTestId(`reply-${messageId}`)
    .enabled(isEnabled)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE / 2, ACTIVATION_DISTANCE / 2])
    .onUpdate(({ translationX }) =>
      distance.set(Math.min(Math.max(-translationX, 0), REPLY_DISTANCE)),
    )
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && -translationX >= REPLY_DISTANCE) scheduleOnRN(onReply);
    })
    .onFinalize(() => distance.set(withTiming(0)));
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));
  const iconStyle = useAnimatedStyle(() => ({ opacity: distance.get() / REPLY_DISTANCE }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View aria-hidden style={[styles.icon, iconStyle]}>
          <Icon name="arrow-undo" size={20} color="accent" />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
});
