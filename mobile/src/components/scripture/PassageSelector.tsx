import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BOOKS, type BookId } from '@streamside/domain/scripture/books';
import { formatPassageRef, toPassageRef } from '@streamside/domain/scripture/passage';
import { getChapterCount, getVerseCount } from '@streamside/domain/scripture/versification';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/core/useLocale';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';

interface PassageSelectorProps {
  isOpen: boolean;
  /** The passage to start from. */
  passageRef: string | null;
  /** Receives a reference that is valid in the current language; `onClose` follows. */
  onSelect(passageRef: string): void;
  onClose(): void;
}

const createRange = (count: number): number[] => Array.from({ length: count }, (_, i) => i + 1);

export function PassageSelector({ isOpen, onSelect, onClose }: PassageSelectorProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [bookId, setBookId] = useState<BookId>();
  const [chapter, setChapter] = useState<number>();
  const [verses, setVerses] = useState<number[]>([]);
  const selectedRef =
    bookId && chapter && verses.length > 0
      ? toPassageRef({
          bookId,
          start: { chapter, verse: Math.min(...verses) },
          end: { chapter, verse: Math.max(...verses) },
        })
      : null;

  return (
    <Sheet isTall isOpen={isOpen} title={t('scripture.choosePassage')} onClose={onClose}>
      <BottomSheetScrollView contentContainerStyle={styles.grid}>
        {!bookId &&
          BOOKS.map((book) => (
            <Chip key={book.id} label={book[locale]} onPress={() => setBookId(book.id)} />
          ))}
        {bookId &&
          !chapter &&
          createRange(getChapterCount(bookId)).map((number) => (
            <Chip key={number} label={String(number)} onPress={() => setChapter(number)} />
          ))}
        {bookId &&
          chapter &&
          createRange(getVerseCount(bookId, chapter, locale)).map((verse) => (
            <Chip
              key={verse}
              label={String(verse)}
              isSelected={verses.includes(verse)}
              onPress={() => setVerses(verses.length === 1 ? [...verses, verse] : [verse])}
            />
          ))}
      </BottomSheetScrollView>
      {selectedRef && (
        <Button
          label={t('scripture.usePassage', { reference: formatPassageRef(selectedRef, locale) })}
          onPress={() => {
            onSelect(selectedRef);
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SCREEN_GUTTER },
});
