import type { Command, CommandContext } from './command';
import { checkConfiguration, checkSmtp } from './configurationChecks';
import { checkDailyPassages, checkIndexes, checkMigrations, checkScripture } from './dataChecks';

/** Resolves to one line for each problem, with its fix. */
type Check = (context: CommandContext) => Promise<string[]>;

const CHECKS: [name: string, Check][] = [
  ['Configuration', checkConfiguration],
  ['SMTP', checkSmtp],
  ['Indexes', checkIndexes],
  ['Scripture', checkScripture],
  ['Daily passages', checkDailyPassages],
  ['Migrations', checkMigrations],
];

/** It changes nothing and sends no email. */
export const checkDeployment: Command = async (context) => {
  let problemCount = 0;
  for (const [name, runCheck] of CHECKS) {
    const problems = await runCheck(context).catch((error: Error) => [
      `The check could not run: ${error.message}`,
    ]);
    context.printLine(`${problems.length === 0 ? 'ok  ' : 'FAIL'}  ${name}`);
    for (const problem of problems) context.printLine(`      ${problem}`);
    problemCount += problems.length;
  }
  if (problemCount > 0) throw new Error(`Problems: ${problemCount}. See docs/deployment.md.`);
};
