import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { getGroupConversationId } from '@streamside/domain/conversations/conversation';

import { test, type AppDriver } from './support/appFixture';
import { getSeedGroupId, getSeedUserId } from '../../dev/seed/community';
import { drawLandscape } from '../../dev/seed/drawLandscape';
import { MEMBER_NAMES, SEED_GROUPS } from '../../dev/seed/members';
import { seedConversations } from '../../dev/seed/seedConversations';
import { seedAccounts } from '../../dev/seed/seedMembers';
import { updateLastMessage } from '../../functions/src/conversations/lastMessage';
import { writeMembershipChange, writeNewGroup } from '../../functions/src/groups/membershipWrites';

const QUESTIONS = { en: 'We may be two chairs short.', ko: '의자가 두 개 모자랄 것 같아요.' };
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
async function openOwnGroupChat(app: AppDriver, messageCount: number, unreadCount = 0) {
  const { firestore, community, t } = app;
  const userId = await app.createUser();
  const groupId = randomUUID();
  const name = SEED_GROUPS.dawnPrayer.name[community.locale];
  await createGroup(app, groupId, name, [userId]);
  const conversationRef = firestore.doc(`conversations/${getGroupConversationId(groupId)}`);
  const startTime = Date.now() - 3_600_000;
  const getSentAt = (index: number) => new Date(startTime + index * 20_000);
  const addMessage = (index: number, fields = {}) =>
    conversationRef
      .collection('messages')
      .doc(`message-${index}`)
      .set({
        senderId: getSeedUserId(community, index % 3 === 0 ? 'esther' : 'sujin'),
        body: `#${index}`,
        photo: null,
        sentAt: getSentAt(index),
        erasedAt: null,
        ...fields,
      });
  await Promise.all(Array.from({ length: messageCount }, (_, index) => addMessage(index)));
  await firestore
    .doc(`readMarks/${conversationRef.id}_${userId}`)
    .update({ lastReadAt: getSentAt(messageCount - unreadCount - 1) });
  await app.open(userId);
  await app.pressTab(t('common.tabs.Messages'));
  const openThread = () => app.pressButton(new RegExp(name));
  await openThread();
  const findBubble = (index: number) =>
    app.page.getByLabel(new RegExp(`^[^:]+: #${index}$`)).filter({ hasText: /^#/ });
  return { conversationRef, addMessage, openThread, findBubble };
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
  const { addMessage, findBubble } = await openOwnGroupChat(app, 64);
  const list = page.getByTestId('message-list');

  await expect(findBubble(63)).toBeInViewport();
  await app.waitForText(MEMBER_NAMES.sujin[app.community.locale]);
  await app.waitForText(MEMBER_NAMES.esther[app.community.locale]);

  // Offline, the top can be reached without loading the next page.
  await app.setOffline(true);
  await app.capture('thread-long-offline');
  await expect(findBubble(63)).toBeInViewport();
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
  // A short first page can already have loaded a second one.
  const oldestIndex = (await findBubble(24).isVisible()) ? 24 : 44;
  const position = await findBubble(oldestIndex + 2).boundingBox();
  await app.pressButton(t('conversations.thread.loadOlder'));
  await expect(findBubble(oldestIndex)).toBeVisible();
  await addMessage(64);
  const newMessageLabel = t('conversations.thread.newMessageCount', { count: 1 });
  await app.waitForText(newMessageLabel);
  await app.capture('thread-scrolled-up');
  expect(await findBubble(oldestIndex + 2).boundingBox()).toEqual(position);

  await app.pressButton(newMessageLabel);
  await expect(findBubble(64)).toBeInViewport();
});

test('a thread opens at the first of 45 unread messages', async ({ app }) => {
  const { findBubble } = await openOwnGroupChat(app, 80, 45);

  await app.waitForText(app.t('conversations.thread.newMessages'));
  await app.capture('thread-first-unread');

  await expect(app.page.getByText(app.t('conversations.thread.newMessages'))).toBeInViewport();
  await expect(findBubble(35)).toBeInViewport();
});

for (const unreadCount of [25, 45]) {
  test(`a cached thread opens at the first of ${unreadCount} newer messages`, async ({ app }) => {
    const { page, t } = app;
    const { conversationRef, addMessage, openThread, findBubble } = await openOwnGroupChat(app, 20);
    await expect(findBubble(19)).toBeInViewport();
    await app.pressButton(t('common.back'));
    await Promise.all(Array.from({ length: unreadCount }, (_, index) => addMessage(20 + index)));
    await updateLastMessage(app.firestore, conversationRef.id);
    await app.findControl('img', t('common.unreadCount', { count: unreadCount })).waitFor();

    await openThread();

    await app.waitForText(t('conversations.thread.newMessages'));
    await app.capture(`thread-stale-cache-${unreadCount}`);
    await expect(page.getByText(t('conversations.thread.newMessages'))).toBeInViewport();
    await expect(findBubble(20)).toBeInViewport();
  });
}

test('replies and a removed message @main', async ({ app }) => {
  const { page, t, community } = app;
  const question = QUESTIONS[community.locale];
  const { addMessage, findBubble } = await openOwnGroupChat(app, 50);
  await expect(findBubble(49)).toBeInViewport();
  await addMessage(50, { body: question });
  await addMessage(51, { replyToId: 'message-3' });
  // The list scrolls to each new message, and a scroll cancels a long press.
  await expect(findBubble(51)).toBeInViewport({ ratio: 1 });

  await page.getByText(question, { exact: true }).last().click({ delay: 700 });
  await app.waitForText(t('conversations.removal.action'));
  await app.capture('thread-leader-menu');
  await app.pressButton(t('conversations.reply.action'));
  await app.enterText(t('conversations.thread.placeholder'), REPLIES[community.locale]);
  await app.capture('thread-replying');
  await app.pressButton(t('common.send'));
  await expect(app.findControl('img', t('conversations.message.queued'))).toHaveCount(0);
  await app.capture('thread-reply');

  await page
    .getByLabel(question)
    .filter({ hasText: new RegExp(`^${question}`) })
    .last()
    .click({ delay: 700 });
  await app.pressButton(t('conversations.removal.action'));
  await app.capture('thread-removal-confirmation');
  await app.pressButton(t('moderation.remove'));
  await app.findControl('button', new RegExp(`: ${t('conversations.message.removed')}$`)).waitFor();
  await expect(page.getByText(t('conversations.removal.done'))).toHaveCount(0);
  await app.capture('thread-removed-message');

  await app.pressButton(/: #3$/);
  await expect(page.getByTestId('highlighted-message')).toBeInViewport();
  await app.capture('thread-quote-jump');
  await expect(findBubble(3)).toBeInViewport();
});
