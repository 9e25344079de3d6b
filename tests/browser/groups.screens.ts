import { createDirectoryDocument } from '@streamside/domain/groups/groupDirectory';

import { test, type AppDriver } from './support/appFixture';
import { getSeedGroupId } from '../../dev/seed/community';
import { MEMBER_NAMES, SEED_GROUPS } from '../../dev/seed/members';
import { createSharedGroup } from '../../functions/src/groups/createGroup';
import { deleteSharedGroup } from '../../functions/src/groups/deleteGroup';

const SEARCHED_CHURCH = {
  en: { churchName: 'Riverside Chapel', names: ['Friday Couples', 'Morning Psalms', 'Newcomers'] },
  ko: { churchName: '강변소망교회', names: ['금요 부부 모임', '새가족반', '아침 시편 묵상'] },
};

const LONG_NAMES = {
  en: 'Thursday Evening Young Married Couples',
  ko: '목요일 저녁에 모이는 신혼부부 말씀 묵상과 중보기도 모임',
};

async function openSeededGroup(app: AppDriver) {
  await app.pressButton(new RegExp(`^${SEED_GROUPS.tuesday.name[app.community.locale]}`));
  await app.waitForText(SEED_GROUPS.tuesday.description[app.community.locale]);
}

test('groups @main', async ({ app }) => {
  const { t, community } = app;
  await app.open();
  await app.pressTab(t('common.tabs.Groups'));
  await app.waitForText(SEED_GROUPS.dawnPrayer.name[community.locale]);
  await app.capture('groups');

  await openSeededGroup(app);
  await app.capture('group-posts');
  await app.pressTab(new RegExp(t('groups.tabs.admin')));
  await app.waitForText(MEMBER_NAMES.esther[community.locale]);
  await app.capture('group-admin');
  await app.findControl('button', t('groups.deletion.action')).scrollIntoViewIfNeeded();
  await app.capture('group-admin-end');
  await app.pressTab(t('groups.tabs.members'));
  await app.waitForText(MEMBER_NAMES.minjun[community.locale]);
  await app.capture('group-members');
});

test('group menus', async ({ app }) => {
  const { t, community } = app;
  const name = MEMBER_NAMES.grace[community.locale];
  await app.open();
  await app.pressTab(t('common.tabs.Groups'));
  await openSeededGroup(app);

  await app.pressButton(t('common.more'));
  await app.pressButton(t('groups.leave.action'));
  await app.capture('group-last-leader');
  await app.pressButton(new RegExp(t('groups.leave.promoteFirst')));
  await app.pressButton(t('groups.members.menuLabel', { name }));
  await app.capture('group-member-menu');
  await app.pressButton(t('groups.members.remove'));
  await app.capture('group-remove-member');
});

test('finding a group', async ({ app }) => {
  const { t, community, firestore } = app;
  const { churchName, names } = SEARCHED_CHURCH[community.locale];
  const userId = await app.createUser();
  const getGroupId = (index: number) => `${community.id}-searched-${index}`;
  for (const [index, name] of names.entries()) {
    await firestore
      .doc(`groupDirectory/${getGroupId(index)}`)
      .set(createDirectoryDocument({ name, churchName }));
  }
  await app.open(userId);
  await app.pressTab(t('common.tabs.Groups'));
  await app.waitForText(t('groups.empty.title'));
  await app.capture('groups-empty');

  await app.pressButton(t('groups.create'));
  await app.pressButton(t('groups.form.createSubmit'));
  await app.capture('group-form-invalid');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('groups.joinByCode'));
  await app.enterText(t('groups.inviteCode'), 'K7RM 4XW0');
  await app.pressButton(t('groups.join.submit'));
  await app.capture('group-join-wrong-code');

  await app.pressButton(t('groups.join.searchInstead'));
  await app.capture('group-search-empty');
  await firestore.doc(`joinRequests/${getGroupId(1)}_${userId}`).set({
    groupId: getGroupId(1),
    userId,
    status: 'pending',
    createdAt: new Date(),
    decidedBy: null,
  });
  await app.enterText(t('groups.search.placeholder'), churchName);
  await app.waitForText(t('groups.requests.requested'));
  await app.capture('group-search');
  await app.enterText(t('groups.search.placeholder'), `${churchName} 2`);
  await app.waitForText(t('groups.search.noResults'));
  await app.capture('group-search-no-results');
});

test('invite link', async ({ app }) => {
  const { t, community, firestore } = app;
  const invite = await firestore.doc(`groupInvites/${getSeedGroupId(community, 'tuesday')}`).get();
  await app.open(await app.createUser());
  await app.waitForText(t('feed.noGroups.title'));

  // A browser cannot open the app's URL scheme, so this stores the code as a link would.
  await app.updateDeviceState({ pendingInviteCode: invite.get('inviteCode') });

  await app.waitForText(t('groups.join.invited'));
  await app.capture('group-invitation');

  await app.updateDeviceState({ pendingInviteCode: 'AAAAAAAA' });
  await app.waitForText(t('groups.join.codeOutdated'));
  await app.capture('group-invitation-outdated');
});

test('a new group with a long name', async ({ app }) => {
  const { t, community, firestore } = app;
  const caller = { firestore, userId: await app.createUser() };
  const name = LONG_NAMES[community.locale];
  const target = await createSharedGroup(caller, { name, churchName: '', description: '' });
  await app.open(caller.userId);
  await app.pressTab(t('common.tabs.Groups'));
  await app.pressButton(new RegExp(name));
  await app.pressTab(t('groups.tabs.admin'));
  await app.waitForText(t('groups.requests.none'));
  await app.waitForText(t('groups.invite.share'));

  await app.pressButton(t('groups.invite.regenerate'));
  await app.capture('group-regenerate-confirmation');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('groups.deletion.action'));
  await app.capture('group-delete-confirmation');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('groups.form.editTitle'));
  await app.capture('group-edit');
  await app.pressButton(t('common.back'));
  await app.pressButton(new RegExp(t('moderation.reports.title')));
  await app.waitForText(t('moderation.reports.emptyTitle'));
  await app.capture('group-reports-empty');
  await app.pressButton(t('common.back'));

  await app.setOffline(true);
  await app.capture('group-admin-offline');
  await app.setOffline(false);
  await deleteSharedGroup(caller, target);
  await app.waitForText(t('groups.unavailable'));
  await app.capture('group-unavailable');
});
