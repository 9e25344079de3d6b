import {
  doc,
  serverTimestamp,
  type DocumentData,
  type DocumentReference,
} from 'firebase/firestore';
import type { z } from 'zod';

import type { MirrorSource } from './changedRecords';
import { commitTransaction, parseSnapshot } from './requests';
import type { ServiceContext } from './serviceContext';

export interface RevisionedRecord {
  id: string;
  status: string;
  revision: number;
  writeId: string;
  deviceId: string;
  updatedAt: number;
}

export interface RevisionStamp {
  writeId: string;
  deviceId: string;
  /** The revision that the user's edit started from; 0 for a new document. */
  baseRevision: number;
}

export interface RevisionResult<Stored> {
  /** True when another device changed the document since `baseRevision`; nothing was written. */
  isConflict: boolean;
  stored: Stored;
}

/** `update` keeps the fields that the server wrote; `replace` drops them. */
export interface DocumentChange {
  mode: 'update' | 'replace';
  data: DocumentData;
}

export interface RecordSource<Stored, Fields> extends MirrorSource<Stored> {
  createChange(ownerId: string, fields: Fields, stored: Stored | null): DocumentChange;
}

export function isConflicting(stored: RevisionedRecord, stamp: RevisionStamp): boolean {
  return (
    stored.status === 'deleted' ||
    (stored.revision !== stamp.baseRevision && stored.deviceId !== stamp.deviceId)
  );
}

/** Writes the next revision exactly once, a tombstone for null `fields`, and returns what is stored. */
export async function writeRevision<Stored extends RevisionedRecord, Fields>(
  { firestore, userId }: ServiceContext,
  { collectionName, ownerField, schema, createChange }: RecordSource<Stored, Fields>,
  documentId: string,
  fields: Fields | null,
  stamp: RevisionStamp,
): Promise<RevisionResult<Stored>> {
  const ref = doc(firestore, collectionName, documentId);
  const resultWithoutWrite = await commitTransaction(ref.firestore, async (transaction) => {
    const stored = parseSnapshot(await transaction.get(ref), schema);
    if (stored?.writeId === stamp.writeId) return { isConflict: false, stored };
    if (stored && isConflicting(stored, stamp)) return { isConflict: true, stored };

    const { mode, data } = fields
      ? createChange(userId, fields, stored)
      : { mode: 'replace', data: { [ownerField]: userId, status: 'deleted' } };
    const revisionData = {
      ...data,
      revision: (stored?.revision ?? 0) + 1,
      writeId: stamp.writeId,
      deviceId: stamp.deviceId,
      updatedAt: serverTimestamp(),
    };
    if (mode === 'update') transaction.update(ref, revisionData);
    else transaction.set(ref, revisionData);
    return null;
  });
  return (
    resultWithoutWrite ?? { isConflict: false, stored: await fetchCommittedDocument(ref, schema) }
  );
}

/**
 * Reads the server timestamps of a committed write. It uses a transaction, since a plain read is
 * answered by an open listener, which may not have seen the commit yet.
 */
export async function fetchCommittedDocument<Stored>(
  ref: DocumentReference,
  schema: z.ZodType<Stored>,
): Promise<Stored> {
  const stored = await commitTransaction(ref.firestore, async (transaction) =>
    parseSnapshot(await transaction.get(ref), schema),
  );
  if (!stored) throw new Error(`The document (${ref.path}) is absent after its commit`);
  return stored;
}

/** The same for every retry and later save of one edit, so that a conflict makes one copy. */
export function getConflictCopyId(
  documentId: string,
  stamp: Pick<RevisionStamp, 'deviceId' | 'baseRevision'>,
): string {
  return `${documentId.slice(-40)}-${stamp.deviceId.slice(0, 8)}-${stamp.baseRevision}`;
}
