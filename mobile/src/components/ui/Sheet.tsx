import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { AppText } from './AppText';

const TALL_SNAP_POINTS = ['92%'];

interface SheetProps {
  isOpen: boolean;
  /** Called when the user drags the sheet down, taps outside it or presses Android's back. */
  onClose(): void;
  title?: string;
  children: ReactNode;
  /**
   * A tall sheet has a fixed height, no gutter, and children that do their own scrolling (with
   * BottomSheetScrollView). Any other sheet fits its children and scrolls them.
   */
  isTall?: boolean;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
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
  const closeSheet = useEffectEvent(onClose);
  const isPresentedRef = useRef(false);

  useEffect(() => {
    if (!isOpen) return;
    const sheet = sheetRef.current;
    Keyboard.dismiss();
    sheet?.present();
    isPresentedRef.current = true;
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => {
      backSubscription.remove();
      // Dismissing a sheet that the user has already dismissed would keep it from opening again.
      if (isPresentedRef.current) sheet?.dismiss();
      isPresentedRef.current = false;
    };
  }, [isOpen]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  // While it slides away, the content takes no taps and is hidden from screen readers.
  const content = (
    <View
      aria-modal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[
        isTall ? styles.tallContent : styles.content,
        { paddingBottom: bottom + SPACING.md },
        !isOpen && styles.inert,
      ]}
    >
      {title && (
        <AppText role="heading" variant="heading" style={[styles.title, isTall && styles.content]}>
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
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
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
