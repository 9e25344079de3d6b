import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { commentSchema } from '@streamside/domain/comments/comment';
import { messageSchema } from '@streamside/domain/conversations/message';
import {
  reportSchema,
  type Report,
  type ReportedContent,
} from '@streamside/domain/moderation/report';
import { getPostTexts } from '@streamside/domain/posts/postContent';

import { getCommentRef } from '../comments/commentDocuments';
import { getMessagesRef } from '../conversations/messages';
import { listenToQuery, type Observer, type Unsubscribe } from '../firebase/listeners';
import { fetchReadableDocument } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';
import { fetchReadablePost } from '../posts/postDocuments';

/** Older reports move into the list as newer ones are resolved. */
const MAX_LISTED_REPORTS = 100;

/** A report on the leader's own content is for the other leaders. */
export function listenToGroupReports(
  { firestore, userId }: ServiceContext,
  groupId: string,
  observer: Observer<Report[]>,
): Unsubscribe {
  const reports = query(
    collection(firestore, COLLECTIONS.reports),
    where('groupId', '==', groupId),
    where('target.userId', '!=', userId),
    orderBy('reportedAt', 'desc'),
    limit(MAX_LISTED_REPORTS),
  );
  return listenToQuery(reports, reportSchema, observer);
}

/** Reads with the leader's own access. Null once the content is deleted or has left the group. */
export async function fetchReportedContent(
  context: ServiceContext,
  { target, groupId }: Report,
): Promise<ReportedContent | null> {
  if (target.type === 'message') {
    const messageRef = doc(getMessagesRef(context, target.conversationId), target.messageId);
    const message = await fetchReadableDocument(messageRef, messageSchema);
    if (message?.erasedAt !== null) return null;
    return { text: message.body, photoCount: message.photo ? 1 : 0 };
  }

  const post = await fetchReadablePost(context, target.postId);
  if (!post?.targetGroupIds.includes(groupId)) return null;
  if (target.type === 'post') {
    return {
      text: [...getPostTexts(post), post.answerNote].filter(Boolean).join('\n'),
      photoCount: post.photos.length,
    };
  }

  const commentRef = getCommentRef(context, { postId: target.postId, id: target.commentId });
  const comment = await fetchReadableDocument(commentRef, commentSchema);
  return comment?.deletedAt === null ? { text: comment.body, photoCount: 0 } : null;
}
