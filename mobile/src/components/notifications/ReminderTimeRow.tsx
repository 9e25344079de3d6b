import { useState, type ReactElement } from 'react';

import { formatTimeOfDay, parseTimeOfDay, toTimeOfDay } from '@/hooks/notifications/timeOfDay';

import { DateTimeDialog } from '../ui/DateTimeDialog';
import { ListRow } from '../ui/ListRow';

interface ReminderTimeRowProps {
  title: string;
  /** As `HH:mm`. */
  timeOfDay: string;
  onChange(timeOfDay: string): void;
}

export function ReminderTimeRow({
  title,
  timeOfDay,
  onChange,
}: ReminderTimeRowProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="time-outline"
        title={title}
        value={formatTimeOfDay(timeOfDay)}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      <DateTimeDialog
        isOpen={isPickerOpen}
        mode="time"
        title={title}
        value={parseTimeOfDay(timeOfDay)}
        onChange={(date) => onChange(toTimeOfDay(date))}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
