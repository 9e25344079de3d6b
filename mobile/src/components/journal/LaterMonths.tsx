import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseMonth } from '@streamside/domain/dates/month';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { formatDate } from '@/i18n/dateText';

import { Button } from '../ui/Button';

interface LaterMonthsProps {
  nextMonth: string;
  /** Null stands for the latest month. */
  onSelect(month: string | null): void;
}

/** The header of a list that starts at an earlier month. It links to the next and the latest month. */
export function LaterMonths({ nextMonth, onSelect }: LaterMonthsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        label={formatDate(parseMonth(nextMonth), 'monthYear')}
        icon="arrow-up"
        variant="outline"
        size="small"
        onPress={() => onSelect(nextMonth)}
      />
      <Button
        label={t('entry.backToLatest')}
        variant="text"
        size="small"
        onPress={() => onSelect(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.md,
  },
});
