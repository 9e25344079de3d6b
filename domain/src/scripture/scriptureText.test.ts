import { listPassageChapters, parsePassageRef } from './passage';
import { extractPassageText, type ScriptureChapter } from './scriptureText';

function createChapter(chapter: number, texts: string[], name = 'Sample'): ScriptureChapter {
  const verses = texts.map((text, index) => ({ verse: index + 1, text }));
  return { translation: { locale: 'en', name, attribution: '' }, chapter, verses };
}

const ACROSS_CHAPTERS = parsePassageRef('Gen.1.2-Gen.2.1');

it('takes the verses of a range across two chapters', () => {
  const chapters = [createChapter(1, ['a', 'b', 'c']), createChapter(2, ['d', 'e'])];

  const { verses } = extractPassageText(ACROSS_CHAPTERS, chapters);

  expect(verses.map(({ text }) => text)).toEqual(['b', 'c', 'd']);
});

it('takes a combined verse whole for a passage that names one of its numbers', () => {
  const chapter = { ...createChapter(92, []), verses: [{ verse: 1, lastVerse: 3, text: 'a' }] };

  const { verses } = extractPassageText(parsePassageRef('Ps.92.2'), [chapter]);

  expect(verses).toEqual([{ chapter: 92, verse: 1, lastVerse: 3, text: 'a' }]);
});

it.each([
  ['is missing', null],
  ['comes from another translation', createChapter(2, ['d'], 'Other')],
])('has no text when one chapter %s', (_case, secondChapter) => {
  const chapters = [createChapter(1, ['a', 'b']), secondChapter];

  expect(extractPassageText(ACROSS_CHAPTERS, chapters)).toBeNull();
});

it.each(['Gen.1.1-Gen.99999999.1', 'Gen.9.1-Gen.2.1'])(
  'lists no chapter to read for the stored reference %s',
  (passageRef) => {
    expect(listPassageChapters(parsePassageRef(passageRef))).toEqual([]);
  },
);
