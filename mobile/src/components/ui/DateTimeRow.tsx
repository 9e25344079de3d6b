import { useState, type ReactElement } from 'react';

import type { IconName } from '@/constants/icons';

import { DateTimeDialog, type DateTimeDialogProps } from './DateTimeDialog';
import { ListRow } from './ListRow';

interface DateTimeRowProps extends Omit<DateTimeDialogProps, 'isOpen' | 'onClose'> {
  icon?: IconName;
  /** `value`, formatted. */
  valueText: string;
}

/** A row that shows a date or a time, and opens the system's picker. */
export function DateTimeRow({ icon, valueText, ...dialogProps }: DateTimeRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={dialogProps.title}
        value={valueText}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <DateTimeDialog {...dialogProps} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
