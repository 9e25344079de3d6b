import { bcv_parser as BcvParser } from 'bible-passage-reference-parser/esm/bcv_parser.js';
import * as english from 'bible-passage-reference-parser/esm/lang/en.js';

import { BOOK_ALIASES } from './bookAliases';
import { BOOKS } from './books';
import { findBookId } from './bookSearch';

const oracle = new BcvParser(english);

/** Undefined unless the library reads the whole of `name` as a book. */
function findOracleBookId(name: string) {
  const reference = `${name} 1:1`;
  const [match] = oracle.parse(reference).osis_and_indices();
  return match?.indices.join() === `0,${reference.length}` ? match.osis.split('.')[0] : undefined;
}

const PREFIXES = BOOKS.flatMap(({ en }) =>
  [...en].map((_letter, index) => en.slice(0, index + 1).trim()),
);

it('never names another book than the reference library does', () => {
  const names = [...PREFIXES, ...Object.values(BOOK_ALIASES).flat()].filter(
    (name) => findBookId(name) && findOracleBookId(name),
  );

  expect(names.length).toBeGreaterThan(300);
  expect(names.filter((name) => findBookId(name) !== findOracleBookId(name))).toEqual([]);
});

it('knows each prefix of three or more letters that the reference library knows', () => {
  const knownPrefixes = PREFIXES.filter(
    (prefix) => /[a-z]{3}/i.test(prefix) && findOracleBookId(prefix),
  );

  expect(knownPrefixes.filter((prefix) => !findBookId(prefix))).toEqual([]);
});
