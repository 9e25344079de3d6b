import type { Firestore } from 'firebase-admin/firestore';

import { isOlderVersion, RELEASE_DOCUMENT_PATH } from '@streamside/domain/release';

import { GROUP_STEPS } from './groupSteps';
import { MEMBER_NAME_STEP } from './memberNameStep';
import type { MigrationStep } from './migrationStep';
import { NOTIFICATION_STEPS } from './notificationSteps';
import { PHOTO_STEP } from './photoStep';
import { PRAYER_STEPS } from './prayerSteps';
import { REPAIR_STEPS } from './repairSteps';
import { REPORT_STEP } from './reportStep';
import { SCRIPTURE_STEP } from './scriptureStep';
import { SHARING_STEPS } from './sharingSteps';
import { forEachBatch } from '../../functions/src/core/queryBatches';

/** In the order in which they run. */
const MIGRATION_STEPS: MigrationStep[] = [
  ...REPAIR_STEPS,
  SCRIPTURE_STEP,
  ...GROUP_STEPS,
  PHOTO_STEP,
  MEMBER_NAME_STEP,
  ...SHARING_STEPS,
  ...NOTIFICATION_STEPS,
  ...PRAYER_STEPS,
  REPORT_STEP,
];

/** The oldest app that works with the migrated data and the current rules. */
const MINIMUM_APP_VERSION = '1.1.0';

interface MigrationOptions {
  isDryRun: boolean;
  printLine(line: string): void;
}

async function runStep(
  firestore: Firestore,
  step: MigrationStep,
  { isDryRun, printLine }: MigrationOptions,
): Promise<number> {
  let readCount = 0;
  let changeCount = 0;
  await forEachBatch(step.queryDocuments(firestore), async (snapshots) => {
    for (const snapshot of snapshots) {
      if (!(await step.isPending(snapshot, firestore))) continue;
      if (!isDryRun) await step.migrateDocument(snapshot, firestore);
      changeCount += 1;
    }
    readCount += snapshots.length;
    printLine(`  ${readCount} read, ${changeCount} ${isDryRun ? 'to change' : 'changed'}`);
  });
  return changeCount;
}

/** Runs every step, then publishes the minimum app version. Resolves to the number of changes. */
export async function runMigrations(
  firestore: Firestore,
  options: MigrationOptions,
): Promise<number> {
  let changeCount = 0;
  for (const [index, step] of MIGRATION_STEPS.entries()) {
    options.printLine(`Step ${index + 1} of ${MIGRATION_STEPS.length}: ${step.description}`);
    changeCount += await runStep(firestore, step, options);
  }

  const releaseRef = firestore.doc(RELEASE_DOCUMENT_PATH);
  const publishedVersion: string = (await releaseRef.get()).get('minimumAppVersion') ?? '0.0.0';
  if (!isOlderVersion(publishedVersion, MINIMUM_APP_VERSION)) return changeCount;
  options.printLine(`Minimum app version: ${publishedVersion} to ${MINIMUM_APP_VERSION}`);
  if (!options.isDryRun) await releaseRef.set({ minimumAppVersion: MINIMUM_APP_VERSION });
  return changeCount + 1;
}
