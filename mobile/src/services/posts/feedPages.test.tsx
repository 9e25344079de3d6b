import { Timestamp } from 'firebase/firestore/lite';

import type { FeedFilter } from './feedFilter';
import { completeFirstPage, fetchFeedPage } from './feedPages';
import { createPostData } from '../../../../tests/support/fixtures';
import { createMemberProject } from '../../../../tests/support/memberProject';

/** Posts by the other members in turn, in runs of 15 that share a timestamp. */
async function createFeed(
  groupCount: number,
  nanoseconds: number,
  { postCount = 45, authorCount = 3 } = {},
) {
  const project = await createMemberProject({ groupCount, memberCount: authorCount + 1 });
  const { userId, otherUserIds, groupIds } = project;
  const posts = Array.from({ length: postCount }, (_, index) => ({
    id: `post-${100 + index}`,
    ...createPostData(otherUserIds[index % otherUserIds.length], { targetGroupIds: [groupIds[0]] }),
    publishedAt: new Timestamp(1_800_000_000 + Math.floor(index / 15), nanoseconds),
  }));
  await project.writeDocuments(
    Object.fromEntries(posts.map(({ id, ...data }) => [`posts/${id}`, data])),
  );
  const context = { firestore: project.connectFirestore(), userId };

  async function fetchAllPostIds(filter: FeedFilter, followeeIds: string[] = []) {
    const postIds: string[] = [];
    let cursor = null;
    do {
      const page = await fetchFeedPage(context, filter, { groupIds, followeeIds }, cursor);
      postIds.push(...page.posts.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);
    return postIds;
  }

  const getExpectedIds = (authorIds: string[]) =>
    posts
      .filter(({ authorId }) => authorIds.includes(authorId))
      .map(({ id }) => id)
      .reverse();
  return { context, groupIds, otherUserIds, fetchAllPostIds, getExpectedIds };
}

describe('paging posts with equal timestamps', () => {
  it.each([123_000_000, 123_457_000, 999_001_000])(
    'neither skips nor repeats a post of the All feed at %i ns',
    async (nanoseconds) => {
      const { otherUserIds, fetchAllPostIds, getExpectedIds } = await createFeed(1, nanoseconds);

      expect(await fetchAllPostIds({ type: 'all' })).toEqual(getExpectedIds(otherUserIds));
    },
  );

  it.each([1, 20])(
    'neither skips nor repeats a post of the Following feed with %i groups',
    async (groupCount) => {
      const { otherUserIds, fetchAllPostIds, getExpectedIds } = await createFeed(groupCount, 0);
      const silentUserIds = Array.from({ length: 4 }, (_, index) => `silent-${index}`);
      const followeeIds = [...otherUserIds.slice(0, 2), ...silentUserIds];

      expect(await fetchAllPostIds({ type: 'following' }, followeeIds)).toEqual(
        getExpectedIds(followeeIds),
      );
    },
  );

  it.each([
    ['many', 10],
    ['few', 1],
  ])(
    'neither skips nor repeats a post with 30 follows, who wrote %s of the newest posts',
    async (_share, activeCount) => {
      const feed = await createFeed(20, 0, { postCount: 130, authorCount: 20 });
      const silentUserIds = Array.from(
        { length: 30 - activeCount },
        (_, index) => `silent-${index}`,
      );
      const followeeIds = [...feed.otherUserIds.slice(0, activeCount), ...silentUserIds];

      expect(await feed.fetchAllPostIds({ type: 'following' }, followeeIds)).toEqual(
        feed.getExpectedIds(followeeIds),
      );
    },
  );

  it('gives every post of one author, and no other', async () => {
    const { otherUserIds, fetchAllPostIds, getExpectedIds } = await createFeed(20, 0);
    const [authorId] = otherUserIds;

    expect(await fetchAllPostIds({ type: 'author', authorId })).toEqual(getExpectedIds([authorId]));
  });
});

describe('completeFirstPage', () => {
  it.each([0, 5, 12])('equals the fetched page with %i leading posts', async (leadingCount) => {
    const { context, groupIds } = await createFeed(1, 123_457_000);
    const audience = { groupIds, followeeIds: [] };
    const expectedPage = await fetchFeedPage(context, { type: 'all' }, audience, null);

    const page = await completeFirstPage(
      context,
      audience,
      expectedPage.posts.slice(0, leadingCount),
    );

    expect(page).toEqual(expectedPage);
  });
});
