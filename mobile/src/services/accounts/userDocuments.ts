import { doc, type DocumentData } from 'firebase/firestore';
import type { z } from 'zod';

import type { CollectionName } from '@streamside/domain/collections';

import { listenToDocument, type Observer, type Unsubscribe } from '../firebase/listeners';
import { commitTransaction, fetchDocument } from '../firebase/requests';
import type { ServiceContext } from '../firebase/serviceContext';

/** A collection that holds one document for each user, keyed by their id. */
export interface UserDocumentSource<Data> {
  collectionName: CollectionName;
  schema: z.ZodType<Data>;
}

export function fetchUserDocument<Data>(
  { firestore, userId }: ServiceContext,
  { collectionName, schema }: UserDocumentSource<Data>,
): Promise<Data | null> {
  return fetchDocument(doc(firestore, collectionName, userId), schema);
}

export function listenToUserDocument<Data>(
  { firestore, userId }: ServiceContext,
  { collectionName, schema }: UserDocumentSource<Data>,
  observer: Observer<Data | null>,
): Unsubscribe {
  return listenToDocument(doc(firestore, collectionName, userId), schema, observer);
}

export function updateUserDocument(
  { firestore, userId }: ServiceContext,
  collectionName: CollectionName,
  patch: DocumentData,
): Promise<void> {
  return commitTransaction(firestore, (transaction) => {
    transaction.update(doc(firestore, collectionName, userId), patch);
  });
}
