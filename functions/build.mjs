import { readFile } from 'node:fs/promises';

import { build } from 'esbuild';

const manifest = JSON.parse(await readFile('package.json', 'utf8'));

// The domain package and devDependencies are inlined, since a deploy installs only `dependencies`.
await build({
  entryPoints: ['src/index.ts'],
  outfile: 'lib/index.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(manifest.dependencies),
  logLevel: 'warning',
});
