import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv, promisify } from 'node:util';

import type { CommandContext } from './command';
import { createSmtpTransport } from '../../functions/src/core/mailer';

const SECRET_NAMES = ['SMTP_PASSWORD', 'APPLE_PRIVATE_KEY'];
const PLACEHOLDER_PATTERN = /^your-|example\.com/;

const isEmulated = (): boolean => process.env.FIRESTORE_EMULATOR_HOST !== undefined;
const getParameterPath = (projectId: string): string => `functions/.env.${projectId}`;

function readEnvFile(path: string): Partial<Record<string, string>> {
  return existsSync(path) ? parseEnv(readFileSync(path, 'utf8')) : {};
}

/** Undefined when the secret is not set, or the Firebase CLI cannot read it. */
async function readSecret(projectId: string, name: string): Promise<string | undefined> {
  if (isEmulated()) return readEnvFile('functions/.secret.local')[name];
  return promisify(execFile)('firebase', [
    'functions:secrets:access',
    name,
    '--project',
    projectId,
  ]).then(
    ({ stdout }) => stdout.trim(),
    () => undefined,
  );
}

/** A variable is required when the example file gives it a value. */
export function checkEnvFile(path: string, examplePath: string): string[] {
  if (!existsSync(path)) return [`${path} is missing. Copy ${examplePath} to it and fill it in.`];
  const values = readEnvFile(path);
  return Object.entries(readEnvFile(examplePath)).flatMap(([name, exampleValue]) => {
    const value = values[name];
    if (exampleValue && !value) return `Set ${name} in ${path}.`;
    return PLACEHOLDER_PATTERN.test(value ?? '')
      ? `Replace the example value of ${name} in ${path}.`
      : [];
  });
}

export async function checkConfiguration({ projectId }: CommandContext): Promise<string[]> {
  const problems = checkEnvFile(getParameterPath(projectId), 'functions/.env.example');
  for (const name of SECRET_NAMES) {
    if (await readSecret(projectId, name)) continue;
    problems.push(
      `The secret ${name} cannot be read. Run "firebase login", then "firebase functions:secrets:set ${name} --project ${projectId}".`,
    );
  }
  // The dev app takes its settings from the emulators.
  if (isEmulated()) return problems;

  problems.push(...checkEnvFile('mobile/.env', 'mobile/.env.example'));
  const appProjectId = readEnvFile('mobile/.env').EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? projectId;
  if (appProjectId !== projectId)
    problems.push(`Set EXPO_PUBLIC_FIREBASE_PROJECT_ID in mobile/.env to ${projectId}.`);
  return problems;
}

/** Connects and signs in with the values that the functions use. */
export async function checkSmtp({ projectId }: CommandContext): Promise<string[]> {
  const path = getParameterPath(projectId);
  const { SMTP_HOST: host, SMTP_USER: user, SMTP_PORT: port, SMTP_REQUIRE_TLS } = readEnvFile(path);
  const password = await readSecret(projectId, 'SMTP_PASSWORD');
  if (!host || !port || !user || !password || PLACEHOLDER_PATTERN.test(host)) {
    return ['Not tested. Complete the SMTP configuration first.'];
  }
  const isTlsRequired = SMTP_REQUIRE_TLS !== 'false';
  return createSmtpTransport({ host, port: Number(port), user, password, isTlsRequired })
    .verify()
    .then(
      () => [],
      (error: Error) => [
        `${host}:${port} failed (${error.message}). Correct the SMTP_ values in ${path}, or SMTP_PASSWORD.`,
      ],
    );
}
