import { use, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { RADIUS, SCREEN_GUTTER, SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { ListStateContext } from '@/hooks/core/listState';
import { useIsCompactLayout } from '@/hooks/core/useTextScale';

import { AppText } from './AppText';
import type { ButtonProps } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * Drops its label once the screen's list is scrolled, and in the compact layout. Under an empty list
 * it keeps the label and takes a row of its own, so that it covers no action of the empty state.
 */
export function FloatingButton({
  label,
  onPress,
}: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  const styles = useStyles();
  const listState = use(ListStateContext);
  const isEmpty = useStore(listState, (state) => state.isEmpty);
  const isScrolled = useStore(listState, (state) => state.isScrolled);
  const isCompact = useIsCompactLayout();
  const hasLabel = isEmpty || !(isScrolled || isCompact);
  return (
    <>
      {/* An empty state overflows in the compact layout, and this marks where it is cut off. */}
      {isEmpty && isCompact && <View style={styles.rowEdge} />}
      <Touchable
        aria-label={label}
        onPress={() => onPress()}
        style={[styles.button, hasLabel && styles.labeled, !isEmpty && styles.floating]}
      >
        <Icon name="create-outline" size={22} color="onInverse" />
        {hasLabel && (
          <AppText variant="label" color="onInverse">
            {label}
          </AppText>
        )}
      </Touchable>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignSelf: 'flex-end',
    minWidth: SIZE.button,
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginRight: SCREEN_GUTTER,
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inverse,
    boxShadow: `0 6px 16px -4px ${colors.backdrop}`,
  },
  rowEdge: { height: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
  labeled: { paddingHorizontal: SPACING.xl },
  floating: { position: 'absolute', right: 0, bottom: 0 },
}));
