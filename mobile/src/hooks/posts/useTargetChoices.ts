import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getPersonalSpaceId, getSharedGroupIds } from '@streamside/domain/groups/group';
import { toggleTarget } from '@streamside/domain/posts/postTargets';

import type { Composer } from '@/stores/posts/composerStore';

import { useSession } from '../core/appContexts';
import { useSharedGroups } from '../groups/useMyGroups';

export interface TargetChoice {
  groupId: string;
  label: string;
  isPersonal: boolean;
  isSelected: boolean;
  toggle(): void;
}

/** "Only me", then the user's groups. A published post offers only its own groups; a copy needs one. */
export function useTargetChoices(composer: Composer): TargetChoice[] {
  const { t } = useTranslation();
  const { userId } = useSession();
  const groups = useSharedGroups() ?? [];
  const selectedIds = useStore(composer.state, ({ content }) => content.targetGroupIds);
  const publishedIds = useStore(composer.state, ({ editedPost }) => editedPost?.targetGroupIds);
  const needsGroup = useStore(
    composer.state,
    ({ content, editedPost }) => content.sourcePostId !== null && !editedPost,
  );
  const personalSpaceId = getPersonalSpaceId(userId);
  const groupIds = publishedIds ?? [...groups.map(({ id }) => id), ...selectedIds];

  function getLabel(groupId: string): string {
    if (groupId === personalSpaceId) return t('common.onlyMe');
    return groups.find(({ id }) => id === groupId)?.name ?? t('posts.formerGroup');
  }

  function toggleGroup(groupId: string): void {
    const targetGroupIds = toggleTarget(selectedIds, groupId, userId);
    composer.updateContent({
      targetGroupIds: needsGroup ? getSharedGroupIds(targetGroupIds) : targetGroupIds,
    });
  }

  return [...new Set(needsGroup ? groupIds : [personalSpaceId, ...groupIds])].map((groupId) => ({
    groupId,
    label: getLabel(groupId),
    isPersonal: groupId === personalSpaceId,
    isSelected: selectedIds.includes(groupId),
    toggle: () => toggleGroup(groupId),
  }));
}
