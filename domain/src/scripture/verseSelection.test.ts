import { createSelection, formatSelection, toggleVerse } from './verseSelection';

const VERSES = [1, 2, 3, 5].map((verse) => ({ chapter: 1, verse, lastVerse: verse, text: 'Text' }));
const pickVerses = (numbers: number[]) => VERSES.filter(({ verse }) => numbers.includes(verse));

it.each([
  ['selects a verse', [], 2, [2]],
  ['extends the run over an omitted verse', [2], 5, [2, 3, 5]],
  ['extends the run backwards', [3], 1, [1, 2, 3]],
  ['shortens the run at its start', [1, 2, 3], 1, [2, 3]],
  ['shortens the run at its end', [1, 2, 3], 3, [1, 2]],
  ['keeps only a verse inside the run', [1, 2, 3], 2, [2]],
  ['clears a single verse', [2], 2, []],
])('%s', (_behavior, selected, tapped, expected) => {
  expect(toggleVerse(VERSES, pickVerses(selected), pickVerses([tapped])[0])).toEqual(
    pickVerses(expected),
  );
});

it('cites a combined verse by both numbers', () => {
  const translation = { locale: 'ko', name: '예시역', attribution: '' } as const;
  const verses = [{ chapter: 6, verse: 18, lastVerse: 19, text: '한 줄' }];

  expect(formatSelection(createSelection('Deut', { translation, verses }))).toBe(
    '한 줄\n\n신명기 6:18–19 (예시역)',
  );
});
