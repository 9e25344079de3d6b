import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/core/useAppNavigation';

import { ShortcutRow } from '../ui/ShortcutRow';

const SHORTCUTS = [
  { screenName: 'SchedulePaste', icon: 'clipboard-outline', labelKey: 'schedules.paste.action' },
  { screenName: 'ScheduleBook', icon: 'book-outline', labelKey: 'schedules.book.action' },
  { screenName: 'ScheduleCopy', icon: 'copy-outline', labelKey: 'schedules.copy.action' },
] as const;

/** Links to the screens that fill many days of a schedule at once. */
export function FillShortcuts({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ShortcutRow
      shortcuts={SHORTCUTS.map(({ screenName, icon, labelKey }) => ({
        icon,
        label: t(labelKey),
        onPress: () => navigation.navigate(screenName, { groupId }),
      }))}
    />
  );
}
