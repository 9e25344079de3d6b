import {
  FieldValue,
  type DocumentData,
  type DocumentSnapshot,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import type { Comment } from '@streamside/domain/comments/comment';

import { updatePostAggregates } from '../comments/postAggregates';

const getCreationTime = (comment: QueryDocumentSnapshot): number =>
  comment.get('createdAt').toMillis();

/**
 * Copies the author's newest top-level comment to their prayer request, as `latestUpdate`. It reads
 * the comments' current state, not the event's, so events may repeat or be reordered.
 */
export async function projectLatestUpdate(
  post: DocumentSnapshot,
  { authorId, parentCommentId }: Pick<Comment, 'authorId' | 'parentCommentId'>,
): Promise<void> {
  if (parentCommentId !== null || post.get('authorId') !== authorId) return;
  // A post keeps its copy when its category changes, so the copy must still follow the comment.
  if (post.get('category') !== 'prayer' && !post.get('latestUpdate')) return;

  const updatesQuery = post.ref
    .collection(COLLECTIONS.comments)
    .where('authorId', '==', authorId)
    .where('parentCommentId', '==', null)
    .where('deletedAt', '==', null);
  async function readFields(transaction: Transaction): Promise<DocumentData> {
    const { docs } = await transaction.get(updatesQuery);
    const [latest] = docs.sort((first, second) => getCreationTime(second) - getCreationTime(first));
    return {
      latestUpdate: latest
        ? { id: latest.id, body: latest.get('body'), createdAt: latest.get('createdAt') }
        : null,
      // The author's mirror and the query for recent requests both select by this field.
      updatedAt: FieldValue.serverTimestamp(),
    };
  }
  await updatePostAggregates(post, readFields);
}
