import { parseLocalDate } from '@streamside/domain/dates/localDate';
import type { JournalExport } from '@streamside/domain/journal/journalExport';
import type { Post } from '@streamside/domain/posts/post';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';
import { formatPassageRef } from '@streamside/domain/scripture/passage';

import { formatDate } from '@/i18n/dateText';
import { getCurrentLocale, i18n } from '@/i18n/i18n';

export function formatDay(localDate: string): string {
  return formatDate(parseLocalDate(localDate), 'weekdayFullDate');
}

export function formatPassage(passageRef: string | null): string {
  return passageRef ? formatPassageRef(passageRef, getCurrentLocale()) : '';
}

export function formatAudience(post: Post, { groupNamesById }: JournalExport): string {
  if (isPrivatePost(post)) return i18n.t('common.onlyMe');
  return post.targetGroupIds
    .map((groupId) => groupNamesById[groupId] ?? i18n.t('posts.formerGroup'))
    .join(', ');
}

export function getOwnCommentLabel(post: Post): string {
  return i18n.t(`journal.export.document.${isPrivatePost(post) ? 'followUpNote' : 'comment'}`);
}
