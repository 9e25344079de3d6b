import { getVerseKey, indexHighlights, listHighlightRuns } from './highlight';

function createHighlight(verse: number, createdAt: number, color = 'yellow') {
  return {
    id: `${verse}-${createdAt}`,
    bookId: 'John',
    chapter: 15,
    verse,
    passageLocale: 'en',
    color,
    createdAt,
  };
}

const listRuns = (highlights) =>
  listHighlightRuns(indexHighlights(highlights)).map(({ passageRef, color }) => [
    passageRef,
    color,
  ]);

it('lists verses that were highlighted together as one run, newest first', () => {
  const highlights = [createHighlight(5, 1), createHighlight(6, 2), createHighlight(4, 1)];

  expect(listRuns(highlights)).toEqual([
    ['John.15.6', 'yellow'],
    ['John.15.4-John.15.5', 'yellow'],
  ]);
});

it('shows the newer color where two devices highlighted one verse', () => {
  expect(listRuns([createHighlight(4, 2, 'red'), createHighlight(4, 1)])).toEqual([
    ['John.15.4', 'red'],
  ]);
});

it.each([
  [11, true],
  [13, false],
])('shares 2 Corinthians 13:%i between the translations: %s', (verse, isShared) => {
  const [englishKey, koreanKey] = ['en', 'ko'].map((passageLocale) =>
    getVerseKey({ bookId: '2Cor', chapter: 13, verse, passageLocale }),
  );

  expect(englishKey === koreanKey).toBe(isShared);
});
