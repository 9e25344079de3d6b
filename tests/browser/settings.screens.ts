import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import { COLOR_THEMES } from '@streamside/domain/accounts/userSettings';

import { test, type AppDriver } from './support/appFixture';
import { getEmailIdentityRef } from '../../functions/src/accounts/emailIdentities';

async function openSettings(app: AppDriver, { hasGoogle = false } = {}) {
  const userId = await app.createUser();
  const email = `hannah.${randomUUID().slice(0, 4)}@example.com`;
  await getEmailIdentityRef(app.firestore, email).set({ userId, email });
  if (hasGoogle) {
    await getAuth().createUser({ uid: userId });
    await getAuth().updateUser(userId, {
      providerToLink: { providerId: 'google.com', uid: userId, email },
    });
  }
  await app.open(userId);
  await app.pressTab(app.t('common.tabs.Activity'));
  await app.pressButton(app.t('settings.title'));
  await app.waitForText(email);
}

function scrollToTitle({ findControl }: AppDriver, title: string) {
  return findControl('heading', title).evaluate((heading) => heading.scrollIntoView());
}

test('settings and account deletion @main', async ({ app }) => {
  const { t } = app;
  await openSettings(app);
  await app.capture('settings');
  await scrollToTitle(app, t('auth.methods.title'));
  await app.capture('settings-sign-in-methods');

  await app.pressButton(t('settings.signOut'));
  await app.capture('settings-sign-out');
  await app.pressButton(t('common.cancel'));

  await app.pressButton(t('settings.deleteAccount'));
  await app.pressButton(t('accounts.deletion.submit'));
  await app.capture('delete-account');
});

test('color themes and unlinking', async ({ app }) => {
  const { t } = app;
  await openSettings(app, { hasGoogle: true });
  for (const colorTheme of COLOR_THEMES.slice(1)) {
    await app.findControl('radio', t(`settings.colorThemes.${colorTheme}`)).click();
    await app.capture(`settings-${colorTheme}`);
  }

  await scrollToTitle(app, t('settings.notifications'));
  await app.pressButton(t('auth.methods.unlinkMethod', { method: 'Google' }));
  await app.capture('settings-unlink');
  await app.pressButton(t('common.cancel'));
  await app.setOffline(true);
  await app.capture('settings-offline');
});

test('crash screen', async ({ app }) => {
  await app.open(null, { crash: 'true' });
  await app.waitForText(app.t('errors.crash.message'));
  await app.capture('crash');
});
