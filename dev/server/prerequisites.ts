import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';

const PROGRAMS = [
  { command: 'java', versionFlag: '-version', description: 'Java 17 or later' },
  {
    command: 'firebase',
    versionFlag: '--version',
    description: 'the Firebase CLI (npm install --global firebase-tools@14)',
  },
];

export function assertProgramsInstalled(): void {
  for (const { command, versionFlag, description } of PROGRAMS) {
    const env = { ...process.env, NO_UPDATE_NOTIFIER: '1' };
    if (spawnSync(command, [versionFlag], { env }).status !== 0) {
      throw new Error(`\`${command}\` is not on PATH. Install ${description}.`);
    }
  }
}

function isPortFree(host: string, port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

export async function assertPortsFree(host: string, ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(host, port))) {
      throw new Error(`Port ${port} (${name}) is in use. Stop the process that holds it.`);
    }
  }
}
