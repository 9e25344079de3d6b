import { foldText } from './foldText';
import { LOCALES } from '../fields';
import type { Passage } from '../scripture/passage';
import { parseTypedReference } from '../scripture/typedReference';

/** A RegExp only for a term whose spacing is ignored; `includes` is faster for the rest. */
export type SearchTerm = string | RegExp;

export interface SearchQuery {
  /** A text matches when it has every term. */
  terms: SearchTerm[];
  /** Set when the whole query is a passage reference; `terms` then holds it as one phrase. */
  passage: Passage | null;
}

// Korean compounds are spaced either way (기도제목, 기도 제목). A shorter term would match across
// unrelated words too often (이사 in 이 사람).
const HANGUL_COMPOUND_PATTERN = /^[가-힣]{4,}$/;

// The keyboard shows 목ㅈ on the way to 목자.
const UNFINISHED_SYLLABLE_PATTERN = /([가-힣]\s*)[ㄱ-ㅎ]$/;

function createTerm(word: string): SearchTerm {
  return HANGUL_COMPOUND_PATTERN.test(word) ? new RegExp([...word].join(' ?')) : word;
}

/** An entry may follow either translation's verse numbering. */
function findPassage(text: string): Passage | null {
  const references = LOCALES.map((locale) => parseTypedReference(text, locale));
  return references.find((reference) => reference.type === 'passage')?.passage ?? null;
}

/** Returns null for a blank `input`. */
export function parseSearchQuery(input: string): SearchQuery | null {
  const text = foldText(input).replace(UNFINISHED_SYLLABLE_PATTERN, '$1').trim();
  if (text === '') return null;
  const words = text.split(/\s+/);
  const passage = /\d/.test(text) ? findPassage(text) : null;
  return { terms: passage ? [words.join(' ')] : words.map(createTerm), passage };
}

export function hasTerm(foldedText: string, term: SearchTerm): boolean {
  return typeof term === 'string' ? foldedText.includes(term) : term.test(foldedText);
}

/** Matches each occurrence of any term in folded text, the longest term first. */
export function createTermPattern({ terms }: SearchQuery): RegExp {
  const sources = terms.map((term) =>
    typeof term === 'string' ? term.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&') : term.source,
  );
  return new RegExp(sources.sort((first, second) => second.length - first.length).join('|'), 'g');
}
