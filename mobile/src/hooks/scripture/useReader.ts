import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Locale } from '@streamside/domain/fields';
import {
  findAdjacentChapter,
  getChapterIndex,
  type ChapterAddress,
} from '@streamside/domain/scripture/chapterOrder';
import {
  createChapterPassage,
  parsePassageRef,
  toPassageRef,
  type Passage,
} from '@streamside/domain/scripture/passage';
import type { VerseSelection } from '@streamside/domain/scripture/verseSelection';

import { getChapterQuery } from '@/services/scripture/chapterQuery';
import type { ReaderParams } from '@/types/routes';

import { useSession } from '../core/appContexts';
import { useLocale } from '../core/useLocale';

/** `verse` is the one that the chapter opens at. */
interface ReaderPosition extends ChapterAddress {
  verse: number;
}

interface ReaderState {
  position: ReaderPosition;
  /** The passage that the reader was opened on, which it marks in the margin. */
  passage: Passage | null;
  locale: Locale;
  /** Grows with each move, so that the page mounts again at `position`. */
  pageKey: number;
}

export interface Reader extends ReaderState {
  /** A store, so that a tap renders only the verses whose state it changes. */
  selection: StoreApi<VerseSelection | null>;
  previousChapter: ChapterAddress | undefined;
  nextChapter: ChapterAddress | undefined;
  openChapter(address: ChapterAddress): void;
  openPassage(passage: Passage): void;
  selectLocale(locale: Locale): void;
}

const FIRST_POSITION: ReaderPosition = { bookId: 'Gen', chapter: 1, verse: 1 };

/** Null for a malformed reference, and for a chapter that does not exist. */
export function parseReadablePassage(passageRef: string | undefined): Passage | null {
  const passage = parsePassageRef(passageRef ?? '');
  return passage && getChapterIndex(getStartPosition(passage)) >= 0 ? passage : null;
}

function getStartPosition({ bookId, start }: Passage): ReaderPosition {
  return { bookId, chapter: start.chapter, verse: start.verse };
}

export function useReader({ passageRef, passageLocale }: ReaderParams): Reader {
  const session = useSession();
  const { lastPosition, chosenLocale } = session.scripture;
  const appLocale = useLocale();

  function findLastPosition(): ReaderPosition | null {
    const lastVerse = parseReadablePassage(lastPosition.getRecord('value'));
    return lastVerse && getStartPosition(lastVerse);
  }

  const [selection] = useState(() => createStore<VerseSelection | null>(() => null));
  const [state, setState] = useState((): ReaderState => {
    const passage = parseReadablePassage(passageRef);
    const position = passage ? getStartPosition(passage) : (findLastPosition() ?? FIRST_POSITION);
    const locale = passageLocale ?? chosenLocale.getRecord('value') ?? appLocale;
    return { position, passage, locale, pageKey: 0 };
  });

  function moveReader(changes: Partial<ReaderState>): void {
    selection.setState(null, true);
    setState((previous) => ({ ...previous, ...changes, pageKey: previous.pageKey + 1 }));
  }

  const previousChapter = findAdjacentChapter(state.position, -1);
  const nextChapter = findAdjacentChapter(state.position, 1);
  // Loaded ahead, so that a turn never waits.
  useQueries({
    queries: [nextChapter, previousChapter]
      .filter((address) => address !== undefined)
      .map(({ bookId, chapter }) => ({
        ...getChapterQuery(session, state.locale, bookId, chapter),
        notifyOnChangeProps: [],
      })),
  });

  return {
    ...state,
    selection,
    previousChapter,
    nextChapter,
    openChapter: (address) => moveReader({ position: { ...address, verse: 1 } }),
    openPassage(passage) {
      const position = getStartPosition(passage);
      const wholeChapter = createChapterPassage(position.bookId, position.chapter, appLocale);
      const isWholeChapter = toPassageRef(passage) === toPassageRef(wholeChapter);
      moveReader({ position, passage: isWholeChapter ? null : passage });
    },
    selectLocale(locale) {
      void chosenLocale.putRecords({ value: locale });
      const last = findLastPosition();
      const isSameChapter = last && getChapterIndex(last) === getChapterIndex(state.position);
      moveReader({ locale, position: isSameChapter ? last : state.position });
    },
  };
}
