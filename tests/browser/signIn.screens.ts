import { randomUUID } from 'node:crypto';

import { DEFAULT_APPEARANCE } from '@streamside/domain/accounts/userSettings';

import { test } from './support/appFixture';
import { getEmailIdentityRef } from '../../functions/src/accounts/emailIdentities';
import { readEmailCode } from '../support/database';

test('sign-in and profile setup @main', async ({ app }) => {
  const { t } = app;
  const email = `hannah.${randomUUID().slice(0, 4)}@example.com`;
  await app.open(null);
  await app.waitForText(t('auth.tagline'));
  const { locale, textSize } = app.community;
  await app.updateDeviceState({
    deviceId: randomUUID(),
    userId: null,
    display: { ...DEFAULT_APPEARANCE, locale, textSize },
    pendingInviteCode: null,
    lastSignInMethod: null,
  });
  await app.waitForText(t('auth.tagline'));
  await app.capture('sign-in');

  await app.pressButton(t('policies.guidelines.title'));
  await app.capture('guidelines');
  await app.pressButton(t('common.back'));
  await app.pressButton(t('policies.privacy.title'));
  await app.capture('privacy');
  await app.pressButton(t('common.back'));

  await app.pressButton(t('auth.continueWith.email'));
  await app.enterText(t('auth.email.label'), 'hannah@');
  await app.pressButton(t('auth.email.submit'));
  await app.capture('email-invalid');
  await app.enterText(t('auth.email.label'), email);
  await app.pressButton(t('auth.email.submit'));
  await app.enterText(t('auth.code.label'), '0000 0000');
  await app.waitForText(t('errors.reasons.emailCodeWrong'));
  await app.capture('email-code-wrong');

  await app.enterText(t('auth.code.label'), await readEmailCode(email));
  await app.waitForText(t('setup.personalSpaceTitle'));
  const identity = await getEmailIdentityRef(app.firestore, email).get();
  await app.firestore.doc(`userSettings/${identity.get('userId')}`).update({ textSize });
  await app.capture('profile-setup');
  await app.pressButton(t('setup.submit'));
  await app.findControl('button', t('setup.decline')).scrollIntoViewIfNeeded();
  await app.capture('profile-setup-invalid');
});

test('the last used method', async ({ app }) => {
  const { t } = app;
  await app.open(null);
  await app.pressButton(t('auth.continueWith.google'));
  await app.waitForText(t('setup.personalSpaceTitle'));
  await app.page.evaluate(() => localStorage.removeItem('firebase:authUser:emulator:[DEFAULT]'));
  await app.page.reload();
  await app.waitForText(t('auth.lastUsed'));
  await app.capture('sign-in-last-used');
});
