import { test } from './support/appFixture';
import { getSeedUserId } from '../../dev/seed/community';
import { MEMBER_NAMES, SEED_GROUPS } from '../../dev/seed/members';
import { createSharedGroup } from '../../functions/src/groups/createGroup';
import { writeMembershipChange } from '../../functions/src/groups/membershipWrites';

test('own profile', async ({ app }) => {
  const { t } = app;
  await app.open();
  await app.pressButton(t('common.myProfile'));
  await app.waitForText(t('profiles.ownPostsNote'));
  await app.capture('profile-own');
  await app.pressButton(t('profiles.edit'));
  await app.capture('profile-edit');
});

test('following @main', async ({ app }) => {
  const { t, community } = app;
  const name = MEMBER_NAMES.grace[community.locale];
  await app.open(getSeedUserId(community, 'minjun'));
  await app.pressTab(t('feed.following'));
  await app.findControl('button', t('profiles.followLabel', { name })).scrollIntoViewIfNeeded();
  await app.capture('following-suggestions');

  await app.pressButton(t('common.openProfile', { name }));
  await app.waitForText(t('profiles.posts'));
  await app.capture('profile');
});

test('follow lists @main', async ({ app }) => {
  const { t } = app;
  await app.open();
  await app.pressButton(t('common.myProfile'));
  await app.pressButton(new RegExp(`^${t('profiles.followees')} \\d`));
  await app.capture('followees');
  await app.pressButton(t('common.back'));
  await app.pressButton(new RegExp(`^${t('profiles.followers', { count: 1 })}s? \\d`));
  await app.capture('followers');
});

test('followed posts', async ({ app }) => {
  await app.open();
  await app.pressTab(app.t('feed.following'));
  await app.capture('feed-following');
});

test('empty, blocked and deleted profile', async ({ app }) => {
  const { t, community, firestore } = app;
  const name = MEMBER_NAMES.joseph[community.locale];
  const groupName = SEED_GROUPS.youngAdults.name[community.locale];
  const [userId, memberId] = await Promise.all([app.createUser(), app.createUser()]);
  const details = { name: groupName, churchName: '', description: '' };
  const { groupId } = await createSharedGroup({ firestore, userId }, details);
  await firestore.doc(`users/${memberId}`).update({ displayName: name });
  await firestore.runTransaction(async (transaction) =>
    writeMembershipChange(
      firestore,
      transaction,
      { groupId, userId: memberId },
      { type: 'add', role: 'member', joinMethod: 'joinRequest' },
    ),
  );
  await app.open(userId);
  await app.pressTab(t('common.tabs.Groups'));
  await app.pressButton(new RegExp(`^${groupName}`));
  await app.pressTab(t('groups.tabs.members'));
  await app.page.getByText(name, { exact: true }).last().click();
  await app.pressButton(t('schedules.marks.viewProfile'));
  await app.waitForText(t('profiles.noPosts'));
  await app.capture('profile-empty');

  await firestore
    .doc(`blocks/${userId}_${memberId}`)
    .set({ blockerId: userId, blockedId: memberId, createdAt: new Date() });
  await app.waitForText(t('profiles.blockedMessage'));
  await app.capture('profile-blocked');

  await firestore.doc(`users/${memberId}`).delete();
  await app.waitForText(t('profiles.deletedMessage'));
  await app.capture('profile-deleted');
});
