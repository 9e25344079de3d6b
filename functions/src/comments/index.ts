import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { commentSchema } from '@streamside/domain/comments/comment';
import { reactionSchema } from '@streamside/domain/comments/reaction';

import { runPostTask } from './postTask';
import { projectReaction } from './projectReaction';
import { recountComments } from './recountComments';
import { getDocumentRef, parseSnapshot } from '../core/documents';
import { recordCreation } from '../moderation/dailyUsage';
import {
  notifyOfComment,
  notifyOfReaction,
  updateCommentNotifications,
} from '../notifications/commentNotifications';
import { projectLatestUpdate } from '../prayers/latestUpdate';

export const onCommentWritten = onDocumentWritten(
  { document: `${COLLECTIONS.posts}/{postId}/${COLLECTIONS.comments}/{commentId}`, retry: true },
  async ({ data, params }) => {
    const comment = parseSnapshot(data?.after, commentSchema);
    await recordCreation(data, 'authorId', 'commentsAndMessages');
    const wasCounted = data?.before.get('deletedAt') === null;
    const isCounted = comment?.deletedAt === null;
    const editedAt = data?.after.get('editedAt');
    if (wasCounted && isCounted && editedAt)
      await updateCommentNotifications(getFirestore(), params, { editedAt });
    if (!comment && !wasCounted) return;
    const postRef = getDocumentRef(getFirestore(), COLLECTIONS.posts, params.postId);
    await runPostTask(postRef, async (post) => {
      if (comment) await projectLatestUpdate(post, comment);
      if (wasCounted === isCounted) return;
      await recountComments(post);
      if (isCounted) await notifyOfComment(post, comment);
      else await updateCommentNotifications(getFirestore(), params, { isHidden: true });
    });
  },
);

export const onReactionWritten = onDocumentWritten(
  { document: `${COLLECTIONS.posts}/{postId}/${COLLECTIONS.reactions}/{reactionId}`, retry: true },
  async ({ data, params: { postId } }) => {
    const before = parseSnapshot(data?.before, reactionSchema);
    const after = parseSnapshot(data?.after, reactionSchema);
    const reaction = after ?? before;
    if (!reaction || (before && after)) return;
    const postRef = getDocumentRef(getFirestore(), COLLECTIONS.posts, postId);
    await runPostTask(postRef, async (post) => {
      await projectReaction(post, reaction);
      await notifyOfReaction(post, reaction);
    });
  },
);
