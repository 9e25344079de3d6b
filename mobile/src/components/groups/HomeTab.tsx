import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Group } from '@streamside/domain/groups/group';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useToday } from '@/hooks/core/useClock';
import { useIsDescriptionNew } from '@/hooks/groups/useIsDescriptionNew';
import { formatScheduleDate } from '@/i18n/scheduleText';

import { FeedEmptyState } from '../posts/FeedEmptyState';
import { FeedList } from '../posts/FeedList';
import { WriteButton } from '../posts/WriteButton';
import { GroupNoticeCard } from '../schedules/GroupNoticeCard';
import { WeekStrip } from '../schedules/WeekStrip';
import { AppText, Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

/** The notice and this week's strip above the group's feed, which a tapped day narrows to its posts. */
export function HomeTab({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isDescriptionNew = useIsDescriptionNew(group);
  const [localDate, setLocalDate] = useState<string>();
  const groupId = group.id;
  const filter = useMemo(
    () => ({ type: 'group' as const, groupId, localDate }),
    [groupId, localDate],
  );

  return (
    <>
      <FeedList
        filter={filter}
        header={
          <View style={styles.header}>
            <GroupNoticeCard groupId={groupId} />
            {isDescriptionNew && (
              <Card style={styles.about}>
                <Caption weight="semibold">{t('groups.about')}</Caption>
                <AppText variant="secondary">{group.description}</AppText>
              </Card>
            )}
            <WeekStrip
              group={group}
              selectedDate={localDate ?? today}
              onSelectDate={(date) => setLocalDate(date === localDate ? undefined : date)}
            />
            {localDate && (
              <View style={styles.dayHeader}>
                <AppText role="heading" variant="label">
                  {t('schedules.home.dayPosts', { date: formatScheduleDate(localDate) })}
                </AppText>
                <Button
                  label={t('schedules.home.showAllPosts')}
                  variant="text"
                  size="small"
                  onPress={() => setLocalDate(undefined)}
                />
              </View>
            )}
          </View>
        }
        emptyState={
          localDate ? (
            <AppText color="textSecondary" isCentered style={styles.noPosts}>
              {t('schedules.home.noDayPosts')}
            </AppText>
          ) : (
            <FeedEmptyState groupId={groupId} />
          )
        }
      />
      <WriteButton targetGroupId={groupId} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.md },
  about: { gap: SPACING.xs },
  dayHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  noPosts: { padding: SPACING.xxxl },
});
