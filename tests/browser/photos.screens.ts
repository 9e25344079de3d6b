import { expect } from '@playwright/test';
import { decode, encode } from 'jpeg-js';

import { createEmptyContent } from '@streamside/domain/posts/postContent';

import { test, type AppDriver } from './support/appFixture';
import { drawLandscape, type SceneName } from '../../dev/seed/drawLandscape';
import { LIFE_TEXTS } from '../../dev/seed/lifeTexts';
import { createSeedPost } from '../../dev/seed/seedPosts';

const [PRAYER_TEXT, THANKS_TEXT] = LIFE_TEXTS;
const LOCATION_MARKER = 'GPS 37.5665N 126.9780E';

const drawPhoto = (sceneName: SceneName) => drawLandscape(sceneName, { width: 600, height: 800 });

/** A JPEG stored sideways, as a device held upright stores it, with a location in its EXIF. */
function createSidewaysJpeg(width: number, height: number) {
  const tiffHeader = '4d4d002a00000008';
  const orientationDirectory = '0001' + '011200030000000100060000' + '00000000';
  const exifBuffer = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiffHeader + orientationDirectory, 'hex'),
    Buffer.from(LOCATION_MARKER),
  ]);
  return encode({ width, height, data: Buffer.alloc(width * height * 4, 128), exifBuffer }).data;
}

async function openLifeComposer(app: AppDriver) {
  const userId = await app.createUser();
  await app.open(userId);
  await app.pressButton(app.t('feed.write'));
  await app.pressButton(new RegExp(app.t('feed.lifeDescription')));
  return userId;
}

async function dragPointer(
  app: AppDriver,
  from: { x: number; y: number },
  offset: { x: number; y: number },
) {
  const { mouse } = app.page;
  await mouse.move(from.x, from.y);
  await mouse.down();
  await mouse.move(from.x + offset.x, from.y + offset.y, { steps: 30 });
  await mouse.up();
}

async function publishAndReadPhoto(app: AppDriver, userId: string) {
  await app.pressButton(app.t('composer.postPrivately'));
  const postsQuery = app.firestore
    .collection('posts')
    .where('authorId', '==', userId)
    .where('status', '==', 'published');
  await expect.poll(async () => (await postsQuery.get()).size).toBe(1);
  const [photo] = (await postsQuery.get()).docs[0].get('photos');
  const bytes: Buffer = (await app.firestore.doc(photo.key).get()).get('bytes');
  return { photo, bytes };
}

async function openOwnPost(app: AppDriver, fields: { body: string }, userId: string) {
  const content = { ...createEmptyContent('life', [`personal_${userId}`]), ...fields };
  await app.firestore.doc(`posts/${userId}`).set(createSeedPost(userId, content, 3000));
  await app.open(userId);
  await app.page.getByText(fields.body).click();
}

test('life composer and photo editor @main', async ({ app }) => {
  const { t, community } = app;
  const userId = await openLifeComposer(app);
  await app.capture('life-composer-empty');

  await app.findControl('radio', t('posts.topics.thanks')).click();
  await app.enterText(t('lifePosts.body'), THANKS_TEXT[community.locale]);
  await app.pressButton(t('photos.addPhotos'));
  await app.capture('photo-source-menu');
  await app.choosePhotos([drawPhoto('dawn'), drawPhoto('night')]);
  await app.findControl('button', t('photos.edit', { number: 2 })).waitFor();
  await app.capture('life-composer');

  await app.pressButton(t('photos.edit', { number: 1 }));
  await app.findControl('radio', '1:1').click();
  const cropArea = app.findControl('img', t('photos.editor.cropArea'));
  // Hovering waits until the area has stopped moving.
  await cropArea.hover();
  await dragPointer(app, await cropArea.boundingBox(), { x: 40, y: 40 });
  await app
    .findControl('slider', t('photos.editor.brightness'))
    .click({ position: { x: 150, y: 22 } });
  await app.capture('photo-editor');
  await app.pressButton(t('photos.editor.rotate'));
  await app.capture('photo-editor-rotated');
  await app.pressButton(t('common.done'));

  const { photo, bytes } = await publishAndReadPhoto(app, userId);
  expect(decode(bytes)).toMatchObject({ width: photo.width, height: photo.width });
  expect(photo.width).toBeLessThan(600);
});

test('stores a sideways, geotagged photo upright and without its location', async ({ app }) => {
  const userId = await openLifeComposer(app);
  await app.pressButton(app.t('photos.addPhotos'));
  await app.choosePhotos([createSidewaysJpeg(2400, 1800)]);
  await app.findControl('button', app.t('photos.edit', { number: 1 })).waitFor();

  const { bytes } = await publishAndReadPhoto(app, userId);

  expect(decode(bytes)).toMatchObject({ width: 1536, height: 2048 });
  expect(bytes.includes(LOCATION_MARKER)).toBe(false);
});

