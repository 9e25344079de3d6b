import { COLLECTIONS } from '@streamside/domain/collections';
import type { PostContent } from '@streamside/domain/posts/post';
import { createEmptyContent } from '@streamside/domain/posts/postContent';

import {
  getSeedGroupId,
  getSeedUserId,
  getTimestampMinutesAgo,
  MINUTES_PER_DAY,
  type SeedStep,
} from './community';
import { SEED_REQUESTS, type SeedRequest } from './prayerTexts';
import { createSeedPost } from './seedPosts';
import { recountComments } from '../../functions/src/comments/recountComments';
import { projectLatestUpdate } from '../../functions/src/prayers/latestUpdate';

export const seedPrayers: SeedStep = async (firestore, community) => {
  const { locale } = community;
  for (const [key, request] of Object.entries<SeedRequest>(SEED_REQUESTS)) {
    const { author, target, daysAgo, body, update, answerNote } = request;
    const postId = `${community.id}-request-${key}`;
    const authorId = getSeedUserId(community, author);
    const groupId = getSeedGroupId(community, target);
    const content: PostContent = {
      ...createEmptyContent('life', [groupId]),
      category: 'prayer',
      body: body[locale],
    };
    const yesterday = getTimestampMinutesAgo(MINUTES_PER_DAY);
    const postRef = firestore.collection(COLLECTIONS.posts).doc(postId);
    await postRef.set({
      ...createSeedPost(authorId, content, daysAgo * MINUTES_PER_DAY),
      ...(answerNote && { answeredAt: yesterday, answerNote: answerNote[locale] }),
    });
    if (!update) continue;

    const comment = { postId, authorId, parentCommentId: null };
    await postRef
      .collection(COLLECTIONS.comments)
      .doc(`${postId}-update`)
      .set({
        ...comment,
        body: update[locale],
        createdAt: yesterday,
        editedAt: null,
        deletedAt: null,
      });
    const post = await postRef.get();
    await recountComments(post);
    await projectLatestUpdate(post, comment);
  }
};
