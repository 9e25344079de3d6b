import { parseLocalDate } from '@streamside/domain/dates/localDate';
import { isBlank, type Locale } from '@streamside/domain/fields';
import { MEDITATION_PARTS, type Post } from '@streamside/domain/posts/post';
import { getPostTopic } from '@streamside/domain/posts/postContent';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';
import { formatPassageRef } from '@streamside/domain/scripture/passage';

import { formatDate } from './dateText';
import { getCurrentLocale, i18n } from './i18n';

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

/** The post as plain text: its date and passage, then each part under its name. */
export function formatPostText(post: Post): string {
  const date = formatDate(parseLocalDate(post.localDate), 'fullDate');
  const parts = MEDITATION_PARTS.filter((part) => !isBlank(post[part])).map(
    (part) => `[${i18n.t(`posts.parts.${part}`)}]\n${post[part]}`,
  );
  const answer =
    post.answeredAt !== null && `[${i18n.t('journal.answered')}]\n${post.answerNote}`.trim();
  const title = `${formatPostSubject(post, getCurrentLocale())} · ${date}`;
  return [title, ...parts, post.body, answer].filter(Boolean).join('\n\n');
}
