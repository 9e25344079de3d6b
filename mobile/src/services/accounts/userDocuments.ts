import { doc, type DocumentData } from 'firebase/firestore';
import type { z } from 'zod';

import { selectNewerFields, type TimedFields } from '@streamside/domain/accounts/settingChanges';
import type { CollectionName } from '@streamside/domain/collections';

import { listenToDocument, type Observer, type Unsubscribe } from '../firebase/listeners';
import { commitTransaction, fetchDocument, parseSnapshot } from '../firebase/requests';
import { fetchCommittedDocument } from '../firebase/revisions';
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

export function fetchCommittedUserDocument<Data>(
  { firestore, userId }: ServiceContext,
  { collectionName, schema }: UserDocumentSource<Data>,
): Promise<Data> {
  return fetchCommittedDocument(doc(firestore, collectionName, userId), schema);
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

/** Writes the fields of `patch` that no device has changed since, and returns the document. */
export function writeNewerFields<Data extends TimedFields>(
  { firestore, userId }: ServiceContext,
  { collectionName, schema }: UserDocumentSource<Data>,
  patch: TimedFields,
): Promise<Data | null> {
  const ref = doc(firestore, collectionName, userId);
  return commitTransaction(firestore, async (transaction) => {
    const stored = parseSnapshot(await transaction.get(ref), schema);
    if (!stored) return null;
    const update = selectNewerFields(patch, stored);
    transaction.update(ref, update as DocumentData);
    return { ...stored, ...update };
  });
}
