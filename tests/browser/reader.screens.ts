import { expect } from '@playwright/test';

import { getBookName } from '@streamside/domain/scripture/books';
import { getChapterId } from '@streamside/domain/scripture/scriptureText';

import { test, type AppDriver } from './support/appFixture';
import { MEDITATION_TEXTS } from '../../dev/seed/meditationTexts';

const findVerse = ({ findControl }: AppDriver, verse: number) =>
  findControl('button', new RegExp(`^${verse} `));

async function openChapterSelector({ t, pressButton }: AppDriver) {
  await pressButton(new RegExp(t('reader.changeChapter', { reference: '' })));
}

async function goToReference(app: AppDriver, reference: string) {
  const label = app.t('scripture.referenceLabel');
  await openChapterSelector(app);
  // Unlike `fill`, a click waits until the sheet has stopped moving.
  await app.findControl('textbox', label).click();
  await app.enterText(label, reference);
  await app.findControl('textbox', label).press('Enter');
  await app.findControl('textbox', label).waitFor({ state: 'hidden' });
}

async function chooseMenuAction({ t, pressButton }: AppDriver, label: string) {
  await pressButton(t('common.more'));
  await pressButton(label);
}

/** Korean is imported only where SCRIPTURE_KO_PATH is set; English then stands in for it. */
async function readTranslation({ firestore, community }: AppDriver) {
  const manifest = await firestore.doc(`scriptureManifests/${community.locale}`).get();
  return (manifest.exists ? manifest : await firestore.doc('scriptureManifests/en').get()).get(
    'translation',
  );
}

test('reading, selecting and highlights @main', async ({ app }) => {
  const { t, community } = app;
  await app.open();
  await app.pressButton(t('reader.title'));
  await findVerse(app, 1).waitFor();
  await app.capture('reader-first-chapter');

  await openChapterSelector(app);
  await app.capture('reader-books');
  await app.pressButton(getBookName('John', community.locale));
  await app.capture('reader-chapters');
  await app.pressButton('15');
  await findVerse(app, 4).click();
  await app.capture('reader-selection');

  await goToReference(app, MEDITATION_TEXTS[0].passageRef.split('-')[0]);
  await app.findControl('button', new RegExp(t('reader.hasEntry'))).click();
  await app.capture('reader-entries');

  await goToReference(app, 'Ps 119:105-108');
  await expect(findVerse(app, 105)).toBeInViewport();
  await app.capture('reader-passage');

  await app.pressButton(t('common.more'));
  await app.capture('reader-menu');
  await app.pressButton(t('reader.highlights.title'));
  await app.waitForText(t('common.onlyMe'));
  await app.capture('reader-highlights');
});

test('resuming where the reader was scrolled to', async ({ app }) => {
  const { t, page } = app;
  await app.open(await app.createUser());
  await app.pressButton(t('reader.title'));
  await findVerse(app, 3).hover();
  await page.mouse.wheel(0, 1200);
  const readPosition = () =>
    page.evaluate(
      () => Object.entries(localStorage).find(([key]) => key.includes('reader-position'))[1],
    );
  await expect.poll(readPosition).toMatch(/Gen\.1\.\d\d/);

  await page.reload();
  const verse = Number(/(\d+)"$/.exec(await readPosition())[1]);
  await app.pressButton(t('reader.title'));

  await expect(findVerse(app, verse)).toBeInViewport();
  await app.capture('reader-resumed');
  await chooseMenuAction(app, t('reader.highlights.title'));
  await app.waitForText(t('reader.highlights.emptyTitle'));
  await app.capture('reader-highlights-empty');
});

test('downloading and searching @main', async ({ app }) => {
  const { t } = app;
  const { name, locale } = await readTranslation(app);
  await app.open(await app.createUser());
  await app.pressButton(t('reader.title'));
  await app.pressButton(name);
  await app.capture('reader-translations');
  await app.pressButton(new RegExp(`^${name} .*${t(`settings.languages.${locale}`)}`));

  await app.setOffline(true);
  await goToReference(app, 'Ruth 2');
  await app.waitForText(t('reader.offlineTitle'));
  await app.capture('reader-offline');
  await app.setOffline(false);

  await app.pressButton(t('reader.search.title'));
  await app.waitForText(t('reader.search.offerTitle'));
  await app.capture('reader-search-offer');
  await app.pressButton(t('reader.download.startNamed', { name }));
  await expect(app.page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
  await app.setOffline(true);
  await app.waitForText(t('reader.download.continuesOnline'));
  await app.capture('reader-download-paused', { isLoading: true });
  await app.setOffline(false);

  const fieldLabel = t('reader.search.placeholder');
  await app.findControl('textbox', fieldLabel).waitFor({ timeout: 60_000 });
  await app.capture('reader-search');
  await app.enterText(fieldLabel, locale === 'ko' ? '포도나무' : 'vine');
  await app.findControl('radio', new RegExp(t('reader.search.allBooks'))).waitFor();
  await app.capture('reader-search-results');
  await app.enterText(fieldLabel, 'xyzzy');
  await app.waitForText(t('reader.search.noResults'));
  await app.capture('reader-search-none');

  await app.pressButton(t('common.back'));
  await chooseMenuAction(app, t('reader.translations.menuLabel'));
  await app.capture('reader-downloaded');
  await app.pressButton(t('reader.download.remove'));
  await app.waitForText(t('reader.download.removeMessage'));
  await app.capture('reader-download-remove');
});

test('today’s passage offline, and a translation that is not imported', async ({ app }) => {
  const { t, page, community } = app;
  const { locale } = await readTranslation(app);
  await app.open(await app.createUser());
  const passageButton = app.findControl('button', /^\S.* \d+:\d+–[\d:]+$/);
  await passageButton.waitFor();
  await app.setOffline(true);
  await passageButton.click();
  await app.waitForText(t('reader.partialChapter'));
  await app.capture('reader-partial');

  // The seed is shared, so the translation is removed from the device's copy of the manifests.
  await app.setOffline(false);
  const findKey = () =>
    page.evaluate(() =>
      Object.keys(localStorage).find((key) => key.includes('scriptureManifests')),
    );
  await expect.poll(findKey).toBeDefined();
  await page.evaluate(
    ([key, removedLocale]) => {
      const entry = JSON.parse(localStorage.getItem(key));
      entry.data = entry.data.filter(({ translation }) => translation.locale !== removedLocale);
      localStorage.setItem(key, JSON.stringify(entry));
    },
    [await findKey(), locale],
  );
  await page.reload();

  await app.pressButton(t('reader.title'));
  await goToReference(app, 'Jude 1');
  await app.capture('reader-fallback');
  await chooseMenuAction(app, t('reader.translations.menuLabel'));
  await app.waitForText(t(`reader.translations.missing.${community.locale}`));
  await app.capture('reader-translation-missing');
});

test('a chapter that is not imported, and one that does not load', async ({ app }) => {
  const { t, page, firestore } = app;
  // No other test reads this chapter of the shared seed.
  for (const locale of ['en', 'ko'] as const) {
    await firestore.doc(`scriptureChapters/${getChapterId(locale, 'Nah', 3)}`).delete();
  }
  await app.open(await app.createUser());
  await app.pressButton(t('reader.title'));
  await goToReference(app, 'Nahum 3');
  await app.waitForText(t('reader.missingTitle'));
  await app.capture('reader-missing-chapter');

  await page.route('**/google.firestore.v1.Firestore/**', () => undefined);
  await goToReference(app, 'Ruth 2');
  await app.capture('reader-loading', { isLoading: true });
  await app.waitForText(t('common.loadFailed'));
  await app.capture('reader-error');
});
