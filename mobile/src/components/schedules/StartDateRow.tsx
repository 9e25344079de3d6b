import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseLocalDate, toLocalDate } from '@streamside/domain/dates/localDate';

import { formatScheduleDate } from '@/i18n/scheduleText';

import { DateTimeRow } from '../ui/DateTimeRow';

export function StartDateRow({
  date,
  onChange,
}: {
  date: string;
  onChange(date: string): void;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <DateTimeRow
      icon="calendar-outline"
      mode="date"
      title={t('schedules.startDate')}
      value={parseLocalDate(date)}
      valueText={formatScheduleDate(date)}
      onChange={(value) => onChange(toLocalDate(value))}
    />
  );
}
