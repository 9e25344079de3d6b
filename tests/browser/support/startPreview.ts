import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';
import serveDirectory from 'serve-handler';

import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import { createEmptyContent } from '@streamside/domain/posts/postContent';

import { SCREENSHOT_COMMUNITIES } from './communities';
import { connectAdminFirestore } from '../../../dev/adminFirestore';
import { LOOPBACK_HOST, TEST_ENVIRONMENT } from '../../../dev/emulators';
import { SEED_TIMEZONE } from '../../../dev/seed/community';
import { seedDatabase } from '../../../dev/seed/seedDatabase';
import { createSeedPost } from '../../../dev/seed/seedPosts';
import { createAccount } from '../../../functions/src/accounts/createAccount';
import { waitUntil } from '../../support/waitUntil';

const TRIGGER_TIMEOUT_MS = 600_000;

/** The emulator delivers events in order, so a last post's attendance follows all of the seed's. */
async function waitForTriggers() {
  const firestore = connectAdminFirestore(TEST_ENVIRONMENT);
  const userId = randomUUID();
  await createAccount({ firestore, userId }, { locale: 'en', timezone: SEED_TIMEZONE });
  const content = createEmptyContent('life', [getPersonalSpaceId(userId)]);
  await firestore.collection('posts').add(createSeedPost(userId, content, 0));
  await waitUntil(async () => {
    const summary = await firestore.doc(`activitySummaries/${userId}`).get();
    expect(summary.exists).toBe(true);
  }, TRIGGER_TIMEOUT_MS);
}

/** Seeds the test emulators, exports the browser preview and serves it at PREVIEW_URL. */
export default async function startPreview() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'streamside-preview-'));
  const exportArgs = [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    outputDirectory,
  ];
  await Promise.all([
    seedDatabase(TEST_ENVIRONMENT, Object.values(SCREENSHOT_COMMUNITIES)).then(waitForTriggers),
    promisify(execFile)('expo', exportArgs, {
      cwd: 'dev',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }),
  ]);

  const server = createServer((request, response) =>
    serveDirectory(request, response, { public: outputDirectory }),
  );
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  process.env.PREVIEW_URL = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;

  return async () => {
    server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
