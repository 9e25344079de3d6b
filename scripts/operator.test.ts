import { getAuth } from 'firebase-admin/auth';

import { getGroupConversationId } from '@streamside/domain/conversations/conversation';

import { suspendAccount } from './operator/accountCommands';
import type { Command } from './operator/command';
import { checkEnvFile } from './operator/configurationChecks';
import {
  checkDailyPassages,
  checkIndexes,
  checkMigrations,
  checkScripture,
} from './operator/dataChecks';
import { dismissReport, listReports, removeContent, showReport } from './operator/reportCommands';
import { getEmailIdentityRef } from '../functions/src/accounts/emailIdentities';
import { createIsolatedFirestore, getAdminFirestore } from '../tests/support/adminFirestore';
import { readDocument, readDocuments, where, writeDocuments } from '../tests/support/database';
import { createTestEmail, createTestPost, createTestUser } from '../tests/support/fixtures';
import {
  createGroupWithPost,
  createHiddenPost,
  createReportedPost,
  postTestComment,
  readGroupReports,
  reportAsSpam,
  REPORTED_POST_BODY,
  sendTestMessage,
} from '../tests/support/moderationFixtures';
import { runOperator } from '../tests/support/operator';
import { waitUntil } from '../tests/support/waitUntil';

/** Agrees to every change, and resolves to the output. */
async function runCommand(command: Command, argument = '') {
  const lines: string[] = [];
  const context = {
    firestore: getAdminFirestore(),
    projectId: 'demo-church',
    reason: 'Advertising',
  };
  await command(
    { ...context, printLine: (line) => lines.push(line), confirmChange: async () => {} },
    argument,
  );
  return lines.join('\n');
}

const readSubmissions = ({ userId }) =>
  readDocuments('reportSubmissions', where('target.userId', '==', userId));
const readReportId = async (author) => (await readSubmissions(author))[0].reportId;
const readSuspension = async ({ userId }) =>
  (await readDocument(`accessLists/${userId}`)).suspensionReason;

describe('the command line', () => {
  it('prints its target, and changes nothing unless the operator agrees', async () => {
    const user = await createTestUser();

    const { output, isSuccess } = await runOperator(
      ['suspend', user.userId, '--reason', 'Spam'],
      '',
    );

    expect(output).toMatch(/^Target: demo-streamside-test on the emulator[^]*Nothing was changed/);
    expect(isSuccess).toBe(false);
    expect(await readSuspension(user)).toBeUndefined();
  });

  it('deletes an account with its writing', async () => {
    const user = await createTestUser();
    const postId = await createTestPost(user);

    await runOperator(['delete-account', user.userId]);

    await waitUntil(async () => expect(await readDocument(`posts/${postId}`)).toBeUndefined());
  });
});

describe('finding an account', () => {
  async function createEmailUser(email: string) {
    const user = await createTestUser();
    await getEmailIdentityRef(getAdminFirestore(), email).set({ userId: user.userId, email });
    return user;
  }

  it('takes an email address in any case', async () => {
    const email = createTestEmail();
    const user = await createEmailUser(email);

    await runCommand(suspendAccount, ` ${email.toUpperCase()} `);

    expect(await readSuspension(user)).toBe('Advertising');
  });

  it('refuses an address that a Google account shares', async () => {
    const email = createTestEmail();
    const [, { userId: uid }] = await Promise.all([createEmailUser(email), createTestUser()]);
    await getAuth().importUsers([
      { uid, providerData: [{ uid, email, providerId: 'google.com' }] },
    ]);

    await expect(runCommand(suspendAccount, email)).rejects.toThrow('matches several accounts');
  });

  it.each(['nobody', 'nobody@example.com', 'users/a', ''])(
    'names %j as unknown',
    async (account) => {
      await expect(runCommand(suspendAccount, account)).rejects.toThrow(
        'matches no user id or email address',
      );
    },
  );
});

describe('reports', () => {
  it('lists one line for an item that several members reported', async () => {
    const { author } = await createHiddenPost();

    const output = await runCommand(listReports);

    expect(output.split(author.userId)).toHaveLength(2);
    expect(output).toContain(
      `(${author.userId})\n  Spam, selling or asking for money. Reporters: 3; hidden`,
    );
  });

  it('shows the text as it was reported, and no later private edit', async () => {
    const { author, postId } = await createReportedPost();
    await writeDocuments({
      [`posts/${postId}`]: {
        body: 'A private thought',
        targetGroupIds: [`personal_${author.userId}`],
      },
    });

    const output = await runCommand(showReport, await readReportId(author));

    expect(output).toContain(`> ${REPORTED_POST_BODY}`);
    expect(output).not.toContain('A private thought');
  });

  it('shows a hidden item again when its report is dismissed', async () => {
    const { author, groupId } = await createHiddenPost();

    await runCommand(dismissReport, await readReportId(author));

    expect((await readDocument(`groups/${groupId}`)).hiddenItemKeys).toEqual([]);
    expect(await readSubmissions(author)).toEqual([]);
  });
});

describe('remove-content', () => {
  it('moves a post to its author’s personal space, and closes its reports', async () => {
    const { author, groupId, postId } = await createReportedPost();

    await runCommand(removeContent, await readReportId(author));

    expect((await readDocument(`posts/${postId}`)).targetGroupIds).toEqual([
      `personal_${author.userId}`,
    ]);
    expect([...(await readSubmissions(author)), ...(await readGroupReports(groupId))]).toEqual([]);
  });

  it('erases a comment', async () => {
    const { author, member, postId } = await createGroupWithPost();
    const commentId = await postTestComment(author, postId);
    await reportAsSpam(member, { type: 'comment', userId: author.userId, postId, commentId });

    await runCommand(removeContent, await readReportId(author));

    expect((await readDocument(`posts/${postId}/comments/${commentId}`)).body).toBe('');
  });

  it('erases a message', async () => {
    const { author, member, groupId } = await createGroupWithPost();
    const conversationId = getGroupConversationId(groupId);
    const messageId = await sendTestMessage(author, conversationId);
    await reportAsSpam(member, {
      type: 'message',
      userId: author.userId,
      conversationId,
      messageId,
    });

    await runCommand(removeContent, await readReportId(author));

    expect((await readDocument(`conversations/${conversationId}/messages/${messageId}`)).body).toBe(
      '',
    );
  });

  it('replaces the name on a profile', async () => {
    const { author, member } = await createGroupWithPost();
    await reportAsSpam(member, { type: 'user', userId: author.userId });

    await runCommand(removeContent, await readReportId(author));

    expect((await readDocument(`users/${author.userId}`)).displayName).toBe('회원 Member');
  });
});

describe('check', () => {
  const createContext = () => ({ firestore: createIsolatedFirestore(), projectId: 'demo-church' });

  it.each([
    ['scripture', checkScripture, 'npm run scripture:import -- --project demo-church --locale ko'],
    ['daily passages', checkDailyPassages, 'refreshDailyPassages'],
    ['migrations', checkMigrations, 'npm run migrate -- --project demo-church'],
  ])('names the fix for an empty project’s %s', async (_name, runCheck, expectedFix) => {
    expect(await runCheck(createContext())).toContainEqual(expect.stringContaining(expectedFix));
  });

  it('builds a valid query for every index', async () => {
    expect(await checkIndexes(createContext())).toEqual([]);
  });

  it('names a value that is still the example’s', () => {
    expect(checkEnvFile('functions/.env.example', 'functions/.env.example')).toContain(
      'Replace the example value of SMTP_HOST in functions/.env.example.',
    );
  });
});
