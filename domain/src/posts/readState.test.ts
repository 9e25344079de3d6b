import { postSchema } from './post';
import { createEmptyContent } from './postContent';
import {
  EMPTY_READ_STATE,
  getReadKey,
  isNewPost,
  MAX_READ_STATE_KEYS,
  mergeReadStates,
} from './readState';

const NOW = Date.UTC(2027, 0, 12);
const DAY_MS = 86_400_000;
const READER = {
  userId: 'hannah',
  readKeys: [],
  joinTimes: new Map([
    ['tuesday', NOW - 30 * DAY_MS],
    ['dawn', NOW - 1000],
  ]),
};

function createPost(fields = {}) {
  return postSchema.parse({
    ...createEmptyContent('life', ['tuesday']),
    id: 'post',
    authorId: 'grace',
    status: 'published',
    createdAt: NOW,
    publishedAt: NOW - DAY_MS,
    updatedAt: NOW,
    localDate: '2027-01-11',
    revision: 1,
    writeId: '',
    deviceId: '',
    ...fields,
  });
}

const createKeys = (count: number) =>
  Array.from({ length: count }, (_, index) => getReadKey({ id: 'a', publishedAt: NOW - index }));

describe('isNewPost', () => {
  it.each([
    ['an unread post', {}, true],
    ['an own post', { authorId: 'hannah' }, false],
    ['a post of 7 days ago', { publishedAt: NOW - 7 * DAY_MS }, false],
    ['a post from before joining', { targetGroupIds: ['dawn'] }, false],
    ['a post in an old and a new group', { targetGroupIds: ['dawn', 'tuesday'] }, true],
    ['a post in a former group', { targetGroupIds: ['former'] }, false],
    ['a post that the reader reacted to', { reactionUserIds: { amen: ['hannah'] } }, false],
  ])('for %s', (_name, fields, expectedResult) => {
    expect(isNewPost(createPost(fields), READER, NOW)).toBe(expectedResult);
  });

  it('is false for a read post', () => {
    const post = createPost();
    expect(isNewPost(post, { ...READER, readKeys: [getReadKey(post)] }, NOW)).toBe(false);
  });

  it('stays false for a read post whose key was dropped', () => {
    const post = createPost();
    const { readKeys } = mergeReadStates(
      { ...EMPTY_READ_STATE, readKeys: [getReadKey(post)] },
      { ...EMPTY_READ_STATE, readKeys: createKeys(MAX_READ_STATE_KEYS) },
    );
    expect(readKeys).not.toContain(getReadKey(post));
    expect(isNewPost(post, { ...READER, readKeys }, NOW)).toBe(false);
  });
});

describe('mergeReadStates', () => {
  it('keeps the keys of both states once', () => {
    const first = { readKeys: ['2_b'], prayedKeys: ['2027-01-12_a'] };
    const second = { readKeys: ['1_a', '2_b'], prayedKeys: ['2027-01-12_b'] };
    expect(mergeReadStates(first, second)).toEqual({
      readKeys: ['1_a', '2_b'],
      prayedKeys: ['2027-01-12_a', '2027-01-12_b'],
    });
  });

  it('keeps at most MAX_READ_STATE_KEYS keys', () => {
    const state = { ...EMPTY_READ_STATE, readKeys: createKeys(MAX_READ_STATE_KEYS * 2) };
    expect(mergeReadStates(state, EMPTY_READ_STATE).readKeys).toHaveLength(MAX_READ_STATE_KEYS);
  });
});
