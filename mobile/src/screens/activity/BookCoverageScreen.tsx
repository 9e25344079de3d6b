import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { OLD_TESTAMENT_BOOK_COUNT } from '@streamside/domain/scripture/books';

import { BookGrid } from '@/components/activity/BookGrid';
import { IncompleteNotice } from '@/components/activity/IncompleteNotice';
import { AppText } from '@/components/ui/AppText';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useBookCoverage } from '@/hooks/activity/useBookCoverage';

export function BookCoverageScreen(): ReactElement {
  const { t } = useTranslation();
  const books = useBookCoverage();
  const count = books.filter((book) => book.count > 0).length;

  return (
    <Screen>
      <StackHeader title={t('review.books.title')} />
      <OfflineBanner />
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="title">
          {t('review.books.summary', { count, total: books.length })}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('review.books.hint')}
        </AppText>
        <IncompleteNotice />
        <SectionTitle title={t('scripture.oldTestament')} />
        <BookGrid books={books.slice(0, OLD_TESTAMENT_BOOK_COUNT)} />
        <SectionTitle title={t('scripture.newTestament')} />
        <BookGrid books={books.slice(OLD_TESTAMENT_BOOK_COUNT)} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xxxl },
});
