import { onlineManager, QueryClient, useMutation } from '@tanstack/react-query';
import { use, useId } from 'react';

import {
  getFailureReason,
  isNetworkError,
  isPermissionDenied,
  OfflineError,
} from '@/services/firebase/errors';
import { requestConfirmation, showToast, type Confirmation } from '@/stores/overlayStore';

import { SessionContext, useAppStore } from './appContexts';
import { describeError } from './describeError';
import { describeRestriction } from '../moderation/describeRestriction';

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

// Actions also run before sign-in, where no session provides a client.
const actionClient = new QueryClient();

/** Wraps something that the user asks for and waits on: its busy state and its error. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
  { errorDisplay = 'toast', worksOffline = false }: ActionOptions = {},
): Action<Args> {
  const { errorReporter } = useAppStore().dependencies;
  const session = use(SessionContext);
  const describeFailure = (cause: unknown): string =>
    describeRestriction(session, cause) ?? describeError(cause);
  const mutationKey = [useId()];
  const { mutateAsync, isPending, error, reset } = useMutation(
    {
      mutationKey,
      networkMode: 'always',
      gcTime: 0,
      async mutationFn(runAction: () => Promise<unknown>) {
        if (!worksOffline && !onlineManager.isOnline()) throw new OfflineError();
        await runAction();
      },
      onError(cause) {
        const isExpected =
          getFailureReason(cause) || isNetworkError(cause) || isPermissionDenied(cause);
        if (!isExpected) errorReporter.reportError(cause);
        if (errorDisplay === 'toast') showToast(describeFailure(cause));
      },
    },
    actionClient,
  );
  const isRunning = (): boolean => actionClient.isMutating({ mutationKey }) > 0;

  return {
    isPending,
    errorMessage: error && errorDisplay === 'inline' ? describeFailure(error) : undefined,
    clearError() {
      if (error) reset();
    },
    run: async (...args) =>
      !isRunning() &&
      mutateAsync(() => perform(...args)).then(
        () => true,
        () => false,
      ),
  };
}

/** An online-only action that asks first. It is pending only after the user has confirmed. */
export function useConfirmedAction(
  confirmation: Confirmation,
  perform: () => Promise<unknown>,
): Action<[]> {
  const action = useAction(perform);
  return {
    ...action,
    async run() {
      // Offline, the action refuses with its reason, so there is nothing to confirm.
      const canRun = !onlineManager.isOnline() || (await requestConfirmation(confirmation));
      return canRun && action.run();
    },
  };
}
