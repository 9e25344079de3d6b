import { useTranslation } from 'react-i18next';

import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import { useSharedGroups } from '../groups/useMyGroups';

/** "Only me", "Tuesday QT" or "Tuesday QT +2". Groups that the viewer is not in are only counted. */
export function useAudienceLabel(targetGroupIds: string[]): string {
  const { t } = useTranslation();
  const groups = useSharedGroups();
  if (isPrivatePost({ targetGroupIds })) return t('common.onlyMe');
  if (!groups) return '…';
  const name = groups.find(({ id }) => targetGroupIds.includes(id))?.name ?? t('posts.formerGroup');
  const count = targetGroupIds.length - 1;
  return count > 0 ? t('posts.moreGroups', { name, count }) : name;
}
