import {
  createDirectoryDocument,
  matchesDirectoryQuery,
  parseDirectoryQuery,
} from './groupDirectory';

const KOREAN_GROUP = { name: '화요 청년부 QT', churchName: '서울은혜교회' };
const ENGLISH_GROUP = { name: 'Tuesday QT', churchName: 'Grace Church' };

function isFound(queryText: string, group) {
  const query = parseDirectoryQuery(queryText);
  const { searchTokens } = createDirectoryDocument(group);
  return searchTokens.includes(query.token) && matchesDirectoryQuery(group, query);
}

describe('group search', () => {
  it.each([
    ['은혜 교회', KOREAN_GROUP],
    ['은혜', KOREAN_GROUP],
    ['은 혜', KOREAN_GROUP],
    ['은혜'.normalize('NFD'), KOREAN_GROUP],
    ['은혜교회 청년부', KOREAN_GROUP],
    ['청년부 은혜교회', KOREAN_GROUP],
    ['청년부, 은혜교회', KOREAN_GROUP],
    ['화요 qt', KOREAN_GROUP],
    ['GRACE', ENGLISH_GROUP],
    ['ｇｒａｃｅ', ENGLISH_GROUP],
    ['day q', ENGLISH_GROUP],
  ])('matches %s', (queryText, group) => {
    expect(isFound(queryText, group)).toBe(true);
  });

  it('needs every word to match', () => {
    expect(isFound('은혜교회 목요', KOREAN_GROUP)).toBe(false);
  });

  it('does not match part of a Hangul syllable', () => {
    expect(isFound('큰미', { name: '큰믿음', churchName: '' })).toBe(false);
  });

  it('does not look up a word that most entries hold', () => {
    expect(parseDirectoryQuery('Grace Church').token).toBe('grace');
  });

  it.each(['', 'g', ' 은 ', '(', '.*', '\\', '𠀀'])('has no query for %j', (queryText) => {
    expect(parseDirectoryQuery(queryText)).toBeNull();
  });

  it('keeps the tokens of names that NFKC expands within the size of a document', () => {
    const names = { name: 'ﷺ'.repeat(40), churchName: 'ﷺ'.repeat(40) };
    const { searchTokens } = createDirectoryDocument(names);
    expect(Buffer.byteLength(searchTokens.join(' '))).toBeLessThan(1_000_000);
  });
});
