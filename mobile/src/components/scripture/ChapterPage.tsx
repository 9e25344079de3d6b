import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getBookName } from '@streamside/domain/scripture/books';
import type { ChapterAddress } from '@streamside/domain/scripture/chapterOrder';
import type { PassageEntry } from '@streamside/domain/scripture/passageEntries';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useLocale } from '@/hooks/core/useLocale';
import { useChapterText } from '@/hooks/scripture/useChapterText';
import type { Reader } from '@/hooks/scripture/useReader';
import { formatChapterReference } from '@/i18n/referenceText';

import { TextSkeleton } from './TextSkeleton';
import { VerseList } from './VerseList';
import { AppText, Caption } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { InlineError, PendingState } from '../ui/LoadStates';
import { Notice } from '../ui/Notice';

const SKELETON_LINE_COUNT = 12;

interface ChapterPageProps {
  reader: Reader;
  entries: PassageEntry[];
}

function ChapterTitle({ bookId, chapter }: ChapterAddress): ReactElement {
  const locale = useLocale();
  return (
    <View
      accessible
      role="heading"
      aria-label={formatChapterReference({ bookId, chapter })}
      style={styles.title}
    >
      <Caption isCentered style={styles.bookName}>
        {getBookName(bookId, locale)}
      </Caption>
      <AppText variant="display">{chapter}</AppText>
    </View>
  );
}

/** The reader's chapter, or why it has no text. */
export function ChapterPage({ reader, entries }: ChapterPageProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { text, isPartial, error, retry } = useChapterText(reader);
  const title = <ChapterTitle {...reader.position} />;

  function renderMissingText(): ReactElement {
    if (text !== undefined) {
      return (
        <EmptyState
          icon="book-outline"
          title={t('reader.missingTitle')}
          message={t('reader.missingMessage')}
        />
      );
    }
    if (!error)
      return (
        <View style={styles.skeleton}>
          <TextSkeleton lineCount={SKELETON_LINE_COUNT} />
        </View>
      );
    if (isOnline) return <PendingState error={error} onRetry={retry} />;
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('reader.offlineTitle')}
        message={t('reader.offlineMessage')}
      />
    );
  }

  if (!text?.verses.length) {
    return (
      <ScrollView>
        {title}
        {renderMissingText()}
      </ScrollView>
    );
  }

  const { name, locale: textLocale } = text.translation;
  const header = (
    <>
      {title}
      {textLocale !== reader.locale && (
        <Notice
          icon="language-outline"
          message={t(`reader.translations.fallback.${reader.locale}`, { name })}
          style={styles.notice}
        />
      )}
      {isPartial && (
        <Notice
          icon="cloud-offline-outline"
          message={t('reader.partialChapter')}
          style={styles.notice}
        />
      )}
      {isPartial && <InlineError error={error} onRetry={retry} />}
    </>
  );
  return (
    <VerseList
      key={String(isPartial)}
      reader={reader}
      text={text}
      entries={entries}
      header={header}
    />
  );
}

const styles = StyleSheet.create({
  title: {
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SCREEN_GUTTER,
  },
  bookName: { textTransform: 'uppercase', letterSpacing: 0.8 },
  skeleton: { paddingHorizontal: SPACING.xxl, paddingVertical: SPACING.sm },
  notice: { marginHorizontal: SCREEN_GUTTER, marginBottom: SPACING.sm },
});
