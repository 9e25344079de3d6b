import fc from 'fast-check';

import { BOOKS } from './books';
import { formatPassageRef, toPassageRef } from './passage';
import { findPassageError } from './passageValidation';
import { parseTypedReference } from './typedReference';
import { LOCALES, type Locale } from '../fields';

function parseToRef(text: string, locale: Locale = 'ko') {
  const reference = parseTypedReference(text, locale);
  return reference.type === 'passage' ? toPassageRef(reference.passage) : reference;
}

it.each([
  ['요 3:16', 'John.3.16'],
  ['요3:16', 'John.3.16'],
  ['요한복음 3장 16절', 'John.3.16'],
  ['jn 3.16', 'John.3.16'],
  ['요한복음 3장 16~18절', 'John.3.16-John.3.18'],
  ['John 3:16–18', 'John.3.16-John.3.18'],
  ['시편 23편', 'Ps.23.1-Ps.23.6'],
  ['시편 23편 1-3절', 'Ps.23.1-Ps.23.3'],
  ['요일 1:9', '1John.1.9'],
  ['요한1서 1:9', '1John.1.9'],
  ['요한일서 1장 9절', '1John.1.9'],
  ['유 3', 'Jude.1.3'],
  ['몬 1:6', 'Phlm.1.6'],
  ['사 1:1', 'Isa.1.1'],
  ['삿 1:1', 'Judg.1.1'],
  ['예레미야애가 3:22', 'Lam.3.22'],
  ['창 1:26-2:3', 'Gen.1.26-Gen.2.3'],
  ['아 6:14', 'Song.6.14'],
  ['요삼 1:15', '3John.1.15'],
  ['삼상 30:31', '1Sam.30.31'],
  ['창세기 1장 26절부터 2장 3절까지', 'Gen.1.26-Gen.2.3'],
  ['요한복음 3장 16절-18절', 'John.3.16-John.3.18'],
  ['창 1-2장', 'Gen.1.1-Gen.2.25'],
  ['시편 제23편', 'Ps.23.1-Ps.23.6'],
  ['유다서 1장', 'Jude.1.1-Jude.1.25'],
  ['유 1절', 'Jude.1.1'],
  ['Jude 1', 'Jude.1.1-Jude.1.25'],
  ['Jude 3-5', 'Jude.1.3-Jude.1.5'],
  ['마태 5:3', 'Matt.5.3'],
  ['아가서 2:10', 'Song.2.10'],
  ['계시록 3:20', 'Rev.3.20'],
  ['요한 1서 1:9', '1John.1.9'],
  ['요한 1:1', 'John.1.1'],
  ['요한복음 3:16'.normalize('NFD'), 'John.3.16'],
  ['Ｊｏｈｎ　３：１６', 'John.3.16'],
  [' (John 3 : 16 - 18). ', 'John.3.16-John.3.18'],
  ['John 3 16', 'John.3.16'],
  ['John chapter 3 verse 16', 'John.3.16'],
  ['1jn1:9', '1John.1.9'],
  ['II Cor. 5:17', '2Cor.5.17'],
  ['Song of Songs 2:10', 'Song.2.10'],
  ['John 3:16-', 'John.3.16'],
  ['John 3:16a', 'John.3.16'],
  ['요 3:16상', 'John.3.16'],
  ['눅 2:1-7하', 'Luke.2.1-Luke.2.7'],
  ['John 3:16 NIV', 'John.3.16'],
  ['요한복음 3:16 (개역개정)', 'John.3.16'],
  ['요한복음 3장 16절 말씀', 'John.3.16'],
  ['본문: 요한복음 3:16', 'John.3.16'],
  ['<요한복음 3:16>', 'John.3.16'],
  ['마태복음(Matthew)5:1 - 5:12', 'Matt.5.1-Matt.5.12'],
  ['롬 8:28, 29절', 'Rom.8.28-Rom.8.29'],
  ['Psalm 119:105, 106', 'Ps.119.105-Ps.119.106'],
  ['Acts 15:36-41 & 16:1-5', 'Acts.15.36-Acts.16.5'],
  ['Mark 1:14ff', 'Mark.1.14-Mark.1.45'],
  ['First John 1:9', '1John.1.9'],
  ['The Gospel of Mark 1:1', 'Mark.1.1'],
])('reads %s as %s', (text, expectedRef) => {
  expect(parseToRef(text)).toBe(expectedRef);
});

