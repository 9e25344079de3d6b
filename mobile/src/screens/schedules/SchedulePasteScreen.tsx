import { getStringAsync } from 'expo-clipboard';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Group } from '@streamside/domain/groups/group';
import {
  MAX_SCHEDULE_TEXT_LENGTH,
  parseReadingSchedule,
} from '@streamside/domain/schedules/parseReadingSchedule';
import { READING_LIMITS } from '@streamside/domain/schedules/reading';
import { listPreviewProblems } from '@streamside/domain/schedules/schedulePreview';
import { truncateText } from '@streamside/domain/text/truncateText';

import { GroupGate } from '@/components/groups/GroupGate';
import { PasteLineEditor } from '@/components/schedules/PasteLineEditor';
import { SchedulePreview } from '@/components/schedules/SchedulePreview';
import { StartDateRow } from '@/components/schedules/StartDateRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RowCard } from '@/components/ui/RowCard';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/core/useAction';
import { useToday } from '@/hooks/core/useClock';
import { useLocale } from '@/hooks/core/useLocale';
import { formatScheduleDate } from '@/i18n/scheduleText';
import { requestConfirmation } from '@/stores/overlayStore';
import type { ScreenProps } from '@/types/routes';

function PasteForm({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const [text, setText] = useState('');
  const [isTooLong, setIsTooLong] = useState(false);
  const [startDate, setStartDate] = useState<string>();
  const [editedLineNumber, setEditedLineNumber] = useState<number>();
  const { days, problems, needsStartDate } = useMemo(() => {
    const schedule = parseReadingSchedule(text, { referenceDate: today, locale, startDate });
    const readingDays = schedule.days.map((day) => ({
      ...day,
      title: truncateText(day.title, READING_LIMITS.titleLength),
      question: '',
    }));
    return { ...schedule, days: readingDays, problems: listPreviewProblems(text, schedule) };
  }, [locale, startDate, text, today]);
  const firstDate = days[0]?.date ?? today;

  function changeText(nextText: string): void {
    const isRefused = nextText.length > MAX_SCHEDULE_TEXT_LENGTH;
    setIsTooLong(isRefused);
    if (isRefused) return;
    setText(nextText);
    setEditedLineNumber(undefined);
  }

  const clipboardPaste = useAction(async () => changeText(await getStringAsync()), {
    worksOffline: true,
  });

  async function confirmSaving(): Promise<boolean> {
    const confirmLabel = t('common.save');
    if (needsStartDate && !startDate) {
      const title = t('schedules.paste.confirmStart', { date: formatScheduleDate(firstDate) });
      if (
        !(await requestConfirmation({ title, message: t('schedules.paste.noDates'), confirmLabel }))
      )
        return false;
    }
    if (problems.length === 0) return true;
    const title = t('schedules.paste.skipProblems', { count: problems.length });
    return requestConfirmation({
      title,
      message: t('schedules.paste.skipProblemsMessage'),
      confirmLabel,
    });
  }

  return (
    <SchedulePreview
      title={t('schedules.paste.action')}
      group={group}
      days={days}
      problems={problems}
      onFixLine={setEditedLineNumber}
      lineEditor={
        editedLineNumber && (
          <PasteLineEditor
            text={text}
            lineNumber={editedLineNumber}
            problems={problems}
            onSubmit={changeText}
          />
        )
      }
      hasUnsavedText={text !== ''}
      confirmSaving={confirmSaving}
    >
      <TextField
        label={t('schedules.paste.label')}
        placeholder={t('schedules.paste.placeholder')}
        value={text}
        errorMessage={
          isTooLong ? t('schedules.paste.tooLong', { count: MAX_SCHEDULE_TEXT_LENGTH }) : undefined
        }
        multiline
        autoCorrect={false}
        onChangeText={changeText}
        style={styles.input}
      />
      {text === '' && (
        <>
          <Button
            label={t('schedules.paste.fromClipboard')}
            icon="clipboard-outline"
            variant="outline"
            onPress={clipboardPaste.run}
          />
          <AppText variant="secondary" color="textSecondary">
            {t('schedules.paste.hint')}
          </AppText>
        </>
      )}
      {text !== '' && days.length + problems.length === 0 && (
        <Notice icon="search-outline" message={t('schedules.paste.nothingFound')} />
      )}
      {needsStartDate && (
        <>
          <Notice icon="calendar-outline" tone="warning" message={t('schedules.paste.noDates')} />
          <RowCard>
            <StartDateRow date={firstDate} onChange={setStartDate} />
          </RowCard>
        </>
      )}
    </SchedulePreview>
  );
}

export function SchedulePasteScreen({ route }: ScreenProps<'SchedulePaste'>): ReactElement {
  return (
    <GroupGate groupId={route.params.groupId}>{(group) => <PasteForm group={group} />}</GroupGate>
  );
}

const styles = StyleSheet.create({ input: { height: 128 } });
