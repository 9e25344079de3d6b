import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, Platform, View, type Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useAppLockState } from '@/hooks/accounts/useAppLock';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useScreenBlur } from '@/hooks/core/useScreenBlur';
import { useSheetStack } from '@/hooks/core/useSheetStack';

import { AppText } from './AppText';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';

const TALL_SNAP_POINTS = ['92%'];

interface SheetProps {
  isOpen: boolean;
  /** Called on a drag down, a tap outside, Android's back, or when its screen loses focus. */
  onClose(): void;
  title?: string;
  children: ReactNode;
  /**
   * A tall sheet has a fixed height, no gutter, and children that do their own scrolling (with
   * BottomSheetScrollView). Any other sheet fits its children and scrolls them.
   */
  isTall?: boolean;
}

/** Its children render at the app's root, so they get no context from the screen. */
export function Sheet({
  isOpen,
  onClose,
  title,
  children,
  isTall = false,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const contentRef = useRef<View>(null);
  const titleRef = useRef<Text>(null);
  const closeSheet = useEffectEvent(onClose);
  const isPresentedRef = useRef(false);
  const { isCovered } = useSheetStack(isOpen);
  const isLocked = useAppLockState((state) => state.isLocked);

  // Not in a cleanup: that would run before the content has rendered as closed, and a dismissing
  // sheet renders nothing new.
  useEffect(() => {
    // Dismissing a sheet that is not presented would keep it from opening.
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    if (isOpen) {
      Keyboard.dismiss();
      sheetRef.current?.present();
    } else {
      sheetRef.current?.dismiss();
    }
  }, [isOpen]);

  useEffect(() => {
    // A sheet that opens behind the lock screen must not take its back button.
    if (!isOpen || isLocked) return;
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => backSubscription.remove();
  }, [isLocked, isOpen]);

  // A link or a notification can open another screen, which the sheet would cover.
  useScreenBlur(() => {
    if (isOpen) onClose();
  });

  const handleChange = useCallback((snapIndex: number) => {
    if (snapIndex !== 0) return;
    // The library ignores a dismissal that comes before the sheet's first layout.
    if (!isPresentedRef.current) return sheetRef.current?.dismiss();
    // VoiceOver focuses a container's first element; TalkBack needs the element itself.
    const target = Platform.select<View | Text | null>({
      ios: contentRef.current,
      android: titleRef.current,
    });
    if (target) AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
  }, []);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  // While it slides away, the content takes no taps and is hidden from screen readers.
  const content = (
    <View
      ref={contentRef}
      aria-modal={isOpen}
      aria-hidden={!isOpen || isCovered}
      onAccessibilityEscape={onClose}
      style={[
        isTall ? styles.tallContent : styles.content,
        { paddingBottom: bottom + SPACING.md },
        !isOpen && styles.inert,
      ]}
    >
      {title && (
        <AppText
          ref={titleRef}
          role="heading"
          variant="heading"
          style={[styles.title, isTall && styles.content]}
        >
          {title}
        </AppText>
      )}
      {children}
    </View>
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={title ?? null}
      stackBehavior="push"
      topInset={top}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onChange={handleChange}
      onDismiss={handleDismiss}
    >
      {isTall ? content : <BottomSheetScrollView>{content}</BottomSheetScrollView>}
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: colorScheme === 'dark' ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: { width: 36, height: 5, backgroundColor: colors.border },
  content: { paddingHorizontal: SCREEN_GUTTER },
  tallContent: { flex: 1 },
  title: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  inert: { pointerEvents: 'none' },
}));
