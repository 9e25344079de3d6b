import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseMonth } from '@streamside/domain/dates/month';

import { SPACING } from '@/constants/layout';
import { useBookCoverage } from '@/hooks/activity/useBookCoverage';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { formatDate } from '@/i18n/dateText';

import { BookStrip } from './BookGrid';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { RowCard } from '../ui/RowCard';
import { Touchable } from '../ui/Touchable';

/** Opens the books that the user has meditated on, and the review of `month`. */
export function ReviewLinks({ month }: { month: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const books = useBookCoverage();
  const count = books.filter((book) => book.count > 0).length;

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="subheading">
        {t('review.title')}
      </AppText>
      <RowCard>
        <Touchable onPress={() => navigation.navigate('BookCoverage')} style={styles.books}>
          <ListRow
            leading={<IconTile icon="library" />}
            title={t('review.books.title')}
            subtitle={t('review.books.summary', { count, total: books.length })}
            hasChevron
          />
          <BookStrip books={books} />
        </Touchable>
        <ListRow
          leading={<IconTile icon="calendar" />}
          title={t('review.month.open', { month: formatDate(parseMonth(month), 'monthYear') })}
          subtitle={t('review.month.summary')}
          hasChevron
          onPress={() => navigation.navigate('MonthReview', { month })}
        />
      </RowCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingTop: SPACING.sm },
  books: { paddingBottom: SPACING.lg },
});
