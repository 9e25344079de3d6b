import { useState } from 'react';
import { Keyboard } from 'react-native';

import { isBlank, type Locale } from '@streamside/domain/fields';
import type { BookId } from '@streamside/domain/scripture/books';
import {
  createChapterPassage,
  parsePassageRef,
  type Passage,
} from '@streamside/domain/scripture/passage';
import { findPassageError } from '@streamside/domain/scripture/passageValidation';
import {
  parseTypedReference,
  type TypedReferenceError,
} from '@streamside/domain/scripture/typedReference';
import { getChapterCount } from '@streamside/domain/scripture/versification';

import { useLocale } from '../core/useLocale';

export type SelectorStep = 'book' | 'chapter' | 'verses';

interface SelectionState {
  step: SelectorStep;
  bookId?: BookId;
  /** Always valid in the current language. */
  passage?: Passage;
  /** The verse tapped first, while the other end of the range is still to be tapped. */
  anchorVerse?: number;
  typedText?: string;
  /** The books that `typedText` could name. */
  matchingBookIds?: BookId[];
  error?: TypedReferenceError;
}

export interface PassageSelection extends SelectionState {
  /** Set when `typedText` names exactly one book, and no chapter. */
  typedBookId: BookId | undefined;
  changeTypedText(text: string): void;
  selectStep(step: SelectorStep): void;
  selectBook(bookId: BookId): void;
  selectChapter(bookId: BookId, chapter: number): void;
  selectVerse(bookId: BookId, chapter: number, verse: number): void;
}

function createPassageState(passage: Passage): SelectionState {
  return { step: 'verses', bookId: passage.bookId, passage };
}

function createInitialState(passageRef: string | null, locale: Locale): SelectionState {
  const passage = parsePassageRef(passageRef ?? '');
  if (!passage) return { step: 'book' };
  // A passage chosen in the other language may have verse numbers that this one lacks.
  if (findPassageError(passage, locale)) return { step: 'chapter', bookId: passage.bookId };
  return createPassageState(passage);
}

function createTypedState(text: string, state: SelectionState, locale: Locale): SelectionState {
  const reference = parseTypedReference(text, locale);
  switch (reference.type) {
    case 'passage':
      return createPassageState(reference.passage);
    case 'books':
      return { step: 'book', matchingBookIds: reference.bookIds };
    case 'error':
      return { ...state, error: reference.error };
  }
}

export function usePassageSelection(initialPassageRef: string | null): PassageSelection {
  const locale = useLocale();
  const [state, setState] = useState(() => createInitialState(initialPassageRef, locale));

  /** A tap replaces whatever was typed. */
  function applyTap(nextState: SelectionState): void {
    Keyboard.dismiss();
    setState(nextState);
  }

  function selectChapter(bookId: BookId, chapter: number): void {
    applyTap(createPassageState(createChapterPassage(bookId, chapter, locale)));
  }

  const { matchingBookIds = [], error } = state;

  return {
    ...state,
    typedBookId: matchingBookIds.length === 1 && !error ? matchingBookIds[0] : undefined,
    selectChapter,
    selectStep: (step) => applyTap({ step, bookId: state.bookId, passage: state.passage }),

    changeTypedText(typedText) {
      const nextState = isBlank(typedText)
        ? createInitialState(initialPassageRef, locale)
        : createTypedState(typedText, state, locale);
      setState({ ...nextState, typedText });
    },

    selectBook(bookId) {
      if (getChapterCount(bookId) === 1) selectChapter(bookId, 1);
      else applyTap({ step: 'chapter', bookId });
    },

    selectVerse(bookId, chapter, verse) {
      const otherVerse = state.anchorVerse ?? verse;
      const start = { chapter, verse: Math.min(verse, otherVerse) };
      const end = { chapter, verse: Math.max(verse, otherVerse) };
      applyTap({
        ...createPassageState({ bookId, start, end }),
        anchorVerse: state.anchorVerse === undefined ? verse : undefined,
      });
    },
  };
}
