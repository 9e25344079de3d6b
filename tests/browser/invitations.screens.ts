import { randomUUID } from 'node:crypto';

import { test, type AppDriver } from './support/appFixture';
import { MEMBER_NAMES, SEED_GROUPS } from '../../dev/seed/members';
import { createSharedGroup } from '../../functions/src/groups/createGroup';
import { decideRequest, submitRequest } from '../../functions/src/groups/joinRequests';
import { demoteGroupLeader, promoteGroupMember } from '../../functions/src/groups/memberActions';

const REQUESTERS = {
  en: {
    churchName: 'Hope Church',
    introduction: 'Grace invited me after last Sunday’s service. I’m new to the city.',
  },
  ko: {
    churchName: '소망교회',
    introduction: '지난 주일 예배 후에 은혜 자매님이 소개해 주셨어요. 이사 온 지 한 달 됐어요.',
  },
};

/** A new user's group, and another new user who has asked to join it. */
async function createRequestedGroup(app: AppDriver) {
  const {
    firestore,
    community: { locale },
  } = app;
  const [leader, requester] = [
    { firestore, userId: await app.createUser() },
    { firestore, userId: await app.createUser() },
  ];
  const { churchName, introduction } = REQUESTERS[locale];
  const name = SEED_GROUPS.dawnPrayer.name[locale];
  // The search index holds this word, so that a search finds only this group.
  const searchWord = randomUUID().slice(0, 4);
  const details = { name, churchName: `${churchName} ${searchWord}`, description: '' };
  const { groupId } = await createSharedGroup(leader, details);
  await firestore
    .doc(`users/${requester.userId}`)
    .update({ displayName: MEMBER_NAMES.esther[locale], churchName });
  await submitRequest(requester, { groupId, introduction });
  const target = { groupId, userId: requester.userId };
  return { ...details, leader, requester, target, introduction };
}

test('inviting people to a new group @main', async ({ app }) => {
  const { t, community } = app;
  await app.open(await app.createUser());
  await app.pressTab(t('common.tabs.Groups'));
  await app.pressButton(t('groups.create'));
  await app.enterText(t('groups.form.name'), SEED_GROUPS.tuesday.name[community.locale]);
  await app.findControl('switch', t('groups.form.isListed')).click();
  await app.waitForText(t('groups.form.unlistedVisibility'));
  await app.capture('group-form-unlisted');

  await app.pressButton(t('groups.form.createSubmit'));
  await app.findControl('img', t('invitations.qrCode')).waitFor();
  await app.capture('group-invite');
  await app.setOffline(true);
  await app.capture('group-invite-offline');
  await app.setOffline(false);
  await app.pressButton(t('common.close'));
  await app.findControl('button', t('invitations.open')).waitFor();
  await app.capture('group-new');
});

test('an invitation before sign-in @main', async ({ app }) => {
  const { t } = app;
  await app.open(null);
  await app.pressButton(t('invitations.signIn.action'));
  await app.enterText(t('groups.inviteCode'), 'K7RM 4XWP');
  await app.capture('sign-in-invitation-form');
  await app.pressButton(t('invitations.signIn.submit'));
  await app.findControl('button', t('invitations.signIn.change')).scrollIntoViewIfNeeded();
  await app.capture('sign-in-invitation');
});

test('asking again after a rejection', async ({ app }) => {
  const { t } = app;
  const { leader, requester, target, name, churchName, introduction } =
    await createRequestedGroup(app);
  await decideRequest(leader, { ...target, decision: 'rejected' });
  await app.open(requester.userId);
  await app.pressTab(t('common.tabs.Groups'));
  await app.pressButton(t('groups.search.action'));
  await app.enterText(t('groups.search.placeholder'), `${name} ${churchName}`);
  await app.pressButton(t('groups.requests.requestLabel', { name }));
  await app
    .findControl('textbox', new RegExp(t('groups.requests.introduction')))
    .fill(introduction);
  await app.capture('group-request');

  await app.pressButton(t('groups.requests.submit'));
  await app.waitForText(t('errors.reasons.joinRequestDeclined'));
  await app.capture('group-request-declined');
});

test('an introduction, and a change of leaders @main', async ({ app }) => {
  const { t, community } = app;
  const { leader, requester, target, name, introduction } = await createRequestedGroup(app);
  const requesterName = MEMBER_NAMES.esther[community.locale];
  await app.open(leader.userId);
  await app.pressTab(t('common.tabs.Groups'));
  await app.pressButton(new RegExp(`^${name}`));
  await app.pressTab(new RegExp(t('groups.tabs.admin')));
  await app.waitForText(introduction);
  await app.waitForText(requesterName);
  await app.capture('group-request-introduction');

  await decideRequest(leader, { ...target, decision: 'approved' });
  await promoteGroupMember(leader, target);
  await app.pressTab(t('groups.tabs.members'));
  await app.waitForText(new RegExp(`^${t('groups.leader')}$`));
  await app.pressButton(t('groups.members.menuLabel', { name: requesterName }));
  await app.pressButton(t('groups.members.demotion.action'));
  await app.capture('group-demote-confirmation');
  await app.pressButton(t('common.cancel'));

  await app.pressButton(t('invitations.open'));
  await demoteGroupLeader(requester, { ...target, userId: leader.userId });
  await app.waitForText(t('invitations.leadersOnly'));
  await app.capture('group-invite-not-leader');
});
