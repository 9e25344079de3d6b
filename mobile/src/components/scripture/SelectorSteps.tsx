import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import {
  BOOKS,
  getBookTitle,
  OLD_TESTAMENT_BOOK_COUNT,
  type BookId,
} from '@streamside/domain/scripture/books';
import {
  comparePositions,
  includesPosition,
  type Passage,
  type VersePosition,
} from '@streamside/domain/scripture/passage';
import { getChapterCount, getVerseCount } from '@streamside/domain/scripture/versification';

import { SCREEN_GUTTER } from '@/constants/layout';
import { useLocale } from '@/hooks/core/useLocale';
import { useScaledWidth } from '@/hooks/core/useTextScale';
import type { PassageSelection } from '@/hooks/scripture/usePassageSelection';

import { SelectorGrid, type GridCell } from './SelectorGrid';

// At the default text size, these fit "Thessalonians" and "176".
const BOOK_CELL_WIDTH = 106;
const NUMBER_CELL_WIDTH = 42;
const MAX_COLUMN_COUNT = 6;

interface StepProps {
  selection: PassageSelection;
}

function useColumnCount(cellWidth: number): number {
  const { width } = useWindowDimensions();
  const scaledCellWidth = useScaledWidth(cellWidth);
  const fittingCount = Math.floor((width - 2 * SCREEN_GUTTER) / scaledCellWidth);
  return Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT);
}

function listNumbers(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}

function BookStep({ selection }: StepProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { bookId, matchingBookIds } = selection;
  const createCells = (books: (typeof BOOKS)[number][], caption: string): GridCell[] =>
    books
      .filter(({ id }) => matchingBookIds?.includes(id) ?? true)
      .map((book, index) => ({
        label: getBookTitle(book.id, locale),
        state: book.id === bookId ? 'selected' : 'idle',
        caption: index === 0 ? caption : undefined,
        onPress: () => selection.selectBook(book.id),
      }));
  return (
    <SelectorGrid
      cells={[
        ...createCells(BOOKS.slice(0, OLD_TESTAMENT_BOOK_COUNT), t('scripture.oldTestament')),
        ...createCells(BOOKS.slice(OLD_TESTAMENT_BOOK_COUNT), t('scripture.newTestament')),
      ]}
      columnCount={useColumnCount(BOOK_CELL_WIDTH)}
      labelVariant="secondary"
    />
  );
}

function ChapterStep({ selection, bookId }: StepProps & { bookId: BookId }): ReactElement {
  const cells = listNumbers(getChapterCount(bookId)).map((chapter): GridCell => ({
    label: String(chapter),
    state: chapter === selection.passage?.start.chapter ? 'selected' : 'idle',
    onPress: () => selection.selectChapter(bookId, chapter),
  }));
  return <SelectorGrid cells={cells} columnCount={useColumnCount(NUMBER_CELL_WIDTH)} />;
}

function getVerseState(passage: Passage, position: VersePosition): GridCell['state'] {
  const isEnd = [passage.start, passage.end].some((end) => comparePositions(end, position) === 0);
  if (isEnd) return 'selected';
  return includesPosition(passage, position) ? 'inRange' : 'idle';
}

function VerseStep({ selection, passage }: StepProps & { passage: Passage }): ReactElement {
  const { t } = useTranslation();
  const { bookId } = passage;
  const { chapter } = passage.start;
  const cells = listNumbers(getVerseCount(bookId, chapter, useLocale())).map((verse): GridCell => ({
    label: String(verse),
    state: getVerseState(passage, { chapter, verse }),
    caption: verse === 1 ? t('scripture.versesHint') : undefined,
    onPress: () => selection.selectVerse(bookId, chapter, verse),
  }));
  return <SelectorGrid cells={cells} columnCount={useColumnCount(NUMBER_CELL_WIDTH)} />;
}

/** The grid of the selection's current step. */
export function SelectorSteps({ selection }: StepProps): ReactElement {
  const { step, bookId, passage } = selection;
  if (step === 'verses' && passage) return <VerseStep selection={selection} passage={passage} />;
  if (step === 'chapter' && bookId) return <ChapterStep selection={selection} bookId={bookId} />;
  return <BookStep selection={selection} />;
}
