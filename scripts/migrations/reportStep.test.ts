import { runMigrations } from './runMigrations';
import { getGroupReportRef } from '../../functions/src/moderation/groupReports';
import { createIsolatedFirestore } from '../../tests/support/adminFirestore';
import type { Command } from '../operator/command';
import { dismissReport, listReports, showReport } from '../operator/reportCommands';

const POST = { type: 'post', userId: 'grace', postId: 'post' };
const COMMENT = { ...POST, type: 'comment', commentId: 'comment' };
const MESSAGE = { type: 'message', userId: 'grace', conversationId: 'group_a', messageId: 'hi' };

/** Stores a report for each group as version 1.0 did, and migrates. */
async function migrateReports(target: object, path: string, groupIds = ['a']) {
  const firestore = createIsolatedFirestore();
  for (const groupId of groupIds) {
    const report = { groupId, target, reasons: ['spam'], reportedAt: new Date() };
    await getGroupReportRef(firestore, groupId, path).set(report);
  }
  await runMigrations(firestore, { isDryRun: false, printLine() {} });

  async function runCommand(command: Command, argument = '') {
    const lines: string[] = [];
    const printLine = (line: string) => lines.push(line);
    await command(
      { firestore, projectId: 'demo-church', printLine, confirmChange: async () => {} },
      argument,
    );
    return lines.join('\n');
  }
  const output = await runCommand(listReports);
  return { firestore, runCommand, output, reportId: output.split(' ')[0] };
}

it.each([
  ['posts/post', POST],
  ['posts/post/comments/comment', COMMENT],
  ['conversations/group_a/messages/hi', MESSAGE],
])('lists a report of version 1.0 on %s for the operator', async (path, target) => {
  const { output } = await migrateReports(target, path);

  expect(output).toMatch(/\(grace\)\n {2}Spam.* no leader has decided\.\nOpen reports: 1$/);
});

it('says where the reporter and the text of such a report are', async () => {
  const { runCommand, reportId } = await migrateReports(POST, 'posts/post');

  expect(await runCommand(showReport, reportId)).toContain('Reported by: see the email');
});

it('closes such a report in every group', async () => {
  const groupIds = ['a', 'b'];
  const { firestore, runCommand, reportId } = await migrateReports(POST, 'posts/post', groupIds);
  await Promise.all(groupIds.map((groupId) => firestore.doc(`groups/${groupId}`).set({})));

  await runCommand(dismissReport, reportId);

  expect((await firestore.collection('reports').get()).empty).toBe(true);
});
