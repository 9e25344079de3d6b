// `npm run migrate`: brings Firestore's data to the current format.

import { parseArgs } from 'node:util';

import { connectFirestore } from './connectFirestore';
import { runMigrations } from './migrations/runMigrations';

const USAGE = `Usage: npm run migrate -- [options]

  --project ID  A Firebase project. The default is the emulator of "npm run dev".
  --dry-run     Count the changes and write nothing`;

const OPTIONS = {
  project: { type: 'string', default: 'demo-streamside' },
  'dry-run': { type: 'boolean', default: false },
  help: { type: 'boolean', default: false },
} as const;

async function migrateProject(): Promise<void> {
  const { values } = parseArgs({ options: OPTIONS });
  if (values.help) return console.log(USAGE);
  const isDryRun = values['dry-run'];
  const firestore = await connectFirestore(values.project);
  const changeCount = await runMigrations(firestore, { isDryRun, printLine: console.log });
  console.log(`${isDryRun ? 'Pending' : 'Completed'} changes: ${changeCount}`);
}

migrateProject().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
