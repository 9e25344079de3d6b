import { Children, Fragment, type ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its children. */
export function RowCard({ children, ...viewProps }: Omit<ViewProps, 'style'>): ReactElement {
  return (
    <Card {...viewProps} style={styles.card}>
      {(Children.toArray(children) as ReactElement[]).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
