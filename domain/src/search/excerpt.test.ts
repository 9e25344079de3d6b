import fc from 'fast-check';

import { createExcerpt, splitByMatches } from './excerpt';
import { foldText } from './foldText';
import { parseSearchQuery } from './searchQuery';

function findMatches(text: string, input: string) {
  const segments = splitByMatches(text, parseSearchQuery(input));
  return segments.filter(({ isMatch }) => isMatch).map((segment) => segment.text);
}

describe('splitByMatches', () => {
  it.each([
    ['Shepherd of shepherds', 'shepherd', ['Shepherd', 'shepherd']],
    ['Grace and peace', 'peace grace', ['Grace', 'peace']],
    ['Praying', 'pray praying', ['Praying']],
    ['선한 목자'.normalize('NFD'), '목자', ['목자']],
    ['오늘의 기도 제목', '기도제목', ['기도 제목']],
    ['İzmir… ＧＲＡＣＥ', 'grace', ['ＧＲＡＣＥ']],
    ['Rest (again) .* \\', '( .* \\', ['(', '.*', '\\']],
  ])('marks the matches in %s for %s', (text, input, expectedMatches) => {
    expect(findMatches(text, input)).toEqual(expectedMatches);
  });

  it('relies on folding that keeps every offset', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(foldText(text)).toHaveLength(text.normalize('NFC').length);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('createExcerpt', () => {
  it('puts the start of the text on one line', () => {
    expect(createExcerpt('One\n\nTwo', null)).toBe('One Two');
  });

  it('starts a few words before a distant match', () => {
    const text = `${'Earlier words. '.repeat(200)}He is the good shepherd.`;

    expect(createExcerpt(text, parseSearchQuery('shepherd'))).toBe('…He is the good shepherd.');
  });

  it('keeps the first word before a near match', () => {
    const text = 'All things, even the fig.';

    expect(createExcerpt(text, parseSearchQuery('fig'))).toBe(text);
  });

  it('shows the start when the match is in another field', () => {
    expect(createExcerpt('He goes ahead.', parseSearchQuery('shepherd'))).toBe('He goes ahead.');
  });

  it('never splits an emoji', () => {
    const families = '👨‍👩‍👧‍👦'.repeat(40);

    const excerpt = createExcerpt(`${families}목자${families} 끝`, parseSearchQuery('목자'));

    expect(excerpt).toBe(`…목자${families}`);
  });
});
