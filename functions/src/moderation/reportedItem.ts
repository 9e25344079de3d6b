import type { DocumentReference } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { COLLECTIONS } from '@streamside/domain/collections';
import { commentSchema } from '@streamside/domain/comments/comment';
import { conversationSchema } from '@streamside/domain/conversations/conversation';
import { messageSchema } from '@streamside/domain/conversations/message';
import { accessListSchema, isPersonalSpaceId } from '@streamside/domain/groups/group';
import type { ReportTarget } from '@streamside/domain/moderation/report';
import { postRecordSchema } from '@streamside/domain/posts/post';
import { getPostTexts } from '@streamside/domain/posts/postContent';
import { canViewPost } from '@streamside/domain/posts/postTargets';
import { profileSchema } from '@streamside/domain/profiles/profile';

import type { Caller } from '../core/callable';
import { getDocumentRef, parseSnapshot } from '../core/documents';

export interface ReportedItem {
  path: string;
  authorId: string;
  texts: string[];
  photoKeys: string[];
  /** The groups in which the reporter saw the item. Their leaders get the report. */
  groupIds: string[];
}

async function readDocument<Data>(
  ref: DocumentReference,
  schema: z.ZodType<Data>,
): Promise<Data | null> {
  return parseSnapshot(await ref.get(), schema);
}

async function readPost(
  { firestore, userId }: Caller,
  postId: string,
): Promise<ReportedItem | null> {
  const ref = getDocumentRef(firestore, COLLECTIONS.posts, postId);
  const [post, accessList] = await Promise.all([
    readDocument(ref, postRecordSchema),
    readDocument(getDocumentRef(firestore, COLLECTIONS.accessLists, userId), accessListSchema),
  ]);
  const callerGroupIds = accessList?.groupIds ?? [];
  if (post?.status !== 'published' || !canViewPost(post, userId, callerGroupIds)) return null;
  return {
    path: ref.path,
    authorId: post.authorId,
    texts: [...getPostTexts(post), post.answerNote],
    photoKeys: post.photos.map(({ key }) => key),
    groupIds: post.targetGroupIds.filter(
      (groupId) => callerGroupIds.includes(groupId) && !isPersonalSpaceId(groupId),
    ),
  };
}

async function readComment(
  caller: Caller,
  { postId, commentId }: { postId: string; commentId: string },
): Promise<ReportedItem | null> {
  const post = await readPost(caller, postId);
  if (!post) return null;
  const ref = caller.firestore.doc(post.path).collection(COLLECTIONS.comments).doc(commentId);
  const comment = await readDocument(ref, commentSchema);
  if (!comment || comment.deletedAt !== null) return null;
  return {
    path: ref.path,
    authorId: comment.authorId,
    texts: [comment.body],
    photoKeys: [],
    groupIds: post.groupIds,
  };
}

async function readMessage(
  { firestore, userId }: Caller,
  { conversationId, messageId }: { conversationId: string; messageId: string },
): Promise<ReportedItem | null> {
  const conversationRef = getDocumentRef(firestore, COLLECTIONS.conversations, conversationId);
  const conversation = await readDocument(conversationRef, conversationSchema);
  if (!conversation?.memberIds.includes(userId)) return null;
  const ref = conversationRef.collection(COLLECTIONS.messages).doc(messageId);
  const message = await readDocument(ref, messageSchema);
  if (!message || message.erasedAt !== null) return null;
  return {
    path: ref.path,
    authorId: message.senderId,
    texts: [message.body],
    photoKeys: message.photo ? [message.photo.key] : [],
    groupIds: conversation.groupId === null ? [] : [conversation.groupId],
  };
}

async function readProfile({ firestore }: Caller, userId: string): Promise<ReportedItem | null> {
  const ref = getDocumentRef(firestore, COLLECTIONS.users, userId);
  const profile = await readDocument(ref, profileSchema);
  if (!profile) return null;
  return {
    path: ref.path,
    authorId: userId,
    texts: [profile.displayName, profile.churchName],
    photoKeys: profile.avatar ? [profile.avatar.key] : [],
    groupIds: [],
  };
}

/** Null when the item does not exist or the caller cannot read it; the two look the same. */
export function readReportedItem(
  caller: Caller,
  target: ReportTarget,
): Promise<ReportedItem | null> {
  switch (target.type) {
    case 'post':
      return readPost(caller, target.postId);
    case 'comment':
      return readComment(caller, target);
    case 'message':
      return readMessage(caller, target);
    case 'user':
      return readProfile(caller, target.userId);
  }
}
