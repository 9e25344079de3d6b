import { deleteAccountContract } from '@streamside/domain/accounts/accountCallables';
import { createGroupContract } from '@streamside/domain/groups/groupCallables';
import {
  removePostFromGroupContract,
  resolveReportContract,
} from '@streamside/domain/moderation/moderationCallables';

import { invokeCallable } from '@/services/firebase/requests';

import {
  readDocument,
  readDocuments,
  where,
  writeDocuments,
} from '../../../tests/support/database';
import { createSignedInUser, getRefusalReason } from '../../../tests/support/fixtures';
import {
  createGroupWithPost,
  createHiddenPost,
  createReportedPost,
  readGroupReports,
  reportAsSpam,
} from '../../../tests/support/moderationFixtures';
import { waitUntil } from '../../../tests/support/waitUntil';

const readHiddenKeys = async (groupId: string) =>
  (await readDocument(`groups/${groupId}`)).hiddenItemKeys ?? [];

describe('hiding from the group', () => {
  it('follows the reports of three members', async () => {
    const { author, groupId, postId } = await createHiddenPost();

    expect(await readHiddenKeys(groupId)).toEqual([`${author.userId}/${postId}`]);
  });

  it('does not follow three reports by two members', async () => {
    const { leader, member, groupId, postTarget } = await createGroupWithPost();

    for (const reporter of [member, leader, member]) await reportAsSpam(reporter, postTarget);

    expect(await readHiddenKeys(groupId)).toEqual([]);
  });

  it('ends when a leader closes the report, and the same members cannot repeat it', async () => {
    const { leader, reporters, groupId, postTarget } = await createHiddenPost();
    const [{ id: reportId }] = await readGroupReports(groupId);

    await invokeCallable(leader, resolveReportContract, { groupId, reportId });
    for (const reporter of reporters) await reportAsSpam(reporter, postTarget);

    expect(await readHiddenKeys(groupId)).toEqual([]);
  });
});

describe('a report on a leader’s own content', () => {
  async function createReportOnLeader() {
    const report = await createReportedPost();
    const { leader, author, groupId } = report;
    await writeDocuments({ [`groups/${groupId}`]: { leaderIds: [leader.userId, author.userId] } });
    return report;
  }

  it('cannot be closed by that leader', async () => {
    const { author, groupId, reportId } = await createReportOnLeader();

    const dismissal = invokeCallable(author, resolveReportContract, { groupId, reportId });

    expect(await getRefusalReason(dismissal)).toBe('notAllowed');
  });

  it('stays open when that leader removes the content', async () => {
    const { author, groupId, postId } = await createReportOnLeader();

    await invokeCallable(author, removePostFromGroupContract, { groupId, postId });

    expect(await readGroupReports(groupId)).toHaveLength(1);
  });
});

it('erases every copy of the reported text with its author’s account', async () => {
  const { author, groupId } = await createReportedPost();

  await invokeCallable(author, deleteAccountContract, {});

  await waitUntil(async () => {
    expect(await readGroupReports(groupId)).toEqual([]);
    expect(
      await readDocuments('reportSubmissions', where('target.userId', '==', author.userId)),
    ).toEqual([]);
  });
});

it('refuses a suspended user a new group', async () => {
  const user = await createSignedInUser();
  await writeDocuments({ [`accessLists/${user.userId}`]: { suspensionReason: 'Advertising' } });

  const creation = invokeCallable(user, createGroupContract, { name: 'Vitamins' });

  expect(await getRefusalReason(creation)).toBe('accountSuspended');
});
