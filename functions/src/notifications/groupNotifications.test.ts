import { notifyOfJoinRequest, notifyOfNewMember } from './groupNotifications';
import {
  countUnread,
  createGroups,
  firestore,
  listVisible,
  markAllRead,
  setGroupIds,
} from '../../../tests/support/notificationScenario';

beforeEach(createGroups);

describe('joining a group', () => {
  async function setRequestStatus(status: string, createdAt = Date.now() - 60_000) {
    const decidedBy = ['approved', 'rejected'].includes(status) ? 'hannah' : null;
    const request = { groupId: 'tuesday', userId: 'esther', status, createdAt, decidedBy };
    await firestore.doc('joinRequests/tuesday_esther').set(request);
    await notifyOfJoinRequest(firestore, { ...request, id: 'tuesday_esther' }, Date.now());
  }

  it('notifies the leaders of a pending request', async () => {
    await setRequestStatus('pending');
    expect(await listVisible()).toEqual(['hannah joinRequest']);
  });

  it.each(['rejected', 'cancelled'])('hides a request once it is %s', async (status) => {
    await setRequestStatus('pending');
    await setRequestStatus(status);
    expect(await listVisible()).toEqual([]);
  });

  it('notifies only the requester of an approval', async () => {
    await setRequestStatus('pending');
    await setGroupIds('esther', ['tuesday']);
    await setRequestStatus('approved');
    expect(await listVisible()).toEqual(['esther joinApproved']);
  });

  it('notifies again of a later request', async () => {
    await setRequestStatus('pending');
    await markAllRead();
    await setRequestStatus('rejected');
    await setRequestStatus('pending', Date.now());
    expect(await countUnread()).toBe(1);
  });

  it.each([
    ['inviteCode', ['hannah memberJoined']],
    ['joinRequest', []],
  ])('tells the leaders of a member who joined by %s: %j', async (joinMethod, expectedList) => {
    const membership = { groupId: 'tuesday', userId: 'daniel', role: 'member', joinMethod };
    await notifyOfNewMember(firestore, { ...membership, joinedAt: Date.now() });
    expect(await listVisible()).toEqual(expectedList);
  });
});
