import { execFile } from 'node:child_process';

import { LOOPBACK_HOST, TEST_ENVIRONMENT } from '../../dev/emulators';

/** Runs `npm run operator` on the test emulators, typing `answer` at its question. */
export function runOperator(commandArguments: string[], answer = 'y') {
  const { projectId, ports } = TEST_ENVIRONMENT;
  const env = {
    ...process.env,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  };
  const npmArguments = [
    'run',
    '--silent',
    'operator',
    '--',
    ...commandArguments,
    '--project',
    projectId,
  ];
  return new Promise<{ output: string; isSuccess: boolean }>((resolve) => {
    const child = execFile('npm', npmArguments, { env }, (error, stdout, stderr) =>
      resolve({ output: stdout + stderr, isSuccess: error === null }),
    );
    child.stdin.end(`${answer}\n`);
  });
}
