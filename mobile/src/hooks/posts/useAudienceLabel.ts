import { getSharedGroupIds } from '@streamside/domain/groups/group';
import { getAudienceNames } from '@streamside/domain/posts/audience';
import { isPrivatePost } from '@streamside/domain/posts/postTargets';

import { requestConfirmation } from '@/stores/overlayStore';

import { useRowTranslation } from '../core/useLocale';
import { useSharedGroups } from '../groups/useMyGroups';

/** "Only me", "Tuesday QT" or "Tuesday QT +2". Groups that the viewer is not in are only counted. */
export function useAudienceLabel(targetGroupIds: string[]): string {
  const t = useRowTranslation();
  const groups = useSharedGroups();
  if (isPrivatePost({ targetGroupIds })) return t('common.onlyMe');
  if (!groups) return '…';
  const name = groups.find(({ id }) => targetGroupIds.includes(id))?.name ?? t('posts.formerGroup');
  const count = targetGroupIds.length - 1;
  return count > 0 ? t('posts.moreGroups', { name, count }) : name;
}

interface AudienceSummary {
  /** Every group's name, or as many as fit and "+2". */
  label: string;
  /** False when `label` only counts some of the groups. */
  isComplete: boolean;
  showList(): void;
}

export function useAudienceSummary(targetGroupIds: string[]): AudienceSummary {
  const t = useRowTranslation();
  const shortLabel = useAudienceLabel(targetGroupIds);
  const { names, summaryNames, unknownCount } = getAudienceNames(
    getSharedGroupIds(targetGroupIds),
    useSharedGroups() ?? [],
  );
  const count = names.length + unknownCount - summaryNames.length;

  function getLabel(): string {
    if (targetGroupIds.length === 0) return t('audience.notChosen');
    if (names.length === 0) return shortLabel;
    const name = summaryNames.join(', ');
    return count > 0 ? t('posts.moreGroups', { name, count }) : name;
  }

  function showList(): void {
    const others = unknownCount > 0 ? [t('audience.otherGroups', { count: unknownCount })] : [];
    void requestConfirmation({
      title: t('audience.listTitle'),
      items: [...names, ...others].map((label) => ({ label, icon: 'people-outline' })),
    });
  }

  return { label: getLabel(), isComplete: count === 0, showList };
}
