import { randomUUID } from 'node:crypto';

import { createEmptyContent } from '@streamside/domain/posts/postContent';

import { readDocuments } from '../../../../tests/support/database';
import { createPrayerGroup } from '../../../../tests/support/prayerFixtures';
import { startHeadlessApp } from '../../../../tests/support/testDevice';
import { waitUntil } from '../../../../tests/support/waitUntil';

describe('markAsPrayed', () => {
  it('adds the reaction to an unsent request once the request is posted', async () => {
    const { hannah, groupId } = await createPrayerGroup();
    const device = await startHeadlessApp({ user: hannah });
    const { posts, prayers } = device.getSession();
    const postId = randomUUID();
    device.goOffline();
    posts.publishPost(
      { id: postId, revision: 0 },
      { ...createEmptyContent('life', [groupId]), category: 'prayer', body: 'A new school' },
    );

    prayers.markAsPrayed(posts.ownPosts.getState().postsById[postId]);
    device.goOnline();

    await waitUntil(async () =>
      expect(await readDocuments(`posts/${postId}/reactions`)).toMatchObject([
        { userId: hannah.userId, type: 'praying' },
      ]),
    );
  });
});
