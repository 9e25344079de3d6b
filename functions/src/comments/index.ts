import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { commentSchema } from '@streamside/domain/comments/comment';

import { recountComments } from './recountComments';
import { parseSnapshot } from '../core/documents';
import { hideCommentNotifications, notifyOfComment } from '../notifications/responseNotifications';

export const onCommentWritten = onDocumentWritten(
  { document: `${COLLECTIONS.posts}/{postId}/${COLLECTIONS.comments}/{commentId}`, retry: true },
  async ({ data, params: { postId, commentId } }) => {
    const comment = parseSnapshot(data?.after, commentSchema);
    const wasCounted = data?.before.get('deletedAt') === null;
    const isCounted = comment?.deletedAt === null;
    if (wasCounted === isCounted) return;
    await recountComments(getFirestore(), postId);
    if (isCounted) await notifyOfComment(getFirestore(), comment);
    else await hideCommentNotifications(getFirestore(), postId, commentId);
  },
);
