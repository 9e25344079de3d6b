import { closeAccount } from './closeAccount';
import { createAccount } from './createAccount';
import { eraseUserContent } from './eraseUserContent';
import { createIsolatedFirestore } from '../../../tests/support/adminFirestore';
import { writeMembershipChange, writeNewGroup } from '../groups/membershipWrites';

const GROUP_ID = 'tuesday';

/** Hannah creates the group, and the others join in the order given. */
async function createGroupWith(rolesByUserId: Record<string, 'leader' | 'member'>) {
  const firestore = createIsolatedFirestore();
  for (const userId of ['hannah', ...Object.keys(rolesByUserId)]) {
    await createAccount({ firestore, userId }, { locale: 'en', timezone: 'UTC' });
  }
  await firestore.runTransaction(async (transaction) => {
    const details = { name: 'Tuesday QT', churchName: '', description: '' };
    writeNewGroup(firestore, transaction, { ...details, id: GROUP_ID, ownerId: 'hannah' });
    for (const [userId, role] of Object.entries(rolesByUserId)) {
      const change = { type: 'add', role, joinMethod: 'inviteCode' } as const;
      writeMembershipChange(firestore, transaction, { groupId: GROUP_ID, userId }, change);
    }
  });
  const readData = async (path: string) => (await firestore.doc(path).get()).data();
  return { firestore, hannah: { firestore, userId: 'hannah' }, readData };
}

describe('closeAccount', () => {
  it('hands a group with no other leader to its longest-standing member', async () => {
    const { hannah, readData } = await createGroupWith({ sujin: 'member', daniel: 'member' });

    await closeAccount(hannah);

    expect(await readData('groups/tuesday')).toMatchObject({
      ownerId: 'sujin',
      leaderIds: ['sujin'],
      memberIds: ['sujin', 'daniel'],
    });
    expect(await readData('memberships/tuesday_sujin')).toMatchObject({ role: 'leader' });
  });

  it('leaves only a time in the marker, which anyone can read', async () => {
    const { hannah, readData } = await createGroupWith({ sujin: 'member' });

    await closeAccount(hannah);
    await eraseUserContent(hannah);

    expect(Object.keys(await readData('accountDeletions/hannah'))).toEqual(['requestedAt']);
  });

  it('promotes nobody when another leader remains', async () => {
    const { hannah, readData } = await createGroupWith({ sujin: 'member', daniel: 'leader' });

    await closeAccount(hannah);

    expect(await readData('groups/tuesday')).toMatchObject({
      ownerId: 'daniel',
      leaderIds: ['daniel'],
    });
  });

  it('deletes a group with no other member', async () => {
    const { hannah, readData } = await createGroupWith({});

    await closeAccount(hannah);

    expect((await readData('groups/tuesday')).deletedAt).not.toBeNull();
  });

  it('leaves a leader when the leader and the successor close at once', async () => {
    const { firestore, hannah, readData } = await createGroupWith({
      sujin: 'member',
      daniel: 'member',
    });

    await Promise.all([closeAccount(hannah), closeAccount({ firestore, userId: 'sujin' })]);

    expect(await readData('groups/tuesday')).toMatchObject({
      leaderIds: ['daniel'],
      memberIds: ['daniel'],
    });
  });
});

describe('eraseUserContent', () => {
  it('erases more messages than fit in one page', async () => {
    const firestore = createIsolatedFirestore();
    const messages = firestore.collection('conversations/group_tuesday/messages');
    const batch = firestore.batch();
    for (let index = 0; index < 210; index++) {
      batch.create(messages.doc(), { senderId: 'hannah', body: 'Hello', erasedAt: null });
    }
    await batch.commit();

    await eraseUserContent({ firestore, userId: 'hannah' });

    expect((await messages.where('body', '==', '').count().get()).data().count).toBe(210);
  });

  it('deletes a direct conversation whose other member has left too', async () => {
    const firestore = createIsolatedFirestore();
    const conversation = firestore.doc('conversations/dm_grace_hannah');
    await conversation.set({ kind: 'dm', memberIds: ['hannah'] });

    await eraseUserContent({ firestore, userId: 'hannah' });

    expect((await conversation.get()).exists).toBe(false);
  });
});
