import { deleteAccountContract } from '@streamside/domain/accounts/accountCallables';

import { getFailureReason } from '../firebase/errors';
import { invokeCallable } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

export async function requestAccountDeletion(context: ServiceContext): Promise<void> {
  try {
    await invokeCallable(context, deleteAccountContract, {});
  } catch (error) {
    // An earlier request succeeded, and its response was lost.
    if (getFailureReason(error) !== 'accountMissing') throw error;
  }
}
