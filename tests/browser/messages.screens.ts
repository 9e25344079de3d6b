import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { getGroupConversationId } from '@streamside/domain/conversations/conversation';

import { test, type AppDriver } from './support/appFixture';
import { getSeedGroupId, getSeedUserId } from '../../dev/seed/community';
import { drawLandscape } from '../../dev/seed/drawLandscape';
import { MEMBER_NAMES, SEED_GROUPS } from '../../dev/seed/members';
import { seedConversations } from '../../dev/seed/seedConversations';
import { seedAccounts } from '../../dev/seed/seedMembers';
import { writeMembershipChange, writeNewGroup } from '../../functions/src/groups/membershipWrites';

const REPLIES = { en: 'I can bring the folding chairs', ko: '접이식 의자는 제가 가져갈게요' };

/** A group with no invite code or directory entry, so that group search does not find it. */
function createGroup({ firestore }: AppDriver, groupId: string, name: string, userIds: string[]) {
  const [ownerId, ...otherUserIds] = userIds;
  return firestore.runTransaction(async (transaction) => {
    const fields = { id: groupId, ownerId, name, churchName: '', description: '' };
    writeNewGroup(firestore, transaction, fields);
    for (const userId of otherUserIds) {
      writeMembershipChange(
        firestore,
        transaction,
        { groupId, userId },
        { type: 'add', role: 'member', joinMethod: 'joinRequest' },
      );
    }
  });
}

/** Reading a thread moves its read mark, so these pictures use a community of their own. */
async function createCommunity(app: AppDriver) {
  const community = { ...app.community, id: randomUUID().slice(0, 8) };
  await seedAccounts(app.firestore, community);
  for (const groupKey of ['tuesday', 'youngAdults'] as const) {
    const { name, members } = SEED_GROUPS[groupKey];
    const userIds = members.map((member) => getSeedUserId(community, member));
    await createGroup(app, getSeedGroupId(community, groupKey), name[community.locale], userIds);
  }
  await seedConversations(app.firestore, community);
  return community;
}

/** A new user's only group, whose chat is open. */
async function openOwnGroupChat(app: AppDriver, messageCount: number) {
  const { firestore, community, t } = app;
  const userId = await app.createUser();
  const groupId = randomUUID();
  const name = SEED_GROUPS.dawnPrayer.name[community.locale];
  await createGroup(app, groupId, name, [userId]);
  const conversationRef = firestore.doc(`conversations/${getGroupConversationId(groupId)}`);
  const startTime = Date.now() - 3_600_000;
  const addMessage = (index: number) =>
    conversationRef.collection('messages').add({
      senderId: getSeedUserId(community, index % 3 === 0 ? 'esther' : 'sujin'),
      body: `#${index}`,
      photo: null,
      sentAt: new Date(startTime + index * 20_000),
      erasedAt: null,
    });
  await Promise.all(Array.from({ length: messageCount }, (_, index) => addMessage(index)));
  await app.open(userId);
  await app.pressTab(t('common.tabs.Messages'));
  await app.pressButton(new RegExp(name));
  return { conversationRef, addMessage };
}

