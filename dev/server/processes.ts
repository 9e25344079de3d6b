import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

const runningProcesses = new Set<ChildProcess>();

/** Starts a child that `runMain` stops before this process exits. */
export function startProcess(command: string, args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(command, args, { ...options, env: { ...process.env, ...options.env } });
  runningProcesses.add(child);
  child.once('exit', () => runningProcesses.delete(child));
  return child;
}

export async function waitForExit(child: ChildProcess): Promise<number> {
  const [exitCode] = await once(child, 'exit');
  return typeof exitCode === 'number' ? exitCode : 1;
}

async function stopProcesses(): Promise<void> {
  await Promise.all(
    [...runningProcesses].map((child) => {
      child.kill('SIGINT');
      return waitForExit(child);
    }),
  );
}

/** Runs `main` until it ends, fails or is interrupted, then stops every child and exits. */
export async function runMain(main: () => Promise<number>): Promise<never> {
  const interruption = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });
  const exitCode = await Promise.race([main(), interruption]).catch((error: Error) => {
    console.error(`\n${error.message}`);
    return 1;
  });
  await stopProcesses();
  process.exit(exitCode);
}
