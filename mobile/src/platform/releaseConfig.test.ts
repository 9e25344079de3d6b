import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { readReleaseConfig } from './releaseConfig';

beforeEach(() => {
  Object.assign(process.env, parseEnv(readFileSync('mobile/.env.example', 'utf8')));
});

describe('readReleaseConfig', () => {
  it('accepts .env.example, with its optional values empty', () => {
    expect(readReleaseConfig()).toMatchObject({
      sentryDsn: undefined,
      operatorConfig: { downloadUrl: null },
    });
  });

  it('names a missing variable', () => {
    delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;

    expect(readReleaseConfig).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY');
  });
});
