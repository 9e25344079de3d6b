import { formatDate, formatShortDate } from './dateText';
import { i18n } from './i18n';

/** "Copy from Jan 3, 10:42 AM" */
export function formatCopyLabel(copiedAt: number): string {
  return i18n.t('notes.copy.label', {
    date: formatShortDate(new Date(copiedAt)),
    time: formatDate(copiedAt, 'time'),
  });
}
