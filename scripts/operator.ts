// `npm run operator`: moderates content and accounts, and checks a deployment.

import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { connectFirestore } from './connectFirestore';
import { deleteAccount, suspendAccount, unsuspendAccount } from './operator/accountCommands';
import { checkDeployment } from './operator/checkDeployment';
import type { Command } from './operator/command';
import { dismissReport, listReports, removeContent, showReport } from './operator/reportCommands';

const USAGE = `Usage: npm run operator -- COMMAND [options]

  reports                        List the open reports
  show-report REPORT_ID          Show the reported text, who reported it and why
  remove-content REPORT_ID       Remove the reported item and close its reports
  dismiss-report REPORT_ID       Keep the reported item and close its reports
  suspend ACCOUNT --reason TEXT  Stop an account from sharing. Its owner sees TEXT.
  unsuspend ACCOUNT              End a suspension
  delete-account ACCOUNT         Delete an account and everything that it wrote
  check                          Test a deployment, and name each fix

  ACCOUNT       A user id or an email address
  --project ID  A Firebase project. The default is the emulator of "npm run dev".
  --yes         Make the change without asking`;

const OPTIONS = {
  project: { type: 'string', default: 'demo-streamside' },
  reason: { type: 'string' },
  yes: { type: 'boolean', default: false },
  help: { type: 'boolean', default: false },
} as const;

const COMMANDS = new Map<string, { run: Command; argumentCount: number }>([
  ['reports', { run: listReports, argumentCount: 0 }],
  ['show-report', { run: showReport, argumentCount: 1 }],
  ['remove-content', { run: removeContent, argumentCount: 1 }],
  ['dismiss-report', { run: dismissReport, argumentCount: 1 }],
  ['suspend', { run: suspendAccount, argumentCount: 1 }],
  ['unsuspend', { run: unsuspendAccount, argumentCount: 1 }],
  ['delete-account', { run: deleteAccount, argumentCount: 1 }],
  ['check', { run: checkDeployment, argumentCount: 0 }],
]);

/** Resolves to an empty string when the input ends without a line. */
async function readInputLine(): Promise<string> {
  const lines = createInterface({ input: process.stdin });
  const { value = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return value;
}

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [name, ...commandArguments] = positionals;
  if (values.help || name === undefined) return console.log(USAGE);
  const command = COMMANDS.get(name);
  if (!command) throw new Error(`COMMAND (${name}) is unknown.\n\n${USAGE}`);
  if (commandArguments.length !== command.argumentCount) {
    const counts = `${command.argumentCount} argument(s), received ${commandArguments.length}`;
    throw new Error(`${name} takes ${counts}.\n\n${USAGE}`);
  }

  async function confirmChange(question: string): Promise<void> {
    process.stdout.write(`${question} [y/N] ${values.yes ? 'y\n' : ''}`);
    if (values.yes || /^y(es)?$/i.test((await readInputLine()).trim())) return;
    throw new Error('Nothing was changed.');
  }

  const { project: projectId, reason } = values;
  const firestore = await connectFirestore(projectId);
  const context = { firestore, projectId, reason, printLine: console.log, confirmChange };
  await command.run(context, commandArguments[0] ?? '');
}

runCommand().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
