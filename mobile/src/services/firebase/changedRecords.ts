import { collection, doc, documentId, orderBy, query, startAfter, where } from 'firebase/firestore';
import { z } from 'zod';

import type { CollectionName } from '@streamside/domain/collections';

import { listenToDocument, type Observer, type Unsubscribe } from './listeners';
import { fetchPage } from './requests';
import type { ServiceContext } from './serviceContext';
import { createTimestamp } from './timestamps';

export const SYNC_PAGE_SIZE = 200;

export const syncCursorSchema = z.object({ updatedAt: z.number(), id: z.string() });
export type SyncCursor = z.infer<typeof syncCursorSchema>;

export interface MirrorSource<Stored> {
  collectionName: CollectionName;
  ownerField: string;
  schema: z.ZodType<Stored>;
}

/** One page of the user's own documents that changed after `cursor`, tombstones included. */
export function fetchChangedRecords<Stored>(
  { firestore, userId }: ServiceContext,
  { collectionName, ownerField, schema }: MirrorSource<Stored>,
  cursor: SyncCursor | undefined,
): Promise<Stored[]> {
  return fetchPage(
    query(
      collection(firestore, collectionName),
      where(ownerField, '==', userId),
      orderBy('updatedAt'),
      orderBy(documentId()),
      ...(cursor ? [startAfter(createTimestamp(cursor.updatedAt), cursor.id)] : []),
    ),
    schema,
    SYNC_PAGE_SIZE,
  );
}

export function listenToRecord<Stored>(
  { firestore }: ServiceContext,
  { collectionName, schema }: MirrorSource<Stored>,
  recordId: string,
  observer: Observer<Stored | null>,
): Unsubscribe {
  return listenToDocument(doc(firestore, collectionName, recordId), schema, observer);
}
