import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonth } from '@streamside/domain/dates/month';
import type { Group } from '@streamside/domain/groups/group';
import {
  createEmptyDay,
  READING_LIMITS,
  type ReadingDay,
} from '@streamside/domain/schedules/reading';

import { GroupGate } from '@/components/groups/GroupGate';
import { PassageListField } from '@/components/schedules/PassageListField';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useAction, useConfirmedAction } from '@/hooks/core/useAction';
import { useDiscardGuard } from '@/hooks/core/useDiscardGuard';
import { useTextForm } from '@/hooks/core/useTextForm';
import { useReadings } from '@/hooks/schedules/useReadings';
import { useSaveReadings } from '@/hooks/schedules/useSaveReadings';
import { formatScheduleDate } from '@/i18n/scheduleText';
import type { ScreenProps } from '@/types/routes';

function DayForm({ groupId, day }: { groupId: string; day: ReadingDay }): ReactElement {
  const { t } = useTranslation();
  const saveReadings = useSaveReadings(groupId);
  const [passageRefs, setPassageRefs] = useState(day.passageRefs);
  const form = useTextForm(
    { title: day.title, question: day.question },
    { title: [0, READING_LIMITS.titleLength], question: [0, READING_LIMITS.questionLength] },
  );
  const leaveScreen = useDiscardGuard(
    form.hasChanges || passageRefs.join() !== day.passageRefs.join(),
  );

  async function saveDay(nextDay: ReadingDay): Promise<void> {
    await saveReadings([nextDay]);
    leaveScreen();
  }

  const submit = useAction(saveDay, { errorDisplay: 'inline' });
  const clearing = useConfirmedAction(
    {
      title: t('schedules.day.clearTitle'),
      message: t('schedules.day.clearMessage'),
      confirmLabel: t('schedules.clear'),
      isDestructive: true,
    },
    () => saveDay(createEmptyDay(day.date)),
  );

  function handleSubmit(): void {
    const texts = form.validate();
    if (texts && passageRefs.length > 0) void submit.run({ date: day.date, passageRefs, ...texts });
  }

  return (
    <FormScreen
      title={formatScheduleDate(day.date)}
      errorMessage={submit.errorMessage}
      submit={{ label: t('common.save'), isBusy: submit.isPending, onPress: handleSubmit }}
    >
      <PassageListField
        passageRefs={passageRefs}
        errorMessage={
          form.isSubmitted && passageRefs.length === 0
            ? t('schedules.day.passageRequired')
            : undefined
        }
        onChange={setPassageRefs}
      />
      <TextField
        label={t('schedules.day.title')}
        isOptional
        returnKeyType="done"
        {...form.bindField('title')}
      />
      <TextField
        label={t('schedules.day.question')}
        placeholder={t('schedules.day.questionPlaceholder')}
        isOptional
        multiline
        {...form.bindField('question')}
      />
      {day.passageRefs.length > 0 && (
        <Button
          label={t('schedules.day.clear')}
          variant="danger"
          isBusy={clearing.isPending}
          onPress={clearing.run}
        />
      )}
    </FormScreen>
  );
}

/** The schedule screen opens this one only once the day's month is loaded. */
function StoredDayForm({ group, date }: { group: Group; date: string }): ReactElement {
  const { readings } = useReadings([group], [getMonth(date)]);
  const day = readings.find((reading) => reading.date === date) ?? createEmptyDay(date);
  return <DayForm groupId={group.id} day={day} />;
}

export function ReadingDayScreen({ route }: ScreenProps<'ReadingDay'>): ReactElement {
  const { groupId, date } = route.params;
  return (
    <GroupGate groupId={groupId}>
      {(group) => <StoredDayForm group={group} date={date} />}
    </GroupGate>
  );
}
