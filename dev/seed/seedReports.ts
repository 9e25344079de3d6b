import { COLLECTIONS } from '@streamside/domain/collections';
import type { Locale } from '@streamside/domain/fields';

import {
  getSeedGroupId,
  getSeedPostId,
  getSeedUserId,
  getTimestampMinutesAgo,
  type SeedStep,
} from './community';
import { writeGroupReports } from '../../functions/src/moderation/groupReports';

export const REPORTED_COMMENT_BODY: Record<Locale, string> = {
  en: 'Amen! By the way, I’m selling vitamin sets at half price this week. Message me for the link.',
  ko: '아멘! 그런데 제가 이번 주에 영양제를 반값에 팔고 있어요. 관심 있으시면 메시지 주세요.',
};

/** Two open reports in the small group: a prayer request, and a comment that advertises. */
export const seedReports: SeedStep = async (firestore, community) => {
  const groupIds = [getSeedGroupId(community, 'tuesday')];
  const posts = firestore.collection(COLLECTIONS.posts);

  const prayerRef = posts.doc(getSeedPostId(community, 1));
  const prayerAuthorId = getSeedUserId(community, 'daniel');
  await writeGroupReports(
    firestore,
    { target: { type: 'post', userId: prayerAuthorId, postId: prayerRef.id }, reason: 'privacy' },
    { groupIds, path: prayerRef.path },
  );

  const postId = getSeedPostId(community, 3);
  const userId = getSeedUserId(community, 'sujin');
  const commentRef = posts.doc(postId).collection(COLLECTIONS.comments).doc(`${postId}-reported`);
  await commentRef.set({
    postId,
    authorId: userId,
    parentCommentId: null,
    body: REPORTED_COMMENT_BODY[community.locale],
    createdAt: getTimestampMinutesAgo(40),
    editedAt: null,
    deletedAt: null,
  });
  await writeGroupReports(
    firestore,
    { target: { type: 'comment', userId, postId, commentId: commentRef.id }, reason: 'spam' },
    { groupIds, path: commentRef.path },
  );
};
