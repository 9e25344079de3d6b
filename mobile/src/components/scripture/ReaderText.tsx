import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { includesPosition, type Passage } from '@streamside/domain/scripture/passage';
import { formatCredit } from '@streamside/domain/scripture/scriptureText';

import { SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/core/useLocale';
import { usePassageText } from '@/hooks/scripture/usePassageText';
import { formatChapter } from '@/i18n/referenceText';

import { TextSkeleton } from './TextSkeleton';
import { VerseText } from './VerseText';
import { AppText, Caption } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { PendingState } from '../ui/LoadStates';

interface ReaderTextProps {
  /** The verses to show: `passage`, or the chapters around it. */
  visibleRef: string;
  /** Verses outside it are muted. */
  passage: Passage;
}

/** A paragraph for each verse, for reading at length. */
export function ReaderText({ visibleRef, passage }: ReaderTextProps): ReactElement {
  const { t } = useTranslation();
  const { text, error, retry } = usePassageText(visibleRef, useLocale());
  if (text === undefined) {
    return <PendingState error={error} onRetry={retry} skeleton={<TextSkeleton />} />;
  }
  if (text === null) {
    return (
      <EmptyState
        icon="book-outline"
        title={t('scripture.textMissingTitle')}
        message={t('scripture.textMissing')}
      />
    );
  }

  const hasSeveralChapters = passage.start.chapter !== passage.end.chapter;
  return (
    <View style={styles.verses}>
      {text.verses.map((verse, index) => (
        <View key={`${verse.chapter}:${verse.verse}`}>
          {hasSeveralChapters && verse.chapter !== text.verses[index - 1]?.chapter && (
            <AppText role="heading" variant="subheading" style={styles.chapter}>
              {formatChapter(passage.bookId, verse.chapter)}
            </AppText>
          )}
          <VerseText
            verses={[verse]}
            color={includesPosition(passage, verse) ? 'text' : 'textSecondary'}
          />
        </View>
      ))}
      <Caption>{formatCredit(text.translation)}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  verses: { gap: SPACING.md },
  chapter: { paddingVertical: SPACING.sm },
});
