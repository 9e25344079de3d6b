import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPersonalSpaceId } from '@streamside/domain/groups/group';

import type { FeedFilter } from '@/services/posts/feedFilter';
import { showMenu } from '@/stores/overlayStore';

import { useSession } from '../core/appContexts';
import { useSharedGroups } from '../groups/useMyGroups';

type TabFilter = Exclude<FeedFilter, { type: 'author' }>;

const ALL_FILTER: TabFilter = { type: 'all' };

interface FeedTabs {
  filter: TabFilter;
  /** The chosen group and its name, on the Group tab. */
  group: { id: string; name: string } | undefined;
  /** The Group tab opens the group picker. */
  selectTab(type: TabFilter['type']): void;
}

export function useFeedTabs(): FeedTabs {
  const { t } = useTranslation();
  const { userId } = useSession();
  const [filter, setFilter] = useState(ALL_FILTER);
  const personalSpace = { id: getPersonalSpaceId(userId), name: t('common.personalSpace') };
  const groups = [...(useSharedGroups() ?? []), personalSpace];
  const group = groups.find(({ id }) => filter.type === 'group' && id === filter.groupId);

  function openGroupPicker(): void {
    showMenu({
      title: t('feed.chooseGroup'),
      actions: groups.map(({ id, name }) => ({
        label: name,
        icon: id === personalSpace.id ? 'lock-closed-outline' : 'people-outline',
        isSelected: id === group?.id,
        onPress: () => setFilter({ type: 'group', groupId: id }),
      })),
    });
  }

  return {
    // The user may have left the chosen group.
    filter: filter.type === 'group' && !group ? ALL_FILTER : filter,
    // "Personal space" does not fit in a tab.
    group: group === personalSpace ? { ...group, name: t('common.onlyMe') } : group,
    selectTab: (type) => (type === 'group' ? openGroupPicker() : setFilter({ type })),
  };
}
