import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from './Card';
import { DividedRows } from './Divider';

/** A card with a divider between its children. */
export function RowCard({ children, ...viewProps }: Omit<ViewProps, 'style'>): ReactElement {
  return (
    <Card {...viewProps} style={styles.card}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