test('puts white behind a transparent image', async ({ app }) => {
  const userId = await openLifeComposer(app);
  const pngUri = await app.page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 401, height: 300 });
    const context = canvas.getContext('2d');
    context.font = 'bold 96px sans-serif';
    context.fillText('Amen', 70, 180);
    context.fillStyle = 'red';
    context.fillRect(0, 0, 40, 40);
    return canvas.toDataURL('image/png');
  });
  await app.pressButton(app.t('photos.addPhotos'));
  await app.choosePhotos([Buffer.from(pngUri.split(',')[1], 'base64')]);
  await app.pressButton(app.t('photos.edit', { number: 1 }));
  await app.pressButton(app.t('photos.editor.rotate'));
  // The browser's Escape reaches a modal as Android's Back does, once it has faded in.
  await app.page.getByRole('dialog').waitFor();
  await app.page.keyboard.press('Escape');
  await app.waitForText(app.t('photos.editor.discardChanges'));
  await app.capture('photo-editor-back');
  await app.pressButton(app.t('common.discard'));

  const { data } = decode((await publishAndReadPhoto(app, userId)).bytes);

  expect(Math.min(...data.subarray(-4))).toBeGreaterThan(250);
  expect([data[0] > 240, data[1] < 20, data[2] < 20]).toEqual([true, true, true]);
});

test('photo post and viewer @main', async ({ app }) => {
  const { t, page } = app;
  await app.open();
  const preview = app.findControl('img', t('photos.count', { count: 3 }));
  await preview.scrollIntoViewIfNeeded();
  await app.capture('feed-photo-post');

  await preview.click();
  await app.capture('post-photos');
  await app.pressButton(t('photos.open', { number: 1, total: 3 }));
  await app.capture('photo-viewer');

  const { width, height } = page.viewportSize();
  await dragPointer(app, { x: width - 20, y: height / 2 }, { x: 40 - width, y: 0 });
  const secondPosition = page.getByText(t('photos.countOfTotal', { number: 2, total: 3 }));
  await expect(secondPosition).toBeVisible();
  await expect(async () => {
    await dragPointer(app, { x: width / 2, y: height / 2 }, { x: 0, y: 200 });
    await expect(secondPosition).toBeHidden({ timeout: 2000 });
  }).toPass({ timeout: 15_000 });
});

test('photo limit', async ({ app }) => {
  await openLifeComposer(app);
  await app.pressButton(app.t('photos.addPhotos'));
  const scenes = ['dawn', 'noon', 'night', 'noon', 'dawn', 'night'] as const;
  await app.choosePhotos(scenes.map(drawPhoto));
  await app.findControl('button', app.t('photos.edit', { number: 5 })).waitFor();
  await app.capture('life-composer-photo-limit');
});

test('photo permission denied', async ({ app }) => {
  await openLifeComposer(app);
  // The browser's picker opens by dispatching a click, and has no permission to deny.
  await app.page.evaluate(() => {
    HTMLInputElement.prototype.dispatchEvent = () => {
      throw Object.assign(new Error('Denied'), { code: 'ERR_MISSING_PERMISSION' });
    };
  });
  await app.pressButton(app.t('photos.addPhotos'));
  await app.pressButton(app.t('photos.chooseFromLibrary'));
  await app.waitForText(app.t('photos.permission.library.title'));
  await app.capture('photo-permission');
});

test('photos that fail to load', async ({ app }) => {
  const userId = await app.createUser();
  const photos = [0, 1, 2, 3, 4].map((index) => ({
    key: `posts/${userId}/photos/${index}`,
    width: 1600,
    height: 900,
    brightness: 0,
  }));
  await openOwnPost(app, { body: THANKS_TEXT[app.community.locale], photos }, userId);
  await app.capture('post-photos-failed');
  await app.pressButton(app.t('photos.open', { number: 1, total: 5 }));
  await app.waitForText(app.t('photos.viewer.fullSizeFailed'));
  await app.capture('photo-viewer-failed');
});

test('answered prayer @main', async ({ app }) => {
  const { t, community } = app;
  const fields = { category: 'prayer', body: PRAYER_TEXT[community.locale] };
  await openOwnPost(app, fields, await app.createUser());
  await app.capture('prayer-open');

  await app.pressButton(t('lifePosts.markAnswered'));
  const note = { en: 'The surgery went well. He’s home!', ko: '수술이 잘 끝나서 퇴원하셨어요!' };
  await app.enterText(t('lifePosts.form.note'), note[community.locale]);
  await app.capture('prayer-answer-form');
  await app.pressButton(t('lifePosts.markAnswered'));
  await app.waitForText(t('lifePosts.editNote'));
  await expect(app.page.getByText(t('posts.queued.post.sending'))).toHaveCount(0);
  await app.capture('prayer-answered');
  await app.pressButton(t('common.back'));
  await app.capture('feed-answered-prayer');
});

test('avatar', async ({ app }) => {
  const userId = await app.createUser();
  await app.firestore
    .doc(`userSettings/${userId}`)
    .update({ guidelinesAcceptedAt: null, faithRecordsConsentedAt: null });
  await app.open(userId);
  await app.pressButton(app.t('photos.avatar.add'));
  await app.choosePhotos([drawPhoto('noon')]);
  await app.waitForText(app.t('photos.editor.title'));
  await app.capture('avatar-editor');
  await app.pressButton(app.t('common.done'));
  await app.waitForText(app.t('photos.avatar.change'));
  await app.capture('avatar-saved');
});
