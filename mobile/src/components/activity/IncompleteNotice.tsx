import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSession } from '@/hooks/core/appContexts';

import { Notice } from '../ui/Notice';

/** For a screen that is computed from the user's posts, until the device holds all of them. */
export function IncompleteNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isComplete = useStore(useSession().posts.mirror.status, (status) => status.isComplete);
  return isComplete ? null : (
    <Notice icon="cloud-download-outline" message={t('journal.incomplete')} />
  );
}
