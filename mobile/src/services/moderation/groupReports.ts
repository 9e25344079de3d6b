import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { commentSchema } from '@streamside/domain/comments/comment';
import { messageSchema } from '@streamside/domain/conversations/message';
import { reportSchema, type Report } from '@streamside/domain/moderation/report';
import { postRecordSchema } from '@streamside/domain/posts/post';
import { getPostTexts } from '@streamside/domain/posts/postContent';

import { isPermissionDenied } from '../firebase/errors';
import { listenToQuery, type Observer, type Unsubscribe } from '../firebase/listeners';
import { fetchDocument } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

/** Older reports move into the list as newer ones are resolved. */
const MAX_LISTED_REPORTS = 100;

export interface ReportedContent {
  text: string;
  photoCount: number;
}

export function listenToGroupReports(
  { firestore }: ServiceContext,
  groupId: string,
  observer: Observer<Report[]>,
): Unsubscribe {
  const reports = query(
    collection(firestore, COLLECTIONS.reports),
    where('groupId', '==', groupId),
    orderBy('reportedAt', 'desc'),
    limit(MAX_LISTED_REPORTS),
  );
  return listenToQuery(reports, reportSchema, observer);
}

async function fetchContent(
  { firestore }: ServiceContext,
  { target, groupId }: Report,
): Promise<ReportedContent | null> {
  if (target.type === 'message') {
    const conversationRef = doc(firestore, COLLECTIONS.conversations, target.conversationId);
    const messageRef = doc(conversationRef, COLLECTIONS.messages, target.messageId);
    const message = await fetchDocument(messageRef, messageSchema);
    if (message?.erasedAt !== null) return null;
    return { text: message.body, photoCount: message.photo ? 1 : 0 };
  }

  const postRef = doc(firestore, COLLECTIONS.posts, target.postId);
  const post = await fetchDocument(postRef, postRecordSchema);
  if (post?.status !== 'published' || !post.targetGroupIds.includes(groupId)) return null;
  if (target.type === 'post') {
    return { text: getPostTexts(post).join('\n'), photoCount: post.photos.length };
  }

  const commentRef = doc(postRef, COLLECTIONS.comments, target.commentId);
  const comment = await fetchDocument(commentRef, commentSchema);
  return comment?.deletedAt === null ? { text: comment.body, photoCount: 0 } : null;
}

/** Reads with the leader's own access. Null once the content is deleted or has left the group. */
export async function fetchReportedContent(
  context: ServiceContext,
  report: Report,
): Promise<ReportedContent | null> {
  try {
    return await fetchContent(context, report);
  } catch (error) {
    if (isPermissionDenied(error)) return null;
    throw error;
  }
}