test('messages @main', async ({ app }) => {
  const { t, page, firestore } = app;
  const community = await createCommunity(app);
  const { locale } = community;
  const userId = getSeedUserId(community, 'hannah');
  const sendReply = async () => {
    await app.enterText(t('conversations.thread.placeholder'), REPLIES[locale]);
    await app.pressButton(t('common.send'));
  };

  await app.open(userId);
  await app.pressTab(t('common.tabs.Messages'));
  await expect(app.findControl('img', t('common.unreadCount', { count: 2 }))).toBeVisible();
  await app.waitForText(MEMBER_NAMES.daniel[locale]);
  await app.capture('messages');

  await app.pressButton(new RegExp(SEED_GROUPS.tuesday.name[locale]));
  await app.waitForText(t('conversations.thread.newMessages'));
  await app.capture('thread-group');
  await page.getByText('🍊').click({ delay: 700 });
  await app.waitForText(t('common.copy'));
  await app.capture('thread-message-menu');
  await app.pressButton(t('common.delete'));
  await app.waitForText(t('conversations.message.deleteTitle'));
  await app.pressButton(t('common.delete'));
  await app.waitForText(t('conversations.message.erased'));
  await app.capture('thread-deleted-message');
  await app.pressButton(t('common.back'));

  await app.pressButton(t('conversations.newMessage.title'));
  await app.waitForText(MEMBER_NAMES.esther[locale]);
  await app.capture('new-message');
  await app.enterText(t('conversations.newMessage.search'), 'Zerubbabel');
  await app.capture('new-message-no-results');
  await app.enterText(t('conversations.newMessage.search'), '');
  await app.pressButton(new RegExp(MEMBER_NAMES.grace[locale]));
  const blockerId = getSeedUserId(community, 'grace');
  await firestore
    .doc(`blocks/${blockerId}_${userId}`)
    .set({ blockerId, blockedId: userId, createdAt: new Date() });
  await sendReply();
  await app.waitForText(t('conversations.message.refused'));
  await expect(page.getByText(t('conversations.message.refusedToast'))).toHaveCount(0);
  await app.capture('thread-direct-refused');
  await app.pressButton(t('common.back'));

  await app.pressButton(new RegExp(`^${MEMBER_NAMES.sujin[locale]}`));
  await expect(page.getByTestId('message-list')).toBeVisible();
  await app.setOffline(true);
  await sendReply();
  await app.capture('thread-offline');
  await app.pressButton(t('common.back'));
  await app.capture('messages-offline');
});

test('no conversations', async ({ app }) => {
  await app.open(await app.createUser());
  await app.pressTab(app.t('common.tabs.Messages'));
  await app.waitForText(app.t('conversations.list.emptyTitle'));
  await app.capture('messages-empty');
  await app.pressButton(app.t('conversations.newMessage.title'));
  await app.waitForText(app.t('conversations.newMessage.emptyTitle'));
  await app.capture('new-message-empty');
});

test('an empty thread, a photo, and lost access', async ({ app }) => {
  const { conversationRef } = await openOwnGroupChat(app, 0);
  await app.waitForText(app.t('conversations.thread.emptyTitle'));
  await app.capture('thread-empty');

  await app.pressButton(app.t('conversations.thread.addPhoto'));
  await app.choosePhotos([drawLandscape('dawn', { width: 800, height: 600 })]);
  const photoLabel = new RegExp(`: ${app.t('conversations.message.photo')}$`);
  await app.findControl('button', photoLabel).waitFor();
  await app.capture('thread-photo');
  await app.pressButton(photoLabel);
  await app.capture('thread-photo-viewer');
  await app.pressButton(app.t('common.close'));

  await conversationRef.update({ memberIds: [] });
  await app.waitForText(app.t('conversations.thread.unavailableTitle'));
  await app.capture('thread-unavailable');
});

test('a reader who has scrolled up stays in place', async ({ app }) => {
  const { page, t } = app;
  const { addMessage } = await openOwnGroupChat(app, 34);
  const list = page.getByTestId('message-list');
  const findBubble = (index: number) => list.getByText(`#${index}`, { exact: true });
  await expect(findBubble(33)).toBeInViewport();
  await app.waitForText(MEMBER_NAMES.sujin[app.community.locale]);
  await app.waitForText(MEMBER_NAMES.esther[app.community.locale]);

  // Offline, the top can be reached without loading the next page.
  await app.setOffline(true);
  await app.capture('thread-long-offline');
  await expect(findBubble(33)).toBeInViewport();
  await list.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -400);
    await expect(page.getByText(t('conversations.thread.olderNeedsConnection'))).toBeInViewport({
      ratio: 1,
      timeout: 300,
    });
  }).toPass();
  await app.setOffline(false);
  await expect(page.getByText(t('common.offline'), { exact: true })).toHaveCount(0);
  const position = await findBubble(6).boundingBox();
  await app.pressButton(t('conversations.thread.loadOlder'));
  await expect(findBubble(4)).toBeVisible();
  await addMessage(34);
  const newMessageLabel = t('conversations.thread.newMessageCount', { count: 1 });
  await app.waitForText(newMessageLabel);
  await app.capture('thread-scrolled-up');
  expect(await findBubble(6).boundingBox()).toEqual(position);

  await app.pressButton(newMessageLabel);
  await expect(findBubble(34)).toBeInViewport();
});
