import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Touchable } from '../ui/Touchable';

interface EntryRowProps {
  tile: ReactNode;
  children: ReactNode;
  trailing?: ReactNode;
  onPress(): void;
}

/** The frame of a post or a note in a list. The list supplies the gutter and the dividers. */
export function EntryRow({ tile, children, trailing, onPress }: EntryRowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {tile}
      <View style={styles.texts}>{children}</View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
});
