import { foldText } from './foldText';
import { LOCALES } from '../fields';
import { BOOKS, getBookTitle } from '../scripture/books';
import type { Passage } from '../scripture/passage';
import { parseTypedReference } from '../scripture/typedReference';

export interface SearchTerm {
  /** A RegExp only where spacing may differ; `includes` is faster for the rest. */
  pattern: string | RegExp;
  /** Set when the term names a passage or a book. An entry on that passage then matches too. */
  passage: Passage | null;
}

export interface SearchQuery {
  /** A text matches when it has every term. */
  terms: SearchTerm[];
}

// Korean compounds are spaced either way (기도제목, 기도 제목). A shorter term would match across
// unrelated words too often (이사 in 이 사람).
const HANGUL_COMPOUND_PATTERN = /^[가-힣]{4,}$/;
// The keyboard shows 목ㅈ on the way to 목자.
const UNFINISHED_SYLLABLE_PATTERN = /([가-힣]\s*)[ㄱ-ㅎ]$/;
/** The closing quote is optional, since the search runs while the phrase is being typed. */
const PHRASE_PATTERN = /"\s*([^"\s][^"]*)"?/g;
const OUTER_PUNCTUATION_PATTERN = /^\p{P}+|\p{P}+$/gu;
/** As in `Song of Solomon 2:1 - 2:7`. */
const MAX_REFERENCE_WORD_COUNT = 6;

function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

function trimPunctuation(text: string): string {
  return text.replace(OUTER_PUNCTUATION_PATTERN, '');
}

function createPhraseTerm(phrase: string): SearchTerm {
  return { pattern: new RegExp(splitWords(phrase).map(escapeRegExp).join('\\s+')), passage: null };
}

/** Punctuation around a word is dropped. A `word` of punctuation alone is searched as typed. */
function createWordTerms(word: string): SearchTerm[] {
  const parts = word.split(',').map(trimPunctuation).filter(Boolean);
  return (parts.length > 0 ? parts : [word]).map((part) => ({
    pattern: HANGUL_COMPOUND_PATTERN.test(part) ? new RegExp([...part].join(' ?')) : part,
    passage: null,
  }));
}

/** Takes only whole names and Korean abbreviations: `is` and `am` are words, not books. */
function findBookPassage(name: string): Passage | null {
  const book = BOOKS.find(({ id, en, ko, koAbbreviation }) =>
    [en, getBookTitle(id, 'en'), ko, koAbbreviation].some((known) => known.toLowerCase() === name),
  );
  if (!book) return null;
  return { bookId: book.id, start: { chapter: 1, verse: 1 }, end: { chapter: Infinity, verse: 1 } };
}

/** An entry may follow either translation's verse numbering. */
function findPassage(text: string): Passage | null {
  const references = LOCALES.map((locale) => parseTypedReference(text, locale));
  return references.find((reference) => reference.type === 'passage')?.passage ?? null;
}

/** The longest run at the start of `words` that names a passage or a book. */
function findReference(words: string[]): { term: SearchTerm; wordCount: number } | null {
  for (
    let wordCount = Math.min(words.length, MAX_REFERENCE_WORD_COUNT);
    wordCount > 0;
    wordCount--
  ) {
    const pattern = trimPunctuation(words.slice(0, wordCount).join(' '));
    const endsWithNumber = /\d\S*$/.test(pattern);
    const passage = findBookPassage(pattern) ?? (endsWithNumber ? findPassage(pattern) : null);
    if (passage) return { term: { pattern, passage }, wordCount };
  }
  return null;
}

function parseWords(words: string[]): SearchTerm[] {
  const [firstWord, ...otherWords] = words;
  if (firstWord === undefined) return [];
  const reference = findReference(words);
  return reference
    ? [reference.term, ...parseWords(words.slice(reference.wordCount))]
    : [...createWordTerms(firstWord), ...parseWords(otherWords)];
}

/** Reads words, "quoted phrases" and references, in any order. Returns null for a blank `input`. */
export function parseSearchQuery(input: string): SearchQuery | null {
  const text = foldText(input).replace(UNFINISHED_SYLLABLE_PATTERN, '$1');
  const phraseTerms = [...text.matchAll(PHRASE_PATTERN)].map(([, phrase = '']) =>
    createPhraseTerm(phrase),
  );
  const terms = [
    ...phraseTerms,
    ...parseWords(splitWords(text.replace(PHRASE_PATTERN, ' ').replaceAll('"', ' '))),
  ];
  return terms.length > 0 ? { terms } : null;
}

export function hasTerm(foldedText: string, { pattern }: SearchTerm): boolean {
  return typeof pattern === 'string' ? foldedText.includes(pattern) : pattern.test(foldedText);
}

/** Matches each occurrence of any term in folded text, the longest term first. */
export function createTermPattern({ terms }: SearchQuery): RegExp {
  const sources = terms.map(({ pattern }) =>
    typeof pattern === 'string' ? escapeRegExp(pattern) : pattern.source,
  );
  return new RegExp(sources.sort((first, second) => second.length - first.length).join('|'), 'g');
}
