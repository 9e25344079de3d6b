import { FieldValue, type Firestore, type Query, type Transaction } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { commentSchema } from '@streamside/domain/comments/comment';
import { groupSchema, type Group } from '@streamside/domain/groups/group';
import { canRemoveComment } from '@streamside/domain/moderation/permissions';
import { postRecordSchema } from '@streamside/domain/posts/post';
import { excludeTarget } from '@streamside/domain/posts/postTargets';

import { writeReportClosures, writeReportDismissal } from './groupReports';
import type { Caller } from '../core/callable';
import { getDocumentRef, parseSnapshot } from '../core/documents';
import { createFailure } from '../core/failure';
import { readGroupAsLeader } from '../groups/groupGuards';
import { notifyOfGroupChange } from '../notifications/notificationWrites';

function queryReportsOnPost(firestore: Firestore, postId: string): Query {
  return firestore.collection(COLLECTIONS.reports).where('target.postId', '==', postId);
}

async function readGroups(
  firestore: Firestore,
  transaction: Transaction,
  groupIds: string[],
): Promise<Group[]> {
  const refs = groupIds.map((groupId) => getDocumentRef(firestore, COLLECTIONS.groups, groupId));
  const snapshots = await transaction.getAll(...refs);
  return snapshots.flatMap((snapshot) => parseSnapshot(snapshot, groupSchema) ?? []);
}

/** Succeeds for a report that another leader has already resolved. */
export async function dismissReport(
  caller: Caller,
  { groupId, reportId }: { groupId: string; reportId: string },
): Promise<void> {
  const { firestore } = caller;
  await firestore.runTransaction(async (transaction) => {
    await readGroupAsLeader(caller, transaction, groupId);
    const report = await transaction.get(getDocumentRef(firestore, COLLECTIONS.reports, reportId));
    if (report.get('groupId') !== groupId) return;
    if (report.get('target.userId') === caller.userId) {
      throw createFailure('notAllowed', `reportId (${reportId}) concerns the caller's own content`);
    }
    writeReportDismissal(transaction, report);
  });
}

/** Also resolves the group's reports on the post and its comments. A repeated call succeeds. */
export async function removePostTarget(
  caller: Caller,
  { groupId, postId }: { groupId: string; postId: string },
): Promise<void> {
  const { firestore } = caller;
  const postRef = getDocumentRef(firestore, COLLECTIONS.posts, postId);
  const reports = await queryReportsOnPost(firestore, postId).where('groupId', '==', groupId).get();
  await firestore.runTransaction(async (transaction) => {
    const group = await readGroupAsLeader(caller, transaction, groupId);
    const post = parseSnapshot(await transaction.get(postRef), postRecordSchema);

    writeReportClosures(transaction, reports.docs, caller.userId);
    if (post?.status !== 'published' || !post.targetGroupIds.includes(groupId)) return;
    // `revision` stays, so that an edit queued on the author's device does not conflict.
    transaction.update(postRef, {
      targetGroupIds: excludeTarget(post.targetGroupIds, groupId, post.authorId),
      updatedAt: FieldValue.serverTimestamp(),
    });
    if (post.authorId === caller.userId) return;
    notifyOfGroupChange(firestore, transaction, {
      type: 'postRemoved',
      group,
      postId,
      recipientIds: [post.authorId],
    });
  });
}

/** Also resolves every report on the comment. A repeated call succeeds. */
export async function eraseComment(
  { firestore, userId }: Caller,
  { postId, commentId }: { postId: string; commentId: string },
): Promise<void> {
  const postRef = getDocumentRef(firestore, COLLECTIONS.posts, postId);
  const commentRef = postRef.collection(COLLECTIONS.comments).doc(commentId);
  const reports = await queryReportsOnPost(firestore, postId)
    .where('target.commentId', '==', commentId)
    .get();
  await firestore.runTransaction(async (transaction) => {
    const post = parseSnapshot(await transaction.get(postRef), postRecordSchema);
    if (post?.status !== 'published') {
      throw createFailure('contentNotFound', `postId (${postId}) matches no published post`);
    }
    const groups = await readGroups(firestore, transaction, post.targetGroupIds);
    if (!canRemoveComment(post, groups, userId)) {
      throw createFailure('notAllowed', `userId (${userId}) is neither the author nor a leader`);
    }
    const comment = parseSnapshot(await transaction.get(commentRef), commentSchema);

    writeReportClosures(transaction, reports.docs, userId);
    if (comment?.deletedAt !== null) return;
    transaction.update(commentRef, { body: '', deletedAt: FieldValue.serverTimestamp() });

    // Only a group that the comment's writer is in may be named to them.
    const group = groups.find(({ memberIds }) => memberIds.includes(comment.authorId));
    if (!group || comment.authorId === userId) return;
    notifyOfGroupChange(firestore, transaction, {
      type: 'commentRemoved',
      group,
      postId,
      recipientIds: [comment.authorId],
    });
  });
}
