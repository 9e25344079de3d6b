import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/core/useLocale';

import { AppText, Caption } from './AppText';
import { Card } from './Card';

/** A few labelled numbers, side by side. */
export function CountCard({
  counts,
}: {
  counts: { label: string; count: number }[];
}): ReactElement {
  const locale = useLocale();
  return (
    <Card style={styles.card}>
      {counts.map(({ label, count }) => (
        <View key={label} accessible style={styles.count}>
          <AppText variant="heading">{count.toLocaleString(locale)}</AppText>
          <Caption isCentered>{label}</Caption>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  count: { flexGrow: 1, alignItems: 'center' },
});
