import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Locale } from '@streamside/domain/fields';
import { getBookTitle, type BookId } from '@streamside/domain/scripture/books';
import { formatPassageRef, toPassageRef } from '@streamside/domain/scripture/passage';
import { formatCredit, type Translation } from '@streamside/domain/scripture/scriptureText';
import type { IndexedVerse } from '@streamside/domain/scripture/verseSearch';
import type { SearchQuery } from '@streamside/domain/search/searchQuery';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { getSerifFont } from '@/constants/typography';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useLocale } from '@/hooks/core/useLocale';
import { useVerseSearch } from '@/hooks/scripture/useVerseSearch';

import { HighlightedText } from '../journal/HighlightedText';
import { AppText, Caption } from '../ui/AppText';
import { Chip, ChipRow } from '../ui/Chip';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { List } from '../ui/List';
import { PendingState } from '../ui/LoadStates';
import { Skeleton } from '../ui/Skeleton';
import { Touchable } from '../ui/Touchable';

interface ResultRowProps {
  result: IndexedVerse;
  query: SearchQuery;
  passageLocale: Locale;
}

function ResultRow({
  result: { bookId, verse },
  query,
  passageLocale,
}: ResultRowProps): ReactElement {
  const navigation = useAppNavigation();
  const passageRef = toPassageRef({
    bookId,
    start: verse,
    end: { chapter: verse.chapter, verse: verse.lastVerse },
  });
  return (
    <Touchable
      onPress={() => navigation.push('PassageReader', { passageRef, passageLocale })}
      style={styles.row}
    >
      <AppText variant="secondary" weight="semibold" color="accent">
        {formatPassageRef(passageRef, useLocale())}
      </AppText>
      <AppText style={{ fontFamily: getSerifFont(verse.text) }}>
        <HighlightedText text={verse.text} query={query} />
      </AppText>
    </Touchable>
  );
}

/** The verses of a downloaded translation that match `input`, with their count in each book. */
export function VerseResults({
  translation,
  input,
}: {
  translation: Translation;
  input: string;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const search = useVerseSearch(translation.locale, input);
  const { query, results, selectedBookId, selectBook } = search;

  if (!query) {
    return (
      <EmptyState
        icon="search"
        title={t('reader.search.promptTitle')}
        message={t('reader.search.promptMessage', translation)}
      />
    );
  }
  if (!results) {
    return search.error ? (
      <PendingState error={search.error} onRetry={search.retry} />
    ) : (
      <Skeleton shape="row" />
    );
  }
  if (results.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('reader.search.noResults')}
        message={t('reader.search.noResultsMessage', translation)}
      />
    );
  }

  const renderChip = (bookId: BookId | null, count: number): ReactElement => (
    <Chip
      key={bookId}
      role="radio"
      label={t('reader.search.bookCount', {
        book: bookId ? getBookTitle(bookId, locale) : t('reader.search.allBooks'),
        count,
      })}
      isSelected={bookId === selectedBookId}
      onPress={() => selectBook(bookId)}
    />
  );

  return (
    <>
      <View>
        <ChipRow>
          {renderChip(null, search.totalCount)}
          {[...search.countsByBook].map(([bookId, count]) => renderChip(bookId, count))}
        </ChipRow>
      </View>
      <List
        // The key returns to the top when the results change.
        key={`${selectedBookId}:${search.totalCount}`}
        data={results}
        keyExtractor={({ bookId, verse }) => `${bookId}.${verse.chapter}.${verse.verse}`}
        renderItem={({ item }) => (
          <ResultRow result={item} query={query} passageLocale={translation.locale} />
        )}
        ItemSeparatorComponent={Divider}
        ListFooterComponent={
          <Caption isCentered style={styles.credit}>
            {formatCredit(translation)}
          </Caption>
        }
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_GUTTER },
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
  credit: { paddingVertical: SPACING.xxl },
});
