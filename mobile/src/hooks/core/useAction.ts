import { onlineManager } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { i18n } from '@/i18n/i18n';
import { getFailureReason, isNetworkError, isPermissionDenied } from '@/services/firebase/errors';
import { showToast } from '@/stores/overlayStore';

import { useAppStore } from './appContexts';
import { describeError } from './describeError';

export interface Action<Args extends unknown[]> {
  /** Resolves to whether it succeeded. A call while another is pending does nothing. */
  run(...args: Args): Promise<boolean>;
  isPending: boolean;
  /** Set only with `errorDisplay: 'inline'`. */
  errorMessage: string | undefined;
  clearError(): void;
}

interface ActionOptions {
  errorDisplay?: 'toast' | 'inline';
  /** Unless true, the action refuses offline with the reason. */
  worksOffline?: boolean;
}

/** Wraps something that the user asks for and waits on: its busy state and its error. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
  { errorDisplay = 'toast', worksOffline = false }: ActionOptions = {},
): Action<Args> {
  const { errorReporter } = useAppStore().dependencies;
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isRunningRef = useRef(false);
  const showError = errorDisplay === 'toast' ? showToast : setErrorMessage;

  async function run(...args: Args): Promise<boolean> {
    if (isRunningRef.current) return false;
    if (!worksOffline && !onlineManager.isOnline()) {
      showError(i18n.t('common.needsConnection'));
      return false;
    }
    isRunningRef.current = true;
    setIsPending(true);
    setErrorMessage(undefined);
    try {
      await perform(...args);
      return true;
    } catch (error) {
      const isExpected =
        getFailureReason(error) || isNetworkError(error) || isPermissionDenied(error);
      if (!isExpected) errorReporter.reportError(error);
      showError(describeError(error));
      return false;
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, errorMessage, clearError: () => setErrorMessage(undefined) };
}
