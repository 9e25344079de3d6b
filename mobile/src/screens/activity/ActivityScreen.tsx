import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getMonth, shiftMonth } from '@streamside/domain/dates/month';

import { AttendanceCalendar } from '@/components/activity/AttendanceCalendar';
import { MonthlyChart } from '@/components/activity/MonthlyChart';
import { ReviewLinks } from '@/components/activity/ReviewLinks';
import { StreakCard } from '@/components/activity/StreakCard';
import { MyProfileButton } from '@/components/profiles/ProfileLink';
import { Caption } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { InlineError, PendingState } from '@/components/ui/LoadStates';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useActivity, type ActivityRecord } from '@/hooks/activity/useActivity';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';

function ActivityContent({ activity }: { activity: ActivityRecord }): ReactElement {
  const { t } = useTranslation();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = shiftMonth(getMonth(activity.today), monthOffset);
  return (
    <View style={styles.content}>
      <StreakCard activity={activity} />
      <AttendanceCalendar
        activity={activity}
        month={month}
        onMoveMonth={(monthDelta) => setMonthOffset(monthOffset + monthDelta)}
      />
      <MonthlyChart activity={activity} month={month} />
      <ReviewLinks month={month} />
      <Caption isCentered>{t('activity.onlyYou')}</Caption>
    </View>
  );
}

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { activity, error, refresh } = useActivity();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.Activity')}>
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
        <MyProfileButton />
      </TabHeader>
      <ScrollView ref={scrollRef}>
        {activity ? (
          <>
            <InlineError error={error} onRetry={refresh} />
            <ActivityContent activity={activity} />
          </>
        ) : (
          <PendingState error={error} onRetry={refresh} shape="post" count={2} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xl },
});
