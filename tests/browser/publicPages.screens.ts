import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { policies } from '@streamside/domain/accounts/policies';

import { test, type AppDriver } from './support/appFixture';
import { getPagesUrl, TEST_ENVIRONMENT } from '../../dev/emulators';
import { PAGE_TEXTS } from '../../functions/src/pages/pageTexts';

const PAGES_URL = getPagesUrl(TEST_ENVIRONMENT);
const JOIN_PATH = '/join?code=K7RM4XWP';

const FONT_DIRECTORY = 'node_modules/pretendard/dist/web/static/woff2-subset';

/** The pages use the phone's fonts. A CI machine has none for Hangul, so the app's stands in. */
test.beforeEach(async ({ page }) => {
  const readFont = (name: string) =>
    readFileSync(`${FONT_DIRECTORY}/Pretendard-${name}.subset.woff2`, 'base64');
  const fonts = [
    ['Pretendard', readFont('Regular'), { weight: '400' }],
    ['Pretendard', readFont('Bold'), { weight: '700' }],
    ['Gowun Batang', readFont('Regular'), { unicodeRange: 'U+AC00-D7A3' }],
  ];
  await page.addInitScript((faces) => {
    for (const [family, base64, descriptors] of faces) {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      document.fonts.add(new FontFace(family, bytes, descriptors));
    }
  }, fonts);
});

/** Opens a page, and checks that it loads only from its own address and fits the viewport. */
async function openPage({ page }: AppDriver, path: string) {
  const requestUrls: string[] = [];
  const policyErrors: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  page.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) policyErrors.push(message.text());
  });

  await page.goto(PAGES_URL + path);

  expect(requestUrls.filter((url) => !url.startsWith(PAGES_URL))).toEqual([]);
  expect(policyErrors).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
    page.viewportSize().width,
  );
}

test.describe('in KakaoTalk on Android', () => {
  test.use({
    userAgent: 'Mozilla/5.0 (Linux; Android 15; wv) Chrome/140.0 Mobile KAKAOTALK/25.1',
    permissions: ['clipboard-read'],
  });

  test('the invitation page @main', async ({ app }) => {
    const texts = PAGE_TEXTS[app.community.locale].join;
    await openPage(app, JOIN_PATH);

    await expect(app.findControl('link', texts.open)).toHaveAttribute(
      'href',
      /^intent:\/\/join\/K7RM4XWP#/,
    );
    await expect(app.findControl('link', texts.playStore)).toBeVisible();
    await expect(app.page.locator('img')).toHaveJSProperty('naturalWidth', 1200);
    await app.capture('page-join-android');
  });

  test('copying the code', async ({ app }) => {
    const texts = PAGE_TEXTS[app.community.locale].join;
    await openPage(app, JOIN_PATH);

    await app.pressButton(texts.copy);

    await app.waitForText(texts.copied);
    expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe('K7RM 4XWP');
  });
});

test.describe('in KakaoTalk on an iPhone', () => {
  test.use({ userAgent: 'Mozilla/5.0 (iPhone; CPU iPhone OS 19_0 like Mac OS X) KAKAOTALK/25.1' });

  test('the invitation page', async ({ app }) => {
    const texts = PAGE_TEXTS[app.community.locale].join;
    await openPage(app, JOIN_PATH);

    await expect(app.findControl('link', texts.open)).toHaveAttribute(
      'href',
      'streamside://join/K7RM4XWP',
    );
    await expect(app.findControl('link', texts.playStore)).toHaveCount(0);
    await app.capture('page-join-ios');
  });
});

test('a damaged link and an unknown page', async ({ app }) => {
  const texts = PAGE_TEXTS[app.community.locale];
  await openPage(app, '/join?code=K7R');
  await app.waitForText(texts.join.damagedTitle);
  await app.capture('page-join-damaged');

  await openPage(app, '/missing');
  await app.waitForText(texts.notFound);
  await app.capture('page-not-found');
});

test('the pages that the stores require @main', async ({ app }) => {
  const { locale } = app.community;
  const { deletion, otherLanguage } = PAGE_TEXTS[locale];
  await openPage(app, '/privacy');
  await app.waitForText(policies[locale].privacy.sections[0].body);
  await app.capture('page-privacy');

  await app.findControl('link', policies[locale].guidelines.title).click();
  await app.waitForText(policies[locale].guidelines.sections[0].body);
  await app.capture('page-guidelines');

  await app.findControl('link', deletion.title).click();
  await expect(app.findControl('link', deletion.emailAction)).toHaveAttribute('href', /^mailto:/);
  await app.capture('page-delete-account');

  await app.findControl('link', otherLanguage.name).click();
  await app.waitForText(PAGE_TEXTS[otherLanguage.locale].deletion.byEmail);
});
