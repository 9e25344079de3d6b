import { useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { useKeyboardEvent } from '@/hooks/core/useKeyboardEvent';

interface KeyboardScrollAreaProps {
  children: ReactNode;
  /** Stays above the keyboard. */
  footer: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
}

/** Fills a `Screen` with fields. The caret stays visible above the keyboard and the footer. */
export function KeyboardScrollArea({
  children,
  footer,
  contentStyle,
  scrollRef,
}: KeyboardScrollAreaProps): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const ownRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollViewRef = scrollRef ?? ownRef;

  // Content above the field can collapse as the keyboard opens, after the field was measured.
  useKeyboardEvent('keyboardDidShow', () => scrollViewRef.current?.assureFocusedInputVisible());

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + SPACING.xxxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={{ backgroundColor: colors.background }}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.xl,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xxxl,
  },
});
