import { collection, doc, limit, orderBy, query, where, type Query } from 'firebase/firestore';

import { COLLECTIONS, createCompositeId } from '@streamside/domain/collections';
import { readMarkSchema, type ReadMark } from '@streamside/domain/conversations/readMark';

import { MAX_LISTED_CONVERSATIONS } from './conversations';
import { listenToQuery, type Observer, type Unsubscribe } from '../firebase/listeners';
import { commitTransaction, fetchDocuments, parseSnapshot } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';
import { createTimestamp } from '../firebase/timestamps';

// More than the listed conversations, since a partly read one has an older mark.
const MAX_READ_MARKS = 3 * MAX_LISTED_CONVERSATIONS;

function createReadMarksQuery({ firestore, userId }: ServiceContext): Query {
  return query(
    collection(firestore, COLLECTIONS.readMarks),
    where('userId', '==', userId),
    orderBy('lastReadAt', 'desc'),
    limit(MAX_READ_MARKS),
  );
}

export function listenToReadMarks(
  context: ServiceContext,
  observer: Observer<ReadMark[]>,
): Unsubscribe {
  return listenToQuery(createReadMarksQuery(context), readMarkSchema, observer);
}

export function fetchReadMarks(context: ServiceContext): Promise<ReadMark[]> {
  return fetchDocuments(createReadMarksQuery(context), readMarkSchema);
}

/** Never moves the mark back, so a device that was offline cannot undo another one's reading. */
export function advanceReadMark(
  { firestore, userId }: ServiceContext,
  { conversationId, lastReadAt }: ReadMark,
): Promise<ReadMark> {
  const ref = doc(firestore, COLLECTIONS.readMarks, createCompositeId(conversationId, userId));
  return commitTransaction(firestore, async (transaction) => {
    const stored = parseSnapshot(await transaction.get(ref), readMarkSchema);
    if (stored && stored.lastReadAt >= lastReadAt) return stored;
    transaction.set(ref, { conversationId, userId, lastReadAt: createTimestamp(lastReadAt) });
    return { conversationId, lastReadAt };
  });
}
