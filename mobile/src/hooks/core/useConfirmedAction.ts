import { onlineManager } from '@tanstack/react-query';

import { requestConfirmation, type Confirmation } from '@/stores/overlayStore';

import { useAction, type Action } from './useAction';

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
