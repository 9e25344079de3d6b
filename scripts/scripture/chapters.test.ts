import { groupIntoChapters, listMissingVerses } from './chapters';
import { parseVerseFile } from './verseFile';

const TRANSLATION = { locale: 'ko', name: '예시역', attribution: '' } as const;

function readChapters(fileText: string) {
  return groupIntoChapters(parseVerseFile(Buffer.from(fileText)).verses, TRANSLATION);
}

it.each([
  ['no text', '시117:2'],
  ['a Korean placeholder', '시117:2 (없음)'],
  ['an English placeholder', '시117:2 [Omitted]'],
])('lists a verse with %s as omitted', (_form, line) => {
  expect(listMissingVerses(readChapters(`시117:1 첫 줄\n${line}`))).toEqual(['Ps 117:2']);
});

it.each([
  ['a placeholder that names the previous verse', '시117:1 한 줄\n시117:2 (1절에 포함되어 있음)'],
  ['a placeholder that names the next verse', '시117:1 (2절에 포함되어 있음)\n시117:2 한 줄'],
  ['a range', '시117:1-2 한 줄'],
  ['a repetition', '시117:1 한 줄\n시117:2 한 줄'],
])('stores %s as one verse with both numbers', (_form, fileText) => {
  const chapters = readChapters(fileText);

  expect(chapters[0].verses).toEqual([{ verse: 1, lastVerse: 2, text: '한 줄' }]);
  expect(listMissingVerses(chapters)).toEqual([]);
});

it('lists consecutive absent verses as a range', () => {
  expect(listMissingVerses(readChapters('시1:3 한 줄'))).toEqual(['Ps 1:1-2', 'Ps 1:4-6']);
});

it('keeps a refrain that returns after another verse', () => {
  const [{ verses }] = readChapters('시1:1 후렴\n시1:2 다른 줄\n시1:3 후렴');

  expect(verses.map(({ text }) => text)).toEqual(['후렴', '다른 줄', '후렴']);
});

it.each([
  ['<A heading> A line', 'A heading', 'A line'],
  ['{A title} A line', 'A title', 'A line'],
  ['<제목> {표제} 한 줄', '제목\n표제', '한 줄'],
  ['앞 줄 <제목> 뒷 줄', '제목', '앞 줄 뒷 줄'],
  ['¶ A line', undefined, 'A line'],
])('separates the marks of "%s" from its text', (rawText, heading, text) => {
  expect(readChapters(`시3:1 ${rawText}`)[0].verses).toEqual([{ verse: 1, heading, text }]);
});
