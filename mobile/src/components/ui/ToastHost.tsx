import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { RADIUS, SCREEN_GUTTER, SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { overlayStore } from '@/stores/overlayStore';

import { AppText } from './AppText';

const TOAST_DURATION_MS = 4000;

/** Under the header, where neither the keyboard nor the floating button covers it. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useStore(overlayStore, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => overlayStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.container, { top: top + SIZE.header + SPACING.xs }]}>
      {toast && (
        <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.toast}>
          <AppText variant="secondary" weight="semibold" color="onInverse" isCentered>
            {toast.message}
          </AppText>
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.inverse,
  },
}));
