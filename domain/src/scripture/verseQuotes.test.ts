import { toggleQuote } from './verseQuotes';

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
