import { doc, type DocumentReference } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import {
  accountStandingSchema,
  type AccountStanding,
} from '@streamside/domain/moderation/restriction';

import { listenToDocument, type Observer, type Unsubscribe } from '../firebase/listeners';
import { commitTransaction } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

function getAccessListRef({ firestore, userId }: ServiceContext): DocumentReference {
  return doc(firestore, COLLECTIONS.accessLists, userId);
}

export function listenToAccountStanding(
  context: ServiceContext,
  { onData, onError }: Observer<AccountStanding>,
): Unsubscribe {
  return listenToDocument(getAccessListRef(context), accountStandingSchema, {
    onData: (standing) => standing && onData(standing),
    onError,
  });
}

/** It uses a transaction, since the listener would answer a plain read and may be behind. */
export function fetchAccountStanding(context: ServiceContext): Promise<AccountStanding> {
  return commitTransaction(context.firestore, async (transaction) => {
    const snapshot = await transaction.get(getAccessListRef(context));
    return accountStandingSchema.parse(snapshot.data() ?? {});
  });
}
