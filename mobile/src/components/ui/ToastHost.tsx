import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import {
  FLOATING_BUTTON_CLEARANCE,
  RADIUS,
  SCREEN_GUTTER,
  SIZE,
  SPACING,
} from '@/constants/layout';
import { useAppLockState } from '@/hooks/accounts/useAppLock';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useIsCompactLayout } from '@/hooks/core/useTextScale';
import { overlayStore } from '@/stores/overlayStore';

import { AppText } from './AppText';
import { Button } from './Button';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

// The tab bar, which is about as high as a header, and the floating button.
const BOTTOM_CLEARANCE = SIZE.header + FLOATING_BUTTON_CLEARANCE;

const hideToast = (): void => overlayStore.setState({ toast: null });

/**
 * Under the header, where neither the keyboard nor the floating button covers it. One with an action
 * stays longer and takes touches, so it sits above the floating button, clear of the first controls.
 */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const toast = useStore(overlayStore, (state) => state.toast);
  const isLocked = useAppLockState((state) => state.isLocked);

  useEffect(() => {
    // Behind the lock screen, a toast is neither announced nor timed out.
    if (!toast || isLocked) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isLocked, toast]);

  function handleAction(): void {
    hideToast();
    toast?.action?.onPress();
  }

  if (!toast) return null;
  const position = toast.action
    ? { bottom: bottom + BOTTOM_CLEARANCE }
    : { top: top + SIZE.header + SPACING.xs };
  return (
    <Animated.View
      entering={FadeIn}
      exiting={FadeOut}
      style={[styles.container, position, !toast.action && styles.inert]}
    >
      <View style={[styles.toast, toast.action && styles.actionToast]}>
        <AppText
          variant="secondary"
          weight="semibold"
          color="onInverse"
          isCentered={!toast.action}
          style={[styles.message, toast.action && !isCompact && styles.inlineMessage]}
        >
          {toast.message}
        </AppText>
        {toast.action && (
          <Button
            label={toast.action.label}
            icon={toast.action.icon}
            variant="outline"
            size="small"
            onPress={handleAction}
          />
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    alignItems: 'center',
  },
  message: { flexGrow: 1, flexShrink: 1 },
  // It wraps beside the action, which would otherwise move under it.
  inlineMessage: { flexBasis: 0 },
  actionToast: { alignSelf: 'stretch', justifyContent: 'flex-end', paddingRight: SPACING.md },
  inert: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.inverse,
  },
}));
