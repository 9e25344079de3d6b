import { formatQuote, splitQuotes, toggleQuote } from './verseQuotes';

it.each([
  ['fills an empty rhema', '', 'Be still.'],
  ['adds a line under what was written', 'My words', 'My words\nBe still.'],
  ['uses a line that was already started', 'My words\n', 'My words\nBe still.'],
  ['removes an unchanged quote', 'My words\nBe still.\nMore', 'My words\nMore'],
  [
    'leaves the same words inside a sentence',
    'He said: Be still.',
    'He said: Be still.\nBe still.',
  ],
])('%s', (_behavior, rhema, expectedRhema) => {
  expect(toggleQuote(rhema, 'Be still.')).toBe(expectedRhema);
});

const quoteVerse = (verse: number) =>
  formatQuote({ text: 'Give thanks.', chapter: 107, verse, lastVerse: verse });

it('keeps two verses that have the same words', () => {
  expect(toggleQuote(quoteVerse(8), quoteVerse(15))).toBe(
    'Give thanks. (107:8)\nGive thanks. (107:15)',
  );
});

it('separates a quote and its number from the author’s words', () => {
  expect(splitQuotes(`${quoteVerse(8)}\n\nMy words\nand more`)).toEqual([
    { text: 'Give thanks.', verseLabel: '107:8' },
    { text: 'My words\nand more', verseLabel: null },
  ]);
});
