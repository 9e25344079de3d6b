import { createQueryToken, createSearchTokens } from './groupDirectory';

const KOREAN_GROUP = { name: '청년부', churchName: '서울은혜교회' };
const ENGLISH_GROUP = { name: 'Tuesday QT', churchName: 'Grace Church' };

describe('group search', () => {
  it.each([
    ['은혜 교회', KOREAN_GROUP],
    ['은혜', KOREAN_GROUP],
    ['은혜'.normalize('NFD'), KOREAN_GROUP],
    ['은혜교회 청년부', KOREAN_GROUP],
    ['GRACE', ENGLISH_GROUP],
    ['ｇｒａｃｅ', ENGLISH_GROUP],
    ['day q', ENGLISH_GROUP],
  ])('matches %s', (queryText, group) => {
    expect(createSearchTokens(group)).toContain(createQueryToken(queryText));
  });

  it('does not match part of a Hangul syllable', () => {
    const tokens = createSearchTokens({ name: '큰믿음', churchName: '' });
    expect(tokens).not.toContain(createQueryToken('큰미'));
  });

  it.each(['', 'g', ' 은 ', '(', '.*', '\\', '𠀀'])('has no token for %j', (queryText) => {
    expect(createQueryToken(queryText)).toBeNull();
  });

  it('keeps the tokens of names that NFKC expands within the size of a document', () => {
    const tokens = createSearchTokens({ name: 'ﷺ'.repeat(40), churchName: 'ﷺ'.repeat(40) });
    expect(Buffer.byteLength(tokens.join(' '))).toBeLessThan(1_000_000);
  });
});
