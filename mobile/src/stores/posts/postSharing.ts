import { parseLocalDate } from '@streamside/domain/dates/localDate';
import { isBlank } from '@streamside/domain/fields';
import { MEDITATION_PARTS, type Post } from '@streamside/domain/posts/post';
import { getPostTexts } from '@streamside/domain/posts/postContent';

import { formatDate } from '@/i18n/dateText';
import { getCurrentLocale, i18n } from '@/i18n/i18n';
import { formatPostSubject } from '@/i18n/postText';

import type { StoreContext } from '../core/storeContext';
import { showToast, type MenuAction } from '../overlayStore';

/** The post for a chat room: its date and passage, then each part under its name. */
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

/** Opens the share sheet with the user's own post. Undefined for a post with no text. */
export function createShareAction(
  { dependencies }: StoreContext,
  post: Post,
): MenuAction | undefined {
  if (getPostTexts(post).length === 0) return undefined;

  function handleError(error: unknown): void {
    dependencies.errorReporter.reportError(error);
    showToast(i18n.t('errors.unknown'));
  }

  return {
    label: i18n.t('entry.shareText'),
    icon: 'share-outline',
    onPress: () => dependencies.shareSheet.shareText(formatPostText(post)).catch(handleError),
  };
}
