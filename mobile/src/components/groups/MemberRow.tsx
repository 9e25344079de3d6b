import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Group } from '@streamside/domain/groups/group';
import type { SharingWeek } from '@streamside/domain/schedules/sharingMarks';

import { SIZE, SPACING } from '@/constants/layout';
import { useSession, useTheme } from '@/hooks/core/appContexts';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useMemberMenu } from '@/hooks/groups/useMemberMenu';
import { useDisplayName } from '@/hooks/profiles/useProfile';

import { UserAvatar } from '../profiles/UserAvatar';
import { WeekMarks } from '../schedules/WeekMarks';
import { AppText, Caption } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface MemberProps {
  group: Group;
  userId: string;
}

interface MemberRowProps extends MemberProps {
  dates: string[];
  /** Undefined while the week is not known. */
  week: SharingWeek | null | undefined;
}

const AVATAR_SIZE = 36;

/** Opens the member's menu, or the user's own profile. */
function MemberButton({ group, userId }: MemberProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const name = useDisplayName(userId);
  const isViewer = userId === useSession().userId;
  const { isPending, openMenu } = useMemberMenu(group, userId);
  const labels = [
    isViewer && t('common.you'),
    group.leaderIds.includes(userId) && t('groups.leader'),
  ].filter((label) => label !== false);

  return (
    <Touchable
      aria-label={t(isViewer ? 'common.openProfile' : 'groups.members.menuLabel', { name })}
      aria-valuetext={labels.join(', ')}
      aria-busy={isPending}
      onPress={isViewer ? () => navigation.navigate('Profile', { userId }) : openMenu}
      style={styles.person}
    >
      {isPending ? (
        <ActivityIndicator color={colors.accent} style={styles.spinner} />
      ) : (
        <UserAvatar userId={userId} size={AVATAR_SIZE} />
      )}
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        {labels.length > 0 && <Caption>{labels.join(' · ')}</Caption>}
      </View>
    </Touchable>
  );
}

export function MemberRow({ group, userId, dates, week }: MemberRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {/* The key keeps a recycled row from inheriting another member's busy state. */}
      <MemberButton key={userId} group={group} userId={userId} />
      <WeekMarks
        dates={dates}
        name={useDisplayName(userId)}
        postIdsByDate={week === undefined ? undefined : (week?.postIds[userId] ?? {})}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },

  person: {
    minHeight: SIZE.touchTarget,

    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
  },
  spinner: { width: AVATAR_SIZE },
  texts: { flex: 1 },
});
