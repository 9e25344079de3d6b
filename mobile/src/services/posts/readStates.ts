import { doc, type DocumentReference } from 'firebase/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import {
  EMPTY_READ_STATE,
  mergeReadStates,
  readStateSchema,
  type ReadState,
} from '@streamside/domain/posts/readState';

import { listenToDocument, type Observer, type Unsubscribe } from '../firebase/listeners';
import { commitTransaction, fetchDocument, parseSnapshot } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

function getReadStateRef({ firestore, userId }: ServiceContext): DocumentReference {
  return doc(firestore, COLLECTIONS.readStates, userId);
}

export function listenToReadState(
  context: ServiceContext,
  { onData, onError }: Observer<ReadState>,
): Unsubscribe {
  return listenToDocument(getReadStateRef(context), readStateSchema, {
    onData: (readState) => onData(readState ?? EMPTY_READ_STATE),
    onError,
  });
}

export async function fetchReadState(context: ServiceContext): Promise<ReadState> {
  return (await fetchDocument(getReadStateRef(context), readStateSchema)) ?? EMPTY_READ_STATE;
}

/** Merges, so that a device that was offline cannot undo another one's reading. */
export function addToReadState(context: ServiceContext, additions: ReadState): Promise<ReadState> {
  const ref = getReadStateRef(context);
  return commitTransaction(context.firestore, async (transaction) => {
    const stored = parseSnapshot(await transaction.get(ref), readStateSchema);
    const readState = mergeReadStates(stored ?? EMPTY_READ_STATE, additions);
    transaction.set(ref, readState);
    return readState;
  });
}
