import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import { createEmptyContent } from '@streamside/domain/posts/postContent';

import { test, type AppDriver } from './support/appFixture';
import { MEDITATION_TEXTS } from '../../dev/seed/meditationTexts';
import { SEED_GROUPS } from '../../dev/seed/members';
import { createSeedPost } from '../../dev/seed/seedPosts';
import { createSharedGroup } from '../../functions/src/groups/createGroup';

async function createMemberWithPosts(
  { createUser, firestore, community }: AppDriver,
  status: string,
) {
  const { locale } = community;
  const userId = await createUser();
  const name = SEED_GROUPS.youngAdults.name[locale];
  await createSharedGroup({ firestore, userId }, { name, churchName: '', description: '' });
  for (const [index, text] of MEDITATION_TEXTS.slice(1, 3).entries()) {
    const [rhema, observation] = text[locale];
    const content = {
      ...createEmptyContent('meditation', [getPersonalSpaceId(userId)]),
      ...{ passageRef: text.passageRef, passageLocale: locale, rhema, observation },
    };
    await firestore.collection('posts').add({
      ...createSeedPost(userId, content, 1500 + index * 3000),
      ...(status === 'draft' && { status, publishedAt: null }),
    });
  }
  return userId;
}

async function openComposer(app: AppDriver) {
  await app.pressButton(app.t('feed.write'));
  await app.pressButton(new RegExp(app.t('feed.meditationDescription')));
}

test('drafts and a queued post', async ({ app }) => {
  const { t, community } = app;
  const [rhema, , application] = MEDITATION_TEXTS[1][community.locale];
  await app.open(await createMemberWithPosts(app, 'draft'));
  await openComposer(app);
  await app.waitForText(t('composer.drafts.title'));
  await app.capture('composer-draft-prompt');

  await app.pressButton(new RegExp(rhema));
  await app.enterText(t('posts.parts.application'), application.repeat(300));
  await app.pressButton(t('composer.postPrivately'));
  await app.page.getByRole('alert').scrollIntoViewIfNeeded();
  await app.capture('composer-too-long');

  await app.enterText(t('posts.parts.application'), application);
  await app.findControl('checkbox', SEED_GROUPS.youngAdults.name[community.locale]).click();
  await app.setOffline(true);
  await app.pressButton(t('composer.post'));
  await app.waitForText(t('posts.queued.post.offline'));
  await app.page.getByText(t('posts.queued.post.waiting')).waitFor({ state: 'hidden' });
  await app.capture('feed-offline-queued');
});

test('my own post', async ({ app }) => {
  const { t, community } = app;
  const [rhema] = MEDITATION_TEXTS[1][community.locale];
  await app.open(await createMemberWithPosts(app, 'published'));
  await app.pressButton(new RegExp(rhema));
  await app.pressButton(t('common.more'));
  await app.capture('post-menu');

  await app.pressButton(t('common.delete'));
  await app.capture('post-delete-confirmation');
  await app.pressButton(t('common.cancel'));

  await app.pressButton(t('common.more'));
  await app.pressButton(t('common.edit'));
  await app.capture('composer-edit');
  await app.pressButton(t('common.close'));

  await app.pressButton(t('common.more'));
  await app.pressButton(t('posts.shareWithGroup'));
  await app.capture('composer-share-copy');
});
