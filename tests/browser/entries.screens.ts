import { expect } from '@playwright/test';

import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import { getPostPath } from '@streamside/domain/photos/photoKeys';
import { createEmptyContent } from '@streamside/domain/posts/postContent';

import { test, type AppDriver } from './support/appFixture';
import { MEDITATION_TEXTS } from '../../dev/seed/meditationTexts';
import { addPhoto } from '../../dev/seed/seedPhotos';
import { createSeedPost } from '../../dev/seed/seedPosts';
import { createCommentData } from '../support/commentDocuments';

const DAY_MINUTES = 1440;

/** A user with three private meditations, the latest with a photo and a note, and one draft. */
async function createJournaler({ createUser, firestore, community: { locale } }: AppDriver) {
  const userId = await createUser();
  for (const [index, text] of MEDITATION_TEXTS.slice(0, 4).entries()) {
    const [rhema, observation, application] = text[locale];
    const content = {
      ...createEmptyContent('meditation', [getPersonalSpaceId(userId)]),
      ...{ passageRef: text.passageRef, passageLocale: locale, rhema, observation, application },
    };
    const { id: postId } = await firestore.collection('posts').add({
      ...createSeedPost(userId, content, (index + 1) * DAY_MINUTES),
      ...(index === 3 && { status: 'draft', publishedAt: null }),
    });
    if (index > 0) continue;
    const batch = firestore.batch();
    const postPath = getPostPath(postId);
    const photo = addPhoto(
      { firestore, batch },
      { ownerId: userId, parentPath: postPath },
      'dawn',
      { width: 1080, height: 600 },
    );
    batch.update(firestore.doc(postPath), { photos: [photo], rhema: `${rhema} (1:35)` });
    const body = MEDITATION_TEXTS[4][locale][2];
    batch.set(
      firestore.doc(`${postPath}/comments/note`),
      createCommentData(postId, userId, { body }),
    );
    await batch.commit();
  }
  return userId;
}

test('a private entry and drafts @main', async ({ app }) => {
  const {
    t,
    page,
    community: { locale },
  } = app;
  await app.open(await createJournaler(app));
  await app.pressTab(t('common.tabs.Journal'));
  await app.waitForText(t('entry.drafts.count', { count: 1 }));
  await app.capture('journal-with-draft');

  await app.pressButton(new RegExp(MEDITATION_TEXTS[0][locale][0]));
  await app.waitForText(t('comments.note.count', { count: 1 }));
  await app.capture('entry');
  await page.mouse.move(60, 80);
  await page.mouse.down();
  await page.mouse.move(260, 80, { steps: 8 });
  await page.mouse.up();
  await app.waitForText(MEDITATION_TEXTS[1][locale][2]);
  await app.pressButton(t('common.more'));
  await app.capture('entry-menu');
  await app.pressButton(t('entry.copyText'));
  await app.pressButton(t('common.back'));

  await app.pressButton(t('entry.drafts.count', { count: 1 }));
  await page.getByText(t('common.copied')).waitFor({ state: 'hidden' });
  await app.capture('drafts');
  await app.pressButton(t('composer.drafts.discard'));
  await app.pressButton(t('common.discard'));
  await app.waitForText(t('entry.drafts.empty'));
  await app.capture('drafts-empty');
});

test('the passage while writing @main', async ({ app }) => {
  const {
    t,
    community: { locale },
  } = app;
  await app.open(await createJournaler(app));
  await app.pressTab(t('common.tabs.Journal'));
  await app.pressButton(t('entry.drafts.count', { count: 1 }));
  await app.pressButton(new RegExp(MEDITATION_TEXTS[3][locale][0]));
  await app.findControl('textbox', t('posts.parts.application')).click();
  await app.capture('composer-passage-dock');

  await app.page.getByTestId('passage-dock').getByRole('button').click();
  await app.capture('composer-passage-dock-open');

  await app.pressButton(t('composer.postPrivately'));
  const shareButton = await app.findControl('button', t('entry.shareText')).boundingBox();
  expect(shareButton.y).toBeGreaterThan(app.page.viewportSize().height / 2);
  await app.capture('posted-share');
});

test('looking back @main', async ({ app }) => {
  const { t } = app;
  await app.open();
  await app.pressTab(t('common.tabs.Activity'));
  await app.page.getByText(t('activity.onlyYou')).scrollIntoViewIfNeeded();
  await app.capture('activity-looking-back');

  await app.pressButton(new RegExp(t('review.books.title')));
  await app.capture('review-books');
  await app.pressButton(/^(Psalms|시편),/);
  await app.capture('review-book');
  await app.pressButton(t('common.back'));
  await app.pressButton(/^(Obadiah|오바댜),/);
  await app.capture('review-book-empty');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('common.back'));

  await app.pressButton(new RegExp(t('review.month.summary')));
  await app.capture('review-month');
});

test('an empty review', async ({ app }) => {
  const { t } = app;
  await app.open(await app.createUser());
  await app.pressTab(t('common.tabs.Activity'));
  await app.pressButton(new RegExp(t('review.month.summary')));
  await app.capture('review-month-empty');
});
