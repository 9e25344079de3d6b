import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';

export function SettingsSection(props: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="secondary" weight="semibold" color="textSecondary">
        {props.title}
      </AppText>
      {props.children}
    </View>
  );
}

/** A card with a divider between its children. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  card: { paddingVertical: 0 },
});
