import { test, type AppDriver } from './support/appFixture';

async function enterDigits(app: AppDriver, digits: string) {
  await app.page.getByLabel(app.t('appLock.digitCount', { count: 0, total: 6 })).waitFor();
  for (const digit of digits) await app.pressButton(digit);
}

test('app lock @main', async ({ app }) => {
  const { t, page } = app;
  await app.open(await app.createUser());
  await app.pressTab(t('common.tabs.Journal'));
  await app.pressButton(t('journal.menu'));
  await app.pressButton(t('appLock.title'));
  await app.capture('app-lock-off');

  await app.pressButton(t('appLock.intro.action'));
  await app.capture('app-lock-setup');
  await enterDigits(app, '246810');
  await enterDigits(app, '246810');
  await app.waitForText(t('appLock.changePasscode'));
  await app.findControl('switch', t('appLock.unlockWith.fingerprint')).click();
  await app.pressButton(new RegExp(t('appLock.immediately')));
  await app.pressButton(t('appLock.afterMinutes', { count: 5 }));
  await page.getByText(t('appLock.saved')).waitFor({ state: 'hidden' });
  await app.capture('app-lock-options');
  await app.findControl('switch', t('appLock.unlockWith.fingerprint')).click();

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await page.getByTestId('app-cover').waitFor();
  await app.capture('app-cover');

  await page.reload();
  await enterDigits(app, '135');
  await app.capture('locked');
  for (const digit of '790') await app.pressButton(digit);
  await app.waitForText(t('appLock.wrongPasscode'));
  await app.capture('locked-wrong');

  for (const digit of '1234') await enterDigits(app, digit.repeat(6));
  await app.waitForText(/0:[23]\d/);
  await app.capture('locked-wait');
  await app.pressButton(t('appLock.forgot.title'));
  await app.capture('locked-forgot');
});
