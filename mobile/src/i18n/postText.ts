import type { Locale } from '@streamside/domain/fields';
import type { Post } from '@streamside/domain/posts/post';
import { getPostTopic } from '@streamside/domain/posts/postContent';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';
import { formatPassageRef } from '@streamside/domain/scripture/passage';

import { i18n } from './i18n';

/** The post's passage, or its topic when it has none. */
export function formatPostSubject(post: Post, locale: Locale): string {
  return post.passageRef
    ? formatPassageRef(post.passageRef, locale)
    : i18n.t(`posts.topics.${getPostTopic(post)}`);
}

/** The group of texts for a post's comments: on a private post they are follow-up notes. */
export function getCommentTextPrefix(post: Post): 'comments.note' | 'comments.comment' {
  return isPrivatePost(post) ? 'comments.note' : 'comments.comment';
}
