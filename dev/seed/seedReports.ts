import { COLLECTIONS } from '@streamside/domain/collections';
import type { Locale } from '@streamside/domain/fields';

import {
  getSeedGroupId,
  getSeedPostId,
  getSeedUserId,
  getTimestampMinutesAgo,
  type SeedStep,
} from './community';
import {
  createSubmission,
  storeSubmission,
} from '../../functions/src/moderation/reportSubmissions';

export const REPORTED_COMMENT_BODY: Record<Locale, string> = {
  en: 'Amen! By the way, I’m selling vitamin sets at half price this week. Message me for the link.',
  ko: '아멘! 그런데 제가 이번 주에 영양제를 반값에 팔고 있어요. 관심 있으시면 메시지 주세요.',
};

/** Two open reports in the small group: a prayer request, and a comment that advertises. */
export const seedReports: SeedStep = async (firestore, community) => {
  const reporterId = getSeedUserId(community, 'minjun');
  const groupIds = [getSeedGroupId(community, 'tuesday')];
  const posts = firestore.collection(COLLECTIONS.posts);

  const prayerRef = posts.doc(getSeedPostId(community, 1));
  const prayerAuthorId = getSeedUserId(community, 'daniel');
  const prayerTarget = { type: 'post', userId: prayerAuthorId, postId: prayerRef.id } as const;
  const prayerTexts = [(await prayerRef.get()).get('body')];
  await storeSubmission(
    firestore,
    createSubmission(
      reporterId,
      { target: prayerTarget, reason: 'privacy', details: '' },
      { groupIds, path: prayerRef.path, texts: prayerTexts, photoKeys: [] },
    ),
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
  const commentTarget = { type: 'comment', userId, postId, commentId: commentRef.id } as const;
  const commentTexts = [REPORTED_COMMENT_BODY[community.locale]];
  await storeSubmission(
    firestore,
    createSubmission(
      reporterId,
      { target: commentTarget, reason: 'spam', details: '' },
      { groupIds, path: commentRef.path, texts: commentTexts, photoKeys: [] },
    ),
  );
};
