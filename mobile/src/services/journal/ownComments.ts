import { collectionGroup, documentId, orderBy, query, startAfter, where } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { commentSchema, type Comment } from '@streamside/domain/comments/comment';

import { SYNC_PAGE_SIZE } from '../firebase/changedRecords';
import { fetchPage } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

function getCommentPath({ postId, id }: Comment): string {
  return [COLLECTIONS.posts, postId, COLLECTIONS.comments, id].join('/');
}

function fetchCommentPage(
  { firestore, userId }: ServiceContext,
  previousComment: Comment | undefined,
): Promise<Comment[]> {
  return fetchPage(
    query(
      collectionGroup(firestore, COLLECTIONS.comments),
      where('authorId', '==', userId),
      orderBy(documentId()),
      ...(previousComment ? [startAfter(getCommentPath(previousComment))] : []),
    ),
    commentSchema,
    SYNC_PAGE_SIZE,
  );
}

/** Every comment of the user's that is not deleted, oldest first, in former groups too. */
export async function fetchOwnComments(context: ServiceContext): Promise<Comment[]> {
  const comments: Comment[] = [];
  let page: Comment[];
  do {
    page = await fetchCommentPage(context, comments.at(-1));
    comments.push(...page);
  } while (page.length === SYNC_PAGE_SIZE);
  return comments
    .filter((comment) => comment.deletedAt === null)
    .sort((first, second) => first.createdAt - second.createdAt);
}
