import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { addLocalDays, parseLocalDate } from '@streamside/domain/dates/localDate';
import { DAYS_PER_WEEK, getWeekStart, listLocalDates } from '@streamside/domain/dates/week';
import type { Group } from '@streamside/domain/groups/group';
import { SHARING_WEEK_COUNT, type InactiveMember } from '@streamside/domain/schedules/sharingMarks';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useToday } from '@/hooks/core/useClock';
import { useSharingWeek } from '@/hooks/schedules/useSharing';
import { formatDate } from '@/i18n/dateText';

import { MemberRow } from './MemberRow';
import { InactiveMemberList } from '../schedules/InactiveMemberList';
import { PeriodSwitcher } from '../schedules/PeriodSwitcher';
import { Caption } from '../ui/AppText';
import { Divider } from '../ui/Divider';
import { List } from '../ui/List';
import { InlineError } from '../ui/LoadStates';

interface MembersTabProps {
  group: Group;
  inactiveMembers: InactiveMember[];
}

/** Leaders first, then in order of joining. Only the rows on screen read their profile. */
export function MembersTab({ group, inactiveMembers }: MembersTabProps): ReactElement {
  const { t } = useTranslation();
  const { leaderIds, memberIds } = group;
  const userIds = useMemo(() => [...new Set([...leaderIds, ...memberIds])], [leaderIds, memberIds]);
  const [weeksAgo, setWeeksAgo] = useState(0);
  const weekStart = getWeekStart(addLocalDays(useToday(), -weeksAgo * DAYS_PER_WEEK));
  const { data: week, error, retry } = useSharingWeek(group.id, weekStart);

  const dates = listLocalDates(weekStart, DAYS_PER_WEEK);
  const markCount = userIds.flatMap((userId) => Object.keys(week?.postIds[userId] ?? {})).length;
  const formatDay = (dayOffset: number): string =>
    formatDate(parseLocalDate(addLocalDays(weekStart, dayOffset)), 'monthDay');

  return (
    <>
      <InlineError error={error} onRetry={retry} />
      <List
        data={userIds}
        keyExtractor={(userId) => userId}
        renderItem={({ item }) => (
          <MemberRow group={group} userId={item} dates={dates} week={week} />
        )}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <InactiveMemberList members={inactiveMembers} />
            <PeriodSwitcher
              title={t('schedules.marks.range', {
                start: formatDay(0),
                end: formatDay(DAYS_PER_WEEK - 1),
              })}
              subtitle={
                week === undefined
                  ? t('scripture.today.notLoaded')
                  : t('schedules.marks.total', { count: markCount })
              }
              previous={{
                label: t('schedules.marks.previousWeek'),
                isDisabled: weeksAgo === SHARING_WEEK_COUNT - 1,
              }}
              next={{ label: t('schedules.marks.nextWeek'), isDisabled: weeksAgo === 0 }}
              onStep={(offset) => setWeeksAgo(weeksAgo - offset)}
            />
          </>
        }
        ListFooterComponent={
          <Caption isCentered style={styles.footer}>
            {t('schedules.marks.footer')}
          </Caption>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.xs, paddingBottom: SPACING.xxl },
  footer: { paddingTop: SPACING.md },
});
