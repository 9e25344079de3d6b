import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Group } from '@streamside/domain/groups/group';

import { SCREEN_GUTTER, SIZE, SPACING } from '@/constants/layout';
import { useSession, useTheme } from '@/hooks/core/appContexts';
import { useMemberMenu } from '@/hooks/groups/useMemberMenu';
import { useDisplayName } from '@/hooks/profiles/useProfile';

import { PersonRow } from '../profiles/PersonRow';
import { Badge } from '../ui/Badge';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { List } from '../ui/List';

interface MemberProps {
  group: Group;
  userId: string;
}

function MemberMenuButton({ group, userId }: MemberProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = useDisplayName(userId);
  const { isPending, openMenu } = useMemberMenu(group, userId);
  if (isPending) return <ActivityIndicator color={colors.accent} style={styles.spinner} />;
  return (
    <IconButton
      icon="ellipsis-horizontal"
      size={20}
      color="textSecondary"
      label={t('groups.members.menuLabel', { name })}
      onPress={openMenu}
    />
  );
}

function MemberRow({ group, userId }: MemberProps): ReactElement {
  const { t } = useTranslation();
  const isViewer = userId === useSession().userId;
  return (
    <PersonRow userId={userId} subtitle={isViewer ? t('common.you') : undefined}>
      {group.leaderIds.includes(userId) && <Badge label={t('groups.leader')} icon="ribbon" />}
      {/* The key keeps a recycled row from inheriting another member's busy state. */}
      {!isViewer && <MemberMenuButton key={userId} group={group} userId={userId} />}
    </PersonRow>
  );
}

/** Leaders first, then in order of joining. Only the rows on screen read their profile. */
export function MembersTab({ group }: { group: Group }): ReactElement {
  const { leaderIds, memberIds } = group;
  const userIds = useMemo(() => [...new Set([...leaderIds, ...memberIds])], [leaderIds, memberIds]);
  return (
    <List
      data={userIds}
      extraData={group}
      keyExtractor={(userId) => userId}
      renderItem={({ item }) => <MemberRow group={group} userId={item} />}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.xxl },
  spinner: { width: SIZE.touchTarget },
});
