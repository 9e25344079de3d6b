import { initializeAccountContract } from '@streamside/domain/accounts/accountCallables';

import { invokeCallable } from '@/services/firebase/requests';

import { closeAccount } from './closeAccount';
import { createAccount } from './createAccount';
import { createIsolatedFirestore } from '../../../tests/support/adminFirestore';
import { readDocument, readDocuments, where } from '../../../tests/support/database';
import {
  createSignedInClient,
  createSignedOutClient,
  getRefusalReason,
} from '../../../tests/support/fixtures';

const INPUT = { locale: 'ko', timezone: 'Asia/Seoul' } as const;

const initializeAccount = (client, input: object = INPUT) =>
  invokeCallable(client, initializeAccountContract, input, 90_000);

describe('initializeAccount', () => {
  it('creates one personal space under concurrent calls', async () => {
    const client = await createSignedInClient();
    const personalSpaceId = `personal_${client.userId}`;

    await Promise.all([1, 2, 3].map(() => initializeAccount(client)));

    expect(await readDocuments('groups', where('ownerId', '==', client.userId))).toMatchObject([
      { id: personalSpaceId, isPersonal: true, memberIds: [client.userId] },
    ]);
    expect(await readDocument(`accessLists/${client.userId}`)).toEqual({
      groupIds: [personalSpaceId],
    });
  });

  it('refuses a signed-out caller', async () => {
    const reason = await getRefusalReason(initializeAccount(createSignedOutClient()));

    expect(reason).toBe('unauthenticated');
  });

  it('refuses an unknown timezone', async () => {
    const call = initializeAccount(await createSignedInClient(), { ...INPUT, timezone: 'Mars' });

    expect(await getRefusalReason(call)).toBe('invalidInput');
  });
});

describe('createAccount', () => {
  const createCaller = () => ({ firestore: createIsolatedFirestore(), userId: 'hannah' });

  it('gives the personal space no chat, invite code or directory entry', async () => {
    const caller = createCaller();

    await createAccount(caller, INPUT);

    expect((await caller.firestore.listCollections()).map(({ id }) => id).sort()).toEqual([
      'accessLists',
      'groups',
      'memberships',
      'notificationPrefs',
      'userSettings',
      'users',
    ]);
  });

  it('keeps the settings of an existing account', async () => {
    const caller = createCaller();
    await createAccount(caller, INPUT);

    await createAccount(caller, { locale: 'en', timezone: 'UTC' });

    expect((await caller.firestore.doc('userSettings/hannah').get()).data()).toMatchObject(INPUT);
  });

  it('refuses a deleted user', async () => {
    const caller = createCaller();
    await createAccount(caller, INPUT);
    await closeAccount(caller);

    expect(await getRefusalReason(createAccount(caller, INPUT))).toBe('accountDeleted');
  });
});
