import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseLocalDate } from '@streamside/domain/dates/localDate';
import { getMonth } from '@streamside/domain/dates/month';
import { DAYS_PER_WEEK, getWeekStart, listLocalDates } from '@streamside/domain/dates/week';
import type { Group } from '@streamside/domain/groups/group';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useToday } from '@/hooks/core/useClock';
import { useFittedTextStyle } from '@/hooks/core/useTextScale';
import { useVisibleUserIds } from '@/hooks/moderation/useVisibility';
import { useReadings } from '@/hooks/schedules/useReadings';
import { useSharingWeek } from '@/hooks/schedules/useSharing';
import { formatPassageRefs, formatScheduleDate, formatWeekdayInitial } from '@/i18n/scheduleText';

import { ReadingButtons } from './ReadingButtons';
import { PendingText } from '../scripture/PendingText';
import { AppText, Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface WeekStripProps {
  group: Group;
  selectedDate: string;
  onSelectDate(date: string): void;
}

interface DayButtonProps {
  date: string;
  sharerCount: number;
  isSelected: boolean;
  onPress(): void;
}

function DayButton({ date, sharerCount, isSelected, onPress }: DayButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const dayStyle = useFittedTextStyle('label', 0.056);
  const captionStyle = useFittedTextStyle('caption', 0.042);
  const unselectedColor = date === today ? 'accent' : date < today ? 'text' : 'textSecondary';
  const color = isSelected ? 'onAccent' : unselectedColor;
  return (
    <Touchable
      aria-label={t('schedules.home.dayLabel', {
        date: formatScheduleDate(date),
        count: sharerCount,
      })}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Caption color={color} maxFontSizeMultiplier={1.2} style={captionStyle}>
        {formatWeekdayInitial(date)}
      </Caption>
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.2} style={dayStyle}>
        {parseLocalDate(date).getDate()}
      </AppText>
      <View style={[styles.count, sharerCount === 0 && styles.hidden]}>
        <Icon name="person" size={10} color={color} />
        <Caption color={color} allowFontScaling={false} style={styles.countLabel}>
          {sharerCount}
        </Caption>
      </View>
    </Touchable>
  );
}

function DayReading({ group, date }: { group: Group; date: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isLeader = group.leaderIds.includes(useSession().userId);
  const { readings, isLoaded, error, retry } = useReadings([group], [getMonth(date)]);
  const reading = readings.find((candidate) => candidate.date === date);
  const openSchedule = (): void => navigation.navigate('ReadingSchedule', { groupId: group.id });
  if (!isLoaded) return <PendingText isMissing={false} error={error} onRetry={retry} />;

  return (
    <View style={styles.reading}>
      <Touchable
        accessibilityHint={t('schedules.title')}
        onPress={openSchedule}
        style={styles.readingTexts}
      >
        <View style={styles.reference}>
          <AppText
            variant={reading ? 'label' : 'secondary'}
            color={reading ? 'text' : 'textSecondary'}
            style={styles.referenceLabel}
          >
            {reading ? formatPassageRefs(reading.passageRefs) : t('schedules.noReadingOnDay')}
          </AppText>
          <Icon name="chevron-forward" size={14} color="textSecondary" />
        </View>
        {reading?.title ? (
          <AppText variant="secondary" color="textSecondary">
            {reading.title}
          </AppText>
        ) : null}
      </Touchable>
      {reading && <ReadingButtons reading={reading} />}
      {isLeader && readings.length === 0 && (
        <Button label={t('schedules.setUp')} variant="accent" size="small" onPress={openSchedule} />
      )}
    </View>
  );
}

/** This week's days, each with how many members shared, above the selected day's reading. */
export function WeekStrip({ group, selectedDate, onSelectDate }: WeekStripProps): ReactElement {
  const styles = useStyles();
  const weekStart = getWeekStart(selectedDate);
  const { data: week } = useSharingWeek(group.id, weekStart);
  const memberIds = useVisibleUserIds(group.memberIds);

  return (
    <Card style={styles.card}>
      <View style={styles.days}>
        {listLocalDates(weekStart, DAYS_PER_WEEK).map((date) => (
          <DayButton
            key={date}
            date={date}
            sharerCount={memberIds.filter((userId) => week?.postIds[userId]?.[date]).length}
            isSelected={date === selectedDate}
            onPress={() => onSelectDate(date)}
          />
        ))}
      </View>
      <Divider />
      <View style={styles.footer}>
        <DayReading group={group} date={selectedDate} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm },
  days: { flexDirection: 'row' },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.tile + 2,
  },
  selectedDay: { backgroundColor: colors.accent },
  count: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  countLabel: { fontSize: 12, lineHeight: 16 },
  hidden: { opacity: 0 },
  footer: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
  reading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  readingTexts: {
    minHeight: SIZE.touchTarget,
    flexGrow: 1,
    flexBasis: 130,
    justifyContent: 'center',
  },
  reference: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  referenceLabel: { flexShrink: 1 },
}));
