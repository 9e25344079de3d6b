import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { UserSettings } from '@streamside/domain/accounts/userSettings';

import { getCurrentLocale } from '@/i18n/i18n';
import { initializeAccount } from '@/services/accounts/account';
import { isAuthenticated } from '@/services/accounts/authState';
import { getFailureReason } from '@/services/firebase/errors';

import { useAppStore, useSession } from '../core/appContexts';
import type { LoadState } from '../core/useLiveQuery';

type AccountStage = 'loading' | 'setup' | 'ready';

interface AccountStartup extends LoadState {
  stage: AccountStage;
}

function getStage(settings: UserSettings | null | undefined): AccountStage {
  if (!settings) return 'loading';
  return settings.guidelinesAcceptedAt && settings.faithRecordsConsentedAt ? 'ready' : 'setup';
}

/** With settings on the device the account opens at once; without, it is initialized first. */
export function useAccountStartup(): AccountStartup {
  const { signOut } = useAppStore();
  const session = useSession();
  const stage = useStore(session.settings.state, getStage);
  const isLoaded = stage !== 'loading';
  const isDocumentDeleted = useStore(session.settings.state, (settings) => settings === null);

  const { error, refetch, isFetching } = useQuery({
    queryKey: ['accountStartup'],
    enabled: !isLoaded && !isDocumentDeleted,
    retry: false,
    async queryFn() {
      if (await isAuthenticated(session)) {
        await initializeAccount(session, getCurrentLocale());
        await session.settings.fetchDocument();
      }
      return null;
    },
  });

  useEffect(() => (isLoaded ? session.startSync() : undefined), [isLoaded, session]);

  const isAccountDeleted = isDocumentDeleted || getFailureReason(error) === 'accountDeleted';
  useEffect(() => {
    if (!isAccountDeleted) return;
    signOut({ isAccountDeleted }).catch(session.dependencies.errorReporter.reportError);
  }, [isAccountDeleted, session, signOut]);

  return { stage, error: isFetching ? null : error, retry: () => void refetch() };
}
