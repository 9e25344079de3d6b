import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Group, JoinRequest } from '@streamside/domain/groups/group';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import type { LiveQueryResult } from '@/hooks/core/useLiveQuery';

import { InviteCodeCard } from './InviteCodeCard';
import { JoinRequestRow } from './JoinRequestRow';
import { GroupReportsRow } from '../moderation/GroupReportsRow';
import { AppText } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { List } from '../ui/List';
import { ListRow } from '../ui/ListRow';
import { PendingState } from '../ui/LoadStates';
import { SectionTitle } from '../ui/SectionTitle';

interface AdminTabProps {
  group: Group;
  requests: LiveQueryResult<JoinRequest[]>;
  onManageMembers(): void;
  onDelete(): void;
}

export function AdminTab({
  group,
  requests,
  onManageMembers,
  onDelete,
}: AdminTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <List
      data={requests.data}
      keyExtractor={(request) => request.id}
      renderItem={({ item }) => <JoinRequestRow request={item} />}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<SectionTitle title={t('groups.requests.title')} />}
      ListEmptyComponent={
        requests.data ? (
          <AppText variant="secondary" color="textSecondary" style={styles.noRequests}>
            {t('groups.requests.none')}
          </AppText>
        ) : (
          <PendingState error={requests.error} onRetry={requests.retry} count={1} />
        )
      }
      ListFooterComponent={
        <>
          <InviteCodeCard group={group} />
          <ListRow
            icon="create-outline"
            title={t('groups.form.editTitle')}
            hasChevron
            onPress={() => navigation.navigate('GroupForm', { groupId: group.id })}
          />
          <Divider />
          <ListRow
            icon="people-outline"
            title={t('groups.members.manage')}
            hasChevron
            onPress={onManageMembers}
          />
          <Divider />
          <GroupReportsRow groupId={group.id} />
          <Divider />
          <ListRow
            icon="trash-outline"
            title={t('groups.deletion.action')}
            isDestructive
            onPress={onDelete}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xxl },
  noRequests: { paddingBottom: SPACING.sm },
});
