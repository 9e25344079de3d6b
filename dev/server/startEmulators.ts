import { createWriteStream } from 'node:fs';
import { availableParallelism } from 'node:os';

import { LOOPBACK_HOST, type EmulatorEnvironment } from '../emulators';
import { writeFunctionParameters } from './functionParameters';
import { assertPortsFree, assertProgramsInstalled } from './prerequisites';
import { startProcess, waitForExit } from './processes';

const READY_MESSAGE = 'All emulators ready';
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';

const EMULATOR_VARIABLES = {
  // These three stop the CLI and the Admin SDK from looking anything up outside this computer.
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  // The emulator starts one Node process for each concurrent call.
  FUNCTIONS_EMULATOR_PARALLEL: '6',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // The JVM's optimizing compiler and concurrent collector need spare cores.
  ...(availableParallelism() <= 2 && {
    JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
  }),
};

export async function prepareEmulators(environment: EmulatorEnvironment): Promise<void> {
  assertProgramsInstalled();
  await assertPortsFree(LOOPBACK_HOST, environment.ports);
  await writeFunctionParameters(environment);
  const build = startProcess('npm', ['run', '--silent', 'build'], { stdio: 'inherit' });
  if ((await waitForExit(build)) !== 0) throw new Error('`npm run build` failed');
}

/** Resolves once the emulators accept requests. Their output goes to `{projectId}.log`. */
export async function startEmulators(
  { projectId, ports }: EmulatorEnvironment,
  configPath: string,
): Promise<void> {
  const logPath = `${projectId}.log`;
  console.log(`Starting the Firebase emulators (log: ${logPath})`);
  const args = [
    '--only',
    'auth,firestore,functions',
    '--project',
    projectId,
    '--config',
    configPath,
  ];
  // Detached, so that Ctrl-C reaches it once; a second signal would skip its shutdown.
  const child = startProcess('firebase', ['emulators:start', ...args], {
    env: { ...process.env, ...EMULATOR_VARIABLES },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const log = createWriteStream(logPath);
  child.stdout?.pipe(log);
  child.stderr?.pipe(log);

  await new Promise<void>((resolve, reject) => {
    const fail = () => reject(new Error(`The emulators did not start. See ${logPath}.`));
    child.once('exit', fail);
    child.stdout?.on('data', (chunk: Buffer) => {
      if (chunk.includes(LOAD_FAILURE_MESSAGE)) fail();
      if (chunk.includes(READY_MESSAGE)) resolve();
    });
  });

  // The emulator's form of "Create multiple accounts for each identity provider".
  await fetch(`http://${LOOPBACK_HOST}:${ports.auth}/emulator/v1/projects/${projectId}/config`, {
    method: 'PATCH',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ signIn: { allowDuplicateEmails: true } }),
  });
}
