import { useTranslation } from 'react-i18next';

import type { ReadingDay } from '@streamside/domain/schedules/reading';
import { setGroupReadingsContract } from '@streamside/domain/schedules/scheduleCallables';

import { invokeCallable } from '@/services/firebase/requests';
import { showToast } from '@/stores/overlayStore';

import { useSession } from '../core/appContexts';
import { useLocale } from '../core/useLocale';

/** Returns a function that stores `days` in the group's schedule and says so. */
export function useSaveReadings(groupId: string): (days: ReadingDay[]) => Promise<void> {
  const { t } = useTranslation();
  const session = useSession();
  const passageLocale = useLocale();
  return async (days) => {
    await invokeCallable(session, setGroupReadingsContract, {
      groupId,
      passageLocale,
      days: days.map(({ date, passageRefs, title, question }) => ({
        date,
        passageRefs,
        title,
        question,
      })),
    });
    const savedCount = days.filter(({ passageRefs }) => passageRefs.length > 0).length;
    showToast(
      savedCount > 0 ? t('schedules.saved', { count: savedCount }) : t('schedules.cleared'),
    );
  };
}
