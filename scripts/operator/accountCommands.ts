import { getAuth } from 'firebase-admin/auth';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { emailSchema } from '@streamside/domain/accounts/emailCode';
import { COLLECTIONS } from '@streamside/domain/collections';
import { findLengthError, idSchema } from '@streamside/domain/fields';

import type { Command } from './command';
import { startAccountDeletion } from '../../functions/src/accounts/deleteAccount';
import { getEmailIdentityRef } from '../../functions/src/accounts/emailIdentities';
import { getDocumentRef } from '../../functions/src/core/documents';
import { describeUser } from '../../functions/src/moderation/reportMessage';

const MAX_REASON_LENGTH = 300;

/** Auth cannot search the addresses of Apple and Google sign-ins, so this lists its users. */
async function findUserIdsByEmail(firestore: Firestore, email: string): Promise<string[]> {
  const identity = await getEmailIdentityRef(firestore, email).get();
  const userIds = new Set<string>(identity.exists ? [identity.get('userId')] : []);
  let pageToken: string | undefined;
  do {
    const page = await getAuth().listUsers(undefined, pageToken);
    for (const { uid, providerData } of page.users) {
      if (providerData.some((provider) => provider.email?.toLowerCase() === email))
        userIds.add(uid);
    }
    pageToken = page.pageToken;
  } while (pageToken);
  return [...userIds];
}

/** `account` is a user id or an email address. Rejects unless it names exactly one account. */
async function findAccount(firestore: Firestore, account: string) {
  const email = emailSchema.safeParse(account).data;
  const userIds = email ? await findUserIdsByEmail(firestore, email) : [account];
  const accounts = [];
  for (const userId of userIds.filter((id) => idSchema.safeParse(id).success)) {
    const accessList = await getDocumentRef(firestore, COLLECTIONS.accessLists, userId).get();
    if (accessList.exists)
      accounts.push({ userId, accessList, label: await describeUser(firestore, userId) });
  }

  const [firstAccount, secondAccount] = accounts;
  if (!firstAccount) throw new Error(`ACCOUNT (${account}) matches no user id or email address.`);
  if (!secondAccount) return firstAccount;
  const labels = accounts.map(({ label }) => `  ${label}`).join('\n');
  throw new Error(
    `ACCOUNT (${account}) matches several accounts. Pass one of their ids:\n${labels}`,
  );
}

export const suspendAccount: Command = async (context, account) => {
  const reason = context.reason?.trim() ?? '';
  if (findLengthError(reason, 1, MAX_REASON_LENGTH)) {
    throw new Error(`--reason must have 1 to ${MAX_REASON_LENGTH} characters. The user sees it.`);
  }
  const { accessList, label } = await findAccount(context.firestore, account);
  await context.confirmChange(`Suspend ${label}, who will see the reason "${reason}"?`);
  await accessList.ref.update({ suspensionReason: reason });
  context.printLine(`Suspended ${label}.`);
};

export const unsuspendAccount: Command = async (context, account) => {
  const { accessList, label } = await findAccount(context.firestore, account);
  if (accessList.get('suspensionReason') === undefined)
    return context.printLine(`${label} is not suspended.`);
  await context.confirmChange(`End the suspension of ${label}?`);
  await accessList.ref.update({ suspensionReason: FieldValue.delete() });
  context.printLine(`Ended the suspension of ${label}.`);
};

export const deleteAccount: Command = async ({ firestore, ...context }, account) => {
  const { userId, label } = await findAccount(firestore, account);
  await context.confirmChange(
    `Delete ${label} and all of their writing, the private journal included? This cannot be undone.`,
  );
  await startAccountDeletion({ firestore, userId });
  context.printLine(`Closed the account of ${label}. The server is now erasing its content.`);
};
