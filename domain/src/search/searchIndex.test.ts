import { createIndexer, searchIndex } from './searchIndex';
import { parseSearchQuery } from './searchQuery';

interface Entry {
  text: string;
  passageRef: string | null;
}

const DECOMPOSED_SHEPHERD = '\u1106\u1169\u11A8\u110C\u1161';

function isFound(input: string, entry: Partial<Entry>) {
  const index = createIndexer(({ text }: Entry) => [text])([
    { text: '', passageRef: null, ...entry },
  ]);
  return searchIndex(index, parseSearchQuery(input)).length === 1;
}

describe('searching by word', () => {
  it.each([
    ['shepherd', 'The Good Shepherd'],
    ['GRACE', 'Grace Church'],
    ['ｇｒａｃｅ', 'Grace Church'],
    ['church grace', 'Grace Church'],
    ['은혜', '서울은혜교회'],
    ['은혜 교회', '서울은혜교회'],
    ['기도제목', '오늘의 기도 제목'],
    ['목자', `선한 ${DECOMPOSED_SHEPHERD}`],
    [DECOMPOSED_SHEPHERD, '선한 목자'],
    ['목ㅈ', '선한 목자'],
    ['ㅠㅠ', '힘들었다 ㅠㅠ'],
    ["god's", 'God’s word'],
    ['(', 'Rest (again)'],
    ['.*', 'a .* b'],
    ['\\', 'a \\ b'],
    ['🙏', 'Amen 🙏'],
    ['cafe', 'At the café'],
    ['CAFÉ', 'At the cafe'],
    ['감사,', '감사합니다'],
    ['은혜,감사!', '감사와 은혜'],
    ['"still small voice"', 'A still small voice'],
    ['“still small voice” elijah', 'Elijah heard a still\nsmall voice'],
    ['"still sm', 'A still small voice'],
    ['voice "', 'A still small voice'],
  ])('finds %s in %s', (input, text) => {
    expect(isFound(input, { text })).toBe(true);
  });

  it.each([
    ['미', '믿음'],
    ['미', '믿음'.normalize('NFD')],
    ['이사', '이 사람'],
    ['heart', 'the art of rest'],
    ['grace mercy', 'Grace Church'],
    ['"still small voice"', 'A small voice, still'],
    ['(', 'Rest'],
    ['.*', 'Rest'],
    ['\\', 'Rest'],
  ])('does not find %s in %s', (input, text) => {
    expect(isFound(input, { text })).toBe(false);
  });

  it('treats a blank input as no query', () => {
    expect(parseSearchQuery(' \n\u3000')).toBeNull();
  });
});

describe('searching by passage', () => {
  const entry = { passageRef: 'John.10.11-John.10.18' };

  it.each([
    'john',
    '요한복음',
    'John 10',
    '요 10장',
    'jn 10.14',
    '요한복음 10:1-11',
    'John 10:11–18',
  ])('finds John 10:11–18 by %s', (input) => {
    expect(isFound(input, entry)).toBe(true);
  });

  it.each(['John 1', 'John 11', 'John 10:19', '요 10:1-10', 'Luke 10:11', '1 John 1'])(
    'does not find John 10:11–18 by %s',
    (input) => {
      expect(isFound(input, entry)).toBe(false);
    },
  );

  it('does not take 1 John 3 for John 3', () => {
    expect(isFound('John 3', { passageRef: '1John.3.1' })).toBe(false);
  });

  it('finds a reference that the text mentions', () => {
    expect(isFound('Psalm 23', { ...entry, text: 'Compare Psalm 23.' })).toBe(true);
  });

  it.each([
    ['롬', 'Rom.8.28'],
    ['고전', '1Cor.13.4'],
    ['Psalms', 'Ps.23.1'],
    ['1 John', '1John.3.1'],
  ])('finds an entry on the book %s', (input, passageRef) => {
    expect(isFound(input, { passageRef })).toBe(true);
    expect(isFound(input, entry)).toBe(false);
  });

  it.each(['롬 8:28 무화과', '무화과 롬 8:28', '로마서 8장 28절 무화과'])(
    'needs both the passage and the word for %s',
    (input) => {
      const passageRef = 'Rom.8.26-Rom.8.30';

      expect(isFound(input, { passageRef, text: '무화과나무' })).toBe(true);
      expect(isFound(input, { passageRef, text: '포도나무' })).toBe(false);
      expect(isFound(input, { ...entry, text: '무화과나무' })).toBe(false);
    },
  );

  it('combines a book with a word', () => {
    expect(isFound('요한복음 목자', { ...entry, text: '선한 목자' })).toBe(true);
  });
});

it('folds an unchanged item only once', () => {
  const getTexts = jest.fn(({ text }: Entry) => [text]);
  const indexEntries = createIndexer(getTexts);
  const entry = { text: 'Rest', passageRef: null };

  indexEntries([entry]);
  indexEntries([entry, { text: 'Peace', passageRef: null }]);

  expect(getTexts).toHaveBeenCalledTimes(2);
});
