import { writeFile } from 'node:fs/promises';

import {
  DEVELOPMENT_SUPPORT_EMAIL,
  getPagesUrl,
  LOOPBACK_HOST,
  type EmulatorEnvironment,
} from '../emulators';

function formatEnvFile(values: Record<string, string | number | boolean>): string {
  return Object.entries(values)
    .map(([name, value]) => `${name}=${value}\n`)
    .join('');
}

/** Writes the git-ignored files from which the Functions emulator reads parameters and secrets. */
export async function writeFunctionParameters(environment: EmulatorEnvironment): Promise<void> {
  const { projectId, ports } = environment;
  await writeFile(
    `functions/.env.${projectId}`,
    formatEnvFile({
      SMTP_HOST: LOOPBACK_HOST,
      SMTP_PORT: ports.smtp,
      SMTP_USER: 'emulator',
      SMTP_REQUIRE_TLS: false,
      MAIL_FROM: 'no-reply@streamside.example',
      SUPPORT_EMAIL: DEVELOPMENT_SUPPORT_EMAIL,
      APPLE_CLIENT_ID: 'app.streamside.dev',
      APP_STORE_ID: '0',
      ANDROID_PACKAGE: 'app.streamside.dev',
      PUBLIC_PAGES_URL: getPagesUrl(environment),
      APPLE_TEAM_ID: 'emulator',
      APPLE_KEY_ID: 'emulator',
      // No Apple token exists in the emulator; the address keeps any attempt on this computer.
      APPLE_AUTH_URL: `http://${LOOPBACK_HOST}:${ports.functions}/apple`,
    }),
  );
  await writeFile(
    'functions/.secret.local',
    formatEnvFile({ SMTP_PASSWORD: 'emulator', APPLE_PRIVATE_KEY: 'emulator' }),
  );
}
