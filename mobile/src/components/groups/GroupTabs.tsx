import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getWeekStart } from '@streamside/domain/dates/week';
import type { Group } from '@streamside/domain/groups/group';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import { useToday } from '@/hooks/core/useClock';
import { useIsCompactLayout } from '@/hooks/core/useTextScale';
import { useGroupJoinRequests } from '@/hooks/groups/useJoinRequests';
import { useInactiveMembers, useSharingWeek } from '@/hooks/schedules/useSharing';
import { formatGroupSummary } from '@/i18n/groupText';

import { AdminTab } from './AdminTab';
import { GroupTile } from './GroupTile';
import { HomeTab } from './HomeTab';
import { MembersTab } from './MembersTab';
import { PrayerList } from '../prayers/PrayerList';
import { AppText } from '../ui/AppText';
import { OfflineBanner } from '../ui/OfflineBanner';
import { UnderlineTabs, type TabItem } from '../ui/UnderlineTabs';

type GroupTab = 'posts' | 'prayers' | 'members' | 'admin';

// The header does not scroll, so a longer name gets a smaller size.
const MAX_TITLE_SIZE_LENGTH = 18;

interface GroupTabsProps {
  group: Group;
  /** A member who asks for `admin` gets `posts`. */
  requestedTab: GroupTab;
  onSelectTab(tab: GroupTab): void;
  onDelete(): void;
}

/** The group's name above its Home, Prayers, Members and Admin tabs. */
export function GroupTabs({
  group,
  requestedTab,
  onSelectTab,
  onDelete,
}: GroupTabsProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const isLeader = group.leaderIds.includes(useSession().userId);
  // Both listeners outlast a change of tab, so that opening Members reads only profiles.
  useSharingWeek(group.id, getWeekStart(useToday()));
  const inactiveMembers = useInactiveMembers(group);
  const requests = useGroupJoinRequests(group);
  const tab = requestedTab === 'admin' && !isLeader ? 'posts' : requestedTab;
  const tabs: TabItem<GroupTab>[] = [
    { key: 'posts', label: t('groups.tabs.home') },
    { key: 'prayers', label: t('prayers.title') },
    { key: 'members', label: t('groups.tabs.members') },
  ];
  if (isLeader) {
    tabs.push({ key: 'admin', label: t('groups.tabs.admin'), count: requests.data?.length });
  }

  return (
    <>
      <View style={styles.header}>
        <View style={styles.names}>
          <AppText
            role="heading"
            variant={isCompact || group.name.length > MAX_TITLE_SIZE_LENGTH ? 'heading' : 'title'}
            numberOfLines={3}
          >
            {group.name}
          </AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {formatGroupSummary(group)}
          </AppText>
        </View>
        {!isCompact && <GroupTile groupId={group.id} />}
      </View>
      <OfflineBanner />
      <UnderlineTabs tabs={tabs} selectedKey={tab} onSelect={onSelectTab} />
      {tab === 'posts' && <HomeTab key={group.id} group={group} />}
      {tab === 'prayers' && <PrayerList key={group.id} groupId={group.id} />}
      {tab === 'members' && <MembersTab group={group} inactiveMembers={inactiveMembers} />}
      {tab === 'admin' && (
        <AdminTab
          group={group}
          requests={requests}
          onManageMembers={() => onSelectTab('members')}
          onDelete={onDelete}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: SPACING.sm,
  },
  names: { flex: 1, gap: 2 },
});
