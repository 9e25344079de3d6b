import {
  accountStandingSchema,
  isDailyLimitActive,
  type AccountStanding,
} from '@streamside/domain/moderation/restriction';

import { isNetworkError } from '@/services/firebase/errors';
import {
  fetchAccountStanding,
  listenToAccountStanding,
} from '@/services/moderation/accountStanding';

import type { LiveQuery } from '../core/liveQueries';
import { getSessionQuery, type StoreContext } from '../core/storeContext';

// The server's clock ends the limit, and the device's may be ahead of it.
const MAX_CLOCK_SKEW_MS = 3_600_000;

export interface StandingStore extends LiveQuery<AccountStanding> {
  /** Reads the server's verdict. Resolves to true only if it confirms that no daily limit applies. */
  checkAllowance(): Promise<boolean>;
}

export function createStandingStore(context: Omit<StoreContext, 'standing'>): StandingStore {
  const standing = getSessionQuery(
    context,
    'standing',
    accountStandingSchema,
    listenToAccountStanding,
  );
  return {
    ...standing,
    async checkAllowance() {
      try {
        const currentStanding = await fetchAccountStanding(context);
        standing.setData(currentStanding);
        return !isDailyLimitActive(currentStanding, Date.now() - MAX_CLOCK_SKEW_MS);
      } catch (error) {
        if (!isNetworkError(error)) context.dependencies.errorReporter.reportError(error);
        return false;
      }
    },
  };
}
