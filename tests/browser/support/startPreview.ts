import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import serveDirectory from 'serve-handler';

import { SCREENSHOT_COMMUNITIES } from './communities';
import { LOOPBACK_HOST, TEST_ENVIRONMENT } from '../../../dev/emulators';
import { seedDatabase } from '../../../dev/seed/seedDatabase';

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
    seedDatabase(TEST_ENVIRONMENT, Object.values(SCREENSHOT_COMMUNITIES)),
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