it.each([
  ['고후 13:14', { reason: 'verseOutOfRange', verseCount: 13 }],
  ['요 3:37', { reason: 'verseOutOfRange', verseCount: 36 }],
  ['요 3:16-40', { reason: 'verseOutOfRange', verseCount: 36 }],
  ['요 3:0', { reason: 'verseOutOfRange' }],
  ['시 151편', { reason: 'chapterOutOfRange', chapterCount: 150 }],
  ['요 0', { reason: 'chapterOutOfRange' }],
  ['요 3:18-16', { reason: 'reversedRange' }],
  ['롬 8:28,31', { reason: 'multipleRanges' }],
  ['John 3:16; Rom 8:28', { reason: 'multipleRanges' }],
  ['창 1-50', { reason: 'tooManyChapters' }],
  ['요 16절', { reason: 'unreadableNumbers' }],

  ['John 3:1-2-3', { reason: 'unreadableNumbers' }],
  ['John 21:25-Acts 1:2', { reason: 'unreadableNumbers' }],
  ['4 John 1:1', { reason: 'unknownBook' }],
  ['고린도 1:1', { reason: 'unknownBook' }],
  ['Tobit 1:1', { reason: 'unknownBook' }],
  ['3:16', { reason: 'unknownBook' }],
])('rejects %s with its reason', (text, expectedError) => {
  expect(parseToRef(text)).toMatchObject({ type: 'error', error: expectedError });
});

it.each([
  ['롬 8:28,31', 'Rom.8.28-Rom.8.31'],
  ['1 Chron. 17:11–14, 23–27', '1Chr.17.11-1Chr.17.27'],
])('offers the enclosing range of %s without selecting it', (text, expectedRef) => {
  expect(toPassageRef(parseToRef(text).error.enclosingPassage)).toBe(expectedRef);
});

it('validates verse numbers in the numbering of the language', () => {
  expect(parseToRef('2 Cor 13:14', 'en')).toBe('2Cor.13.14');
  expect(parseToRef('Song 6:14', 'en')).toMatchObject({ type: 'error' });
});

it.each(['ㅅ', '사', '삼', '사무', '사뭉', '사무에', '사무엘', '사무엜', '사무엘사', '사무엘상'])(
  'keeps 사무엘상 among the books, and selects none, at the keystroke %s',
  (text) => {
    expect(parseToRef(text)).toEqual({ type: 'books', bookIds: expect.arrayContaining(['1Sam']) });
  },
);

it('does not take 요한1, on the way to 요한1서, for John 1', () => {
  expect(parseToRef('요한1')).toEqual({ type: 'books', bookIds: ['1John'] });
});

it.each(LOCALES)('reads back what the app displays for every book in %s', (locale) => {
  const passageRefs = BOOKS.map(({ id }) => `${id}.1.2-${id}.1.4`);

  const parsedRefs = passageRefs.map((ref) => parseToRef(formatPassageRef(ref, locale), locale));

  expect(parsedRefs).toEqual(passageRefs);
});

it('reads the Korean abbreviation of every book', () => {
  const parsedRefs = BOOKS.map(({ koAbbreviation }) => parseToRef(`${koAbbreviation}1:2`));

  expect(parsedRefs).toEqual(BOOKS.map(({ id }) => `${id}.1.2`));
});

it('returns only valid passages, and never throws, for any text', () => {
  const token = fc.constantFrom(...'요 John 유 1 3 99 0 : - 장 절 ( \\ .* ,'.split(' '), ' ');
  fc.assert(
    fc.property(fc.string({ unit: token }), (text) => {
      const reference = parseTypedReference(text, 'ko');
      expect(reference.type === 'passage' && findPassageError(reference.passage, 'ko')).toBeFalsy();
    }),
    { numRuns: 1000 },
  );
});
