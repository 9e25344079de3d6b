import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Group } from '@streamside/domain/groups/group';

import { SCREEN_GUTTER } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useGroupJoinRequests } from '@/hooks/groups/useJoinRequests';
import { useSharedGroups } from '@/hooks/groups/useMyGroups';
import { useNewPosts } from '@/hooks/posts/useNewPosts';
import { formatGroupSummary } from '@/i18n/groupText';

import { GroupTile } from './GroupTile';
import { CountBadge } from '../ui/Badge';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { InlineError, PendingState } from '../ui/LoadStates';
import { NewDot } from '../ui/NewDot';
import { SectionTitle } from '../ui/SectionTitle';

function GroupRow({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestCount = useGroupJoinRequests(group).data?.length ?? 0;
  const hasNewPosts = useNewPosts().posts.some((post) => post.targetGroupIds.includes(group.id));
  return (
    <ListRow
      title={group.name}
      subtitle={formatGroupSummary(group)}
      leading={<GroupTile groupId={group.id} />}
      trailing={
        <>
          {hasNewPosts && <NewDot />}
          {requestCount > 0 && (
            <View
              collapsable={false}
              aria-label={t('groups.requests.count', { count: requestCount })}
            >
              <CountBadge count={requestCount} />
            </View>
          )}
        </>
      }
      hasChevron
      onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
    />
  );
}

/** The user's shared groups, with the list's loading, error and empty states. */
export function MyGroupList({ hasEmptyState }: { hasEmptyState: boolean }): ReactNode {
  const { t } = useTranslation();
  const { state, retry } = useSession().groups;
  const error = useStore(state, (groupsState) => groupsState.error);
  const groups = useSharedGroups();

  if (!groups) return <PendingState error={error} onRetry={retry} />;
  return (
    <>
      <InlineError error={error} onRetry={retry} />
      {groups.length === 0 && hasEmptyState && (
        <EmptyState title={t('groups.empty.title')} message={t('groups.empty.message')} />
      )}
      <View style={styles.list}>
        {groups.map((group, index) => (
          <Fragment key={group.id}>
            {index === 0 ? <SectionTitle title={t('groups.myGroups')} /> : <Divider />}
            <GroupRow group={group} />
          </Fragment>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_GUTTER },
});
