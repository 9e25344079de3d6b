import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { ActivityRecord } from '@/hooks/activity/useActivity';
import { useTheme } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';

import { AppText, Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

export function StreakCard({ activity }: { activity: ActivityRecord }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tints } = useTheme();
  const navigation = useAppNavigation();
  const { currentStreak, longestStreak, recordCountsByDate, today } = activity;
  const isTodayRecorded = recordCountsByDate.has(today);
  const isBroken = currentStreak === 0 && longestStreak > 0;

  function getTitle(): string {
    if (currentStreak > 0) return t('activity.streak', { count: currentStreak });
    return t(isBroken ? 'activity.freshStart' : 'activity.firstDay');
  }

  function getStatus(): string {
    if (isTodayRecorded) return t('activity.todayRecorded');
    return t(isBroken ? 'activity.freshStartMessage' : 'activity.todayOpen');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon="water" />
        <View accessible style={styles.texts}>
          <AppText variant="heading">{getTitle()}</AppText>
          <View style={styles.status}>
            {isTodayRecorded && (
              <Icon name="checkmark-circle" size={15} tintColor={tints.grace.foreground} />
            )}
            <AppText variant="secondary" color="textSecondary" style={styles.texts}>
              {getStatus()}
            </AppText>
          </View>
        </View>
        <View
          accessible
          aria-label={t('activity.longestDays', { count: longestStreak })}
          style={styles.longest}
        >
          <AppText variant="heading">{longestStreak}</AppText>
          <Caption>{t('activity.longest')}</Caption>
        </View>
      </View>
      {!isTodayRecorded && (
        <Button
          label={t('activity.writeToday')}
          variant="accent"
          size="small"
          onPress={() => navigation.navigate('MeditationComposer')}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  longest: {
    alignItems: 'flex-end',
    paddingLeft: SPACING.md,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
}));
