import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseLocalDate, toLocalDate } from '@streamside/domain/dates/localDate';

import { formatScheduleDate } from '@/i18n/scheduleText';

import { DateTimeDialog } from '../ui/DateTimeDialog';
import { ListRow } from '../ui/ListRow';

export function StartDateRow({
  date,
  onChange,
}: {
  date: string;
  onChange(date: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="calendar-outline"
        title={t('schedules.startDate')}
        value={formatScheduleDate(date)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <DateTimeDialog
        isOpen={isOpen}
        mode="date"
        title={t('schedules.startDate')}
        value={parseLocalDate(date)}
        onChange={(value) => onChange(toLocalDate(value))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
