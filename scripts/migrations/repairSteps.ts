import type { DocumentData } from 'firebase/firestore';
import { FieldValue } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { COLLECTIONS, type CollectionName } from '@streamside/domain/collections';
import { idSchema, isBlank, localDateSchema } from '@streamside/domain/fields';

import type { MigrationStep } from './migrationStep';

type FindRepairs = (data: DocumentData) => DocumentData;

/** The fields among `fieldNames` that hold an invalid item, each without those items. */
function filterLists(
  data: DocumentData,
  fieldNames: string[],
  itemSchema: z.ZodType,
): DocumentData {
  const repairs: DocumentData = {};
  for (const fieldName of fieldNames) {
    const items: unknown[] = data[fieldName] ?? [];
    const validItems = items.filter((item) => itemSchema.safeParse(item).success);
    if (validItems.length < items.length) repairs[fieldName] = validItems;
  }
  return repairs;
}

function createRepairStep(collectionName: CollectionName, findRepairs: FindRepairs): MigrationStep {
  return {
    description: `Repair malformed fields in ${collectionName}`,
    queryDocuments: (firestore) =>
      collectionName === COLLECTIONS.comments
        ? firestore.collectionGroup(collectionName)
        : firestore.collection(collectionName),
    isPending: (snapshot) => Object.keys(findRepairs(snapshot.data())).length > 0,
    migrateDocument(snapshot) {
      // A device's mirror reads only the documents whose `updatedAt` moved.
      const syncFields = snapshot.get('updatedAt') && { updatedAt: FieldValue.serverTimestamp() };
      const fields = { ...findRepairs(snapshot.data()), ...syncFields };
      return snapshot.ref.update(fields, { lastUpdateTime: snapshot.updateTime });
    },
  };
}

/** For values that the rules of format version 1 accepted, and that the app cannot parse or show. */
export const REPAIR_STEPS: MigrationStep[] = [
  createRepairStep(COLLECTIONS.userSettings, (data) =>
    filterLists(data, ['mutedConversationIds', 'lastTargetGroupIds'], idSchema),
  ),
  createRepairStep(COLLECTIONS.posts, (data) => filterLists(data, ['targetGroupIds'], idSchema)),
  createRepairStep(COLLECTIONS.sermonNotes, (data) =>
    filterLists(data, ['localDates'], localDateSchema),
  ),
  createRepairStep(COLLECTIONS.comments, ({ parentCommentId }) =>
    parentCommentId === null || typeof parentCommentId === 'string'
      ? {}
      : { parentCommentId: String(parentCommentId) },
  ),
  // An empty name belongs to an account that has not finished setup.
  createRepairStep(COLLECTIONS.users, ({ displayName }) =>
    displayName !== '' && isBlank(displayName) ? { displayName: '?' } : {},
  ),
];
