import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { Fragment, useRef, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { RADIUS, SCREEN_GUTTER, SIZE, SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { AppText, Caption } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

export interface GridCell {
  label: string;
  /** `inRange` is between the two selected ends of a range. */
  state: 'idle' | 'inRange' | 'selected';
  /** A line of text above this cell, which then starts a row. */
  caption?: string;
  onPress(): void;
}

interface SelectorGridProps {
  cells: GridCell[];
  columnCount: number;
  labelVariant?: 'label' | 'secondary';
}

const CELL_INSET = 3;
const LABEL_COLORS: Record<GridCell['state'], ColorName> = {
  idle: 'text',
  inRange: 'accent',
  selected: 'onAccent',
};

/** A scrolling grid that opens at its first selected cell. */
export function SelectorGrid({
  cells,
  columnCount,
  labelVariant = 'label',
}: SelectorGridProps): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const [initialLabel] = useState(() => cells.find(({ state }) => state === 'selected')?.label);
  const widthStyle = { width: `${Math.floor(10_000 / columnCount) / 100}%` as const };

  function scrollToCell({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: Math.max(0, layout.y - 3 * layout.height), animated: false });
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.grid}
    >
      {cells.map(({ label, state, caption, onPress }) => (
        <Fragment key={label}>
          {caption && <Caption style={styles.caption}>{caption}</Caption>}
          <Touchable
            aria-selected={state !== 'idle'}
            onLayout={label === initialLabel ? scrollToCell : undefined}
            onPress={onPress}
            style={[styles.cell, widthStyle]}
          >
            <View style={[styles.tile, styles[state]]}>
              <AppText
                variant={labelVariant}
                weight="semibold"
                color={LABEL_COLORS[state]}
                isCentered
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        </Fragment>
      ))}
    </BottomSheetScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SCREEN_GUTTER - CELL_INSET,
    paddingVertical: SPACING.sm,
  },
  caption: { width: '100%', paddingHorizontal: CELL_INSET, paddingVertical: SPACING.sm },
  cell: { padding: CELL_INSET },
  tile: {
    flexGrow: 1,
    minHeight: SIZE.tile,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  idle: { backgroundColor: colors.surface },
  inRange: { backgroundColor: colors.accentSurface },
  selected: { backgroundColor: colors.accent },
}));
