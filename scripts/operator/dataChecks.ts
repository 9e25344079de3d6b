import { GrpcStatus, type Firestore, type Query } from 'firebase-admin/firestore';

import { COLLECTIONS } from '@streamside/domain/collections';
import { addLocalDays, getLocalDate } from '@streamside/domain/dates/localDate';
import { LOCALES } from '@streamside/domain/fields';
import { BOOKS } from '@streamside/domain/scripture/books';
import { getDailyPassageId } from '@streamside/domain/scripture/dailyPassage';
import { getChapterId } from '@streamside/domain/scripture/scriptureText';

import type { CommandContext } from './command';
import indexFile from '../../firestore/firestore.indexes.json';
import { getDocumentRef } from '../../functions/src/core/documents';
import { runMigrations } from '../migrations/runMigrations';

const CHECKED_DAY_COUNT = 14;

interface IndexDefinition {
  collectionGroup: string;
  queryScope: string;
  fields: { fieldPath: string; order?: string; arrayConfig?: string }[];
}

/** The composite indexes, and the single-field ones that Firestore does not create by itself. */
function listIndexes(): IndexDefinition[] {
  const collectionGroupIndexes = indexFile.fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes }) =>
      indexes
        .filter(({ queryScope }) => queryScope === 'COLLECTION_GROUP')
        .map(({ queryScope, ...mode }) => ({
          collectionGroup,
          queryScope,
          fields: [{ fieldPath, ...mode }],
        })),
  );
  return [...indexFile.indexes, ...collectionGroupIndexes];
}

/** A query that Firestore refuses until the index is built. It returns no field. */
function createProbeQuery(
  firestore: Firestore,
  { collectionGroup, queryScope, fields }: IndexDefinition,
): Query {
  let query: Query =
    queryScope === 'COLLECTION'
      ? firestore.collection(collectionGroup)
      : firestore.collectionGroup(collectionGroup);
  const lastArrayIndex = fields.findLastIndex(({ arrayConfig }) => arrayConfig);
  for (const [fieldIndex, { fieldPath, order }] of fields.entries()) {
    if (!order) query = query.where(fieldPath, 'array-contains', '');
    else if (fieldIndex < lastArrayIndex) query = query.where(fieldPath, '==', '');
    else query = query.orderBy(fieldPath, order === 'ASCENDING' ? 'asc' : 'desc');
  }
  return query.select().limit(1);
}

/** An emulator needs no index, so this passes there. */
export async function checkIndexes({ firestore, projectId }: CommandContext): Promise<string[]> {
  const problems: string[] = [];
  for (const index of listIndexes()) {
    await createProbeQuery(firestore, index)
      .get()
      .catch((error: { code?: unknown }) => {
        if (error.code !== GrpcStatus.FAILED_PRECONDITION) throw error;
        const fieldPaths = index.fields.map(({ fieldPath }) => fieldPath).join(', ');
        problems.push(
          `The index of ${index.collectionGroup} (${fieldPaths}) is missing or still building. Run "firebase deploy --only firestore --project ${projectId}" and wait.`,
        );
      });
  }
  return problems;
}

export async function checkScripture({ firestore, projectId }: CommandContext): Promise<string[]> {
  const problems: string[] = [];
  for (const locale of LOCALES) {
    const refs = BOOKS.map(({ id }) =>
      getDocumentRef(firestore, COLLECTIONS.scriptureChapters, getChapterId(locale, id, 1)),
    );
    const firstChapters = await firestore.getAll(...refs, { fieldMask: [] });
    const missingCount = firstChapters.filter(({ exists }) => !exists).length;
    if (missingCount === 0) continue;
    problems.push(
      `Locale ${locale} lacks ${missingCount} of ${BOOKS.length} books. Run "npm run scripture:import -- --project ${projectId} --locale ${locale} --translation-name NAME FILE".`,
    );
  }
  return problems;
}

export async function checkDailyPassages({ firestore }: CommandContext): Promise<string[]> {
  const today = getLocalDate(Date.now(), 'UTC');
  const refs = LOCALES.flatMap((locale) =>
    Array.from({ length: CHECKED_DAY_COUNT }, (_, dayIndex) =>
      getDocumentRef(
        firestore,
        COLLECTIONS.dailyPassages,
        getDailyPassageId(addLocalDays(today, dayIndex), locale),
      ),
    ),
  );
  const incompletePassages = (await firestore.getAll(...refs)).filter(
    (passage) => !passage.get('text'),
  );
  if (incompletePassages.length === 0) return [];
  return [
    `${incompletePassages.length} of the next ${refs.length} are missing or have no text, from ${incompletePassages[0]?.id}. Import scripture, and run the refreshDailyPassages job in Cloud Scheduler.`,
  ];
}

export async function checkMigrations({ firestore, projectId }: CommandContext): Promise<string[]> {
  const changeCount = await runMigrations(firestore, { isDryRun: true, printLine: () => {} });
  return changeCount === 0
    ? []
    : [`Pending changes: ${changeCount}. Run "npm run migrate -- --project ${projectId}".`];
}
