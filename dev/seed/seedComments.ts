import { COLLECTIONS } from '@streamside/domain/collections';
import type { ReactionType } from '@streamside/domain/comments/reaction';
import type { Locale } from '@streamside/domain/fields';

import {
  getSeedPostId,
  getSeedUserId,
  getTimestampMinutesAgo,
  MINUTES_PER_DAY,
  type SeedStep,
} from './community';
import type { MemberKey } from './members';
import { getReactionRef, projectReaction } from '../../functions/src/comments/projectReaction';
import { recountComments } from '../../functions/src/comments/recountComments';

interface SeedComment extends Record<Locale, string> {
  author: MemberKey;
  minutesAgo: number;
  /** The index of the comment that it answers. */
  parentIndex?: number;
}

interface SeedComments {
  postIndex: number;
  reactionMinutesAgo: number;
  reactions: [ReactionType, MemberKey[]][];
  comments: SeedComment[];
}

export const SEED_COMMENTS: SeedComments[] = [
  {
    postIndex: 0,
    reactionMinutesAgo: 6,
    reactions: [
      ['amen', ['hannah', 'daniel', 'sujin', 'minjun']],
      ['heart', ['daniel', 'sujin']],
    ],
    comments: [
      {
        author: 'daniel',
        minutesAgo: 8,
        en: 'I needed this. I’ll try it with you.',
        ko: '꼭 필요한 말씀이었어요. 저도 같이 해 볼게요.',
      },
      {
        author: 'grace',
        minutesAgo: 5,
        parentIndex: 0,
        en: 'Let’s check in on Tuesday!',
        ko: '화요일에 만나서 나눠요!',
      },
      {
        author: 'sujin',
        minutesAgo: 2,
        en: 'Amen. Thank you for sharing.',
        ko: '아멘. 나눠 주셔서 고마워요.',
      },
    ],
  },
  {
    postIndex: 1,
    reactionMinutesAgo: 45,
    reactions: [['praying', ['hannah', 'grace', 'sujin']]],
    comments: [
      {
        author: 'hannah',
        minutesAgo: 50,
        en: 'I’ve set an alarm for Thursday at nine. We’re with you.',
        ko: '목요일 9시에 알람을 맞춰 뒀어요. 함께 기도할게요.',
      },
      {
        author: 'daniel',
        minutesAgo: 35,
        parentIndex: 0,
        en: 'That means a lot. I’ll tell my mom.',
        ko: '큰 힘이 돼요. 어머니께도 전할게요.',
      },
    ],
  },
  {
    postIndex: 2,
    reactionMinutesAgo: 60,
    reactions: [['heart', ['grace', 'minjun']]],
    comments: [],
  },
  {
    postIndex: 5,
    reactionMinutesAgo: 180,
    reactions: [['amen', ['grace', 'daniel', 'sujin']]],
    comments: [
      {
        author: 'minjun',
        minutesAgo: MINUTES_PER_DAY - 90,
        en: 'This stayed with me all the way to work.',
        ko: '출근길 내내 이 묵상이 마음에 남았어요.',
      },
    ],
  },
];

export const seedComments: SeedStep = async (firestore, community) => {
  const batch = firestore.batch();
  const projections: (() => Promise<void>)[] = [];
  for (const { postIndex, reactionMinutesAgo, reactions, comments } of SEED_COMMENTS) {
    const postId = getSeedPostId(community, postIndex);
    const postRef = firestore.collection(COLLECTIONS.posts).doc(postId);
    const post = await postRef.get();
    const getCommentId = (commentIndex: number): string => `${postId}-comment-${commentIndex}`;

    for (const [type, members] of reactions) {
      members.forEach((member, memberIndex) => {
        const reaction = { userId: getSeedUserId(community, member), type };
        const createdAt = getTimestampMinutesAgo(reactionMinutesAgo + memberIndex);
        batch.set(getReactionRef(firestore, postId, reaction), { ...reaction, createdAt });
        projections.push(() => projectReaction(post, reaction));
      });
    }
    projections.push(() => recountComments(post));
    comments.forEach(({ author, minutesAgo, parentIndex, ...bodies }, commentIndex) => {
      batch.set(postRef.collection(COLLECTIONS.comments).doc(getCommentId(commentIndex)), {
        postId,
        authorId: getSeedUserId(community, author),
        parentCommentId: parentIndex === undefined ? null : getCommentId(parentIndex),
        body: bodies[community.locale],
        createdAt: getTimestampMinutesAgo(minutesAgo),
        editedAt: null,
        deletedAt: null,
      });
    });
  }
  await batch.commit();
  // The triggers do the same, but only after those of every seeded post have run.
  for (const runProjection of projections) await runProjection();
};
