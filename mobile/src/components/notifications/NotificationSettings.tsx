import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  REMINDER_KINDS,
  REMINDER_TIME_FIELDS,
  type ReminderKind,
} from '@streamside/domain/notifications/reminders';

import { useSession } from '@/hooks/core/appContexts';
import { formatTimeOfDay, parseTimeOfDay, toTimeOfDay } from '@/hooks/notifications/timeOfDay';
import {
  requestNotificationPermission,
  useNotificationPermission,
} from '@/hooks/notifications/useNotificationPermission';

import { PermissionNotice } from './PermissionNotice';
import { DateTimeRow } from '../ui/DateTimeRow';
import { PendingState } from '../ui/LoadStates';
import { RowCard } from '../ui/RowCard';
import { SwitchRow } from '../ui/SwitchRow';

const REMINDER_ICONS = { dailyWord: 'sunny-outline', meditationReminder: 'alarm-outline' } as const;

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { state, updateFields, retry } = session.notificationPrefs;
  const prefs = useStore(state);
  const permission = useNotificationPermission();
  if (!prefs) return <PendingState error={null} onRetry={retry} />;

  function handleToggle(field: ReminderKind | 'activity', isOn: boolean): void {
    updateFields({ [field]: isOn });
    if (!isOn) return;
    if (field !== 'activity') updateFields({ hasSeenReminderOffer: true });
    requestNotificationPermission(session);
  }

  const isAnyOn = prefs.activity || REMINDER_KINDS.some((kind) => prefs[kind]);
  const isNoticeShown = permission === 'denied' || (permission === 'undetermined' && isAnyOn);

  return (
    <RowCard>
      {isNoticeShown && <PermissionNotice permission={permission} />}
      {REMINDER_KINDS.map((kind) => [
        <SwitchRow
          key="switch"
          icon={REMINDER_ICONS[kind]}
          title={t(`alerts.toggles.${kind}`)}
          isOn={prefs[kind]}
          onChange={(isOn) => handleToggle(kind, isOn)}
        />,
        prefs[kind] && (
          <DateTimeRow
            key="time"
            icon="time-outline"
            mode="time"
            title={t(`alerts.times.${kind}`)}
            value={parseTimeOfDay(prefs[REMINDER_TIME_FIELDS[kind]])}
            valueText={formatTimeOfDay(prefs[REMINDER_TIME_FIELDS[kind]])}
            onChange={(date) => updateFields({ [REMINDER_TIME_FIELDS[kind]]: toTimeOfDay(date) })}
          />
        ),
      ])}
      <SwitchRow
        icon="heart-outline"
        title={t('alerts.toggles.activity')}
        subtitle={t('alerts.activityDescription')}
        isOn={prefs.activity}
        onChange={(isOn) => handleToggle('activity', isOn)}
      />
    </RowCard>
  );
}
