import type { Post } from '@streamside/domain/posts/post';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';

/** The group of texts for a post's comments: on a private post they are follow-up notes. */
export function getCommentTextPrefix(post: Post): 'comments.note' | 'comments.comment' {
  return isPrivatePost(post) ? 'comments.note' : 'comments.comment';
}
