import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMonth, parseMonth, shiftMonth } from '@streamside/domain/dates/month';
import type { Group } from '@streamside/domain/groups/group';
import { createEmptyDay, isEditableDate } from '@streamside/domain/schedules/reading';

import { GroupGate } from '@/components/groups/GroupGate';
import { FillShortcuts } from '@/components/schedules/FillShortcuts';
import { PeriodSwitcher } from '@/components/schedules/PeriodSwitcher';
import { ScheduleMonth } from '@/components/schedules/ScheduleMonth';
import { Caption } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_GUTTER } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import { useConfirmedAction } from '@/hooks/core/useAction';
import { useToday } from '@/hooks/core/useClock';
import { useReadings } from '@/hooks/schedules/useReadings';
import { useSaveReadings } from '@/hooks/schedules/useSaveReadings';
import { formatDate } from '@/i18n/dateText';
import { showMenu } from '@/stores/overlayStore';
import type { ScreenProps } from '@/types/routes';

const MAX_MONTH_OFFSET = 12;

function Schedule({
  group,
  requestedMonth,
}: {
  group: Group;
  requestedMonth?: string;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const currentMonth = getMonth(today);
  const month = requestedMonth ?? currentMonth;
  const navigation = useNavigation<ScreenProps<'ReadingSchedule'>['navigation']>();
  const canEdit = group.leaderIds.includes(useSession().userId);
  const schedule = useReadings([group], [month]);
  const saveReadings = useSaveReadings(group.id);
  const monthName = formatDate(parseMonth(month), 'monthYear');
  const editableDates = schedule.readings
    .map(({ date }) => date)
    .filter((date) => isEditableDate(date, today));

  const clearing = useConfirmedAction(
    {
      title: t('schedules.clearMonthTitle', { month: monthName }),
      message: t('schedules.clearMonthMessage', { count: editableDates.length }),
      confirmLabel: t('schedules.clear'),
      isDestructive: true,
    },
    () => saveReadings(editableDates.map(createEmptyDay)),
  );

  function openMenu(): void {
    showMenu({
      title: monthName,
      actions: [
        {
          label: t('schedules.clearMonth'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: clearing.run,
        },
      ],
    });
  }

  return (
    <Screen>
      <StackHeader
        title={t(group.isPersonal ? 'schedules.mine' : 'schedules.title')}
        subtitle={!group.isPersonal && <Caption numberOfLines={1}>{group.name}</Caption>}
        trailing={
          canEdit &&
          editableDates.length > 0 && (
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common.more')}
              isDisabled={clearing.isPending}
              onPress={openMenu}
            />
          )
        }
      />
      <OfflineBanner />
      <View style={styles.header}>
        {canEdit && <FillShortcuts groupId={group.id} />}
        <PeriodSwitcher
          title={monthName}
          previous={{
            label: t('schedules.previousMonth'),
            isDisabled: month <= shiftMonth(currentMonth, -MAX_MONTH_OFFSET),
          }}
          next={{
            label: t('schedules.nextMonth'),
            isDisabled: month >= shiftMonth(currentMonth, MAX_MONTH_OFFSET),
          }}
          onStep={(offset) => navigation.setParams({ month: shiftMonth(month, offset) })}
        />
      </View>
      <ScheduleMonth
        key={month}
        groupId={group.id}
        month={month}
        schedule={schedule}
        canEdit={canEdit}
      />
    </Screen>
  );
}

export function ReadingScheduleScreen({ route }: ScreenProps<'ReadingSchedule'>): ReactElement {
  const { groupId, month } = route.params;
  return (
    <GroupGate groupId={groupId}>
      {(group) => <Schedule group={group} requestedMonth={month} />}
    </GroupGate>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SCREEN_GUTTER } });
