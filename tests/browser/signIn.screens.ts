import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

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

  await app.capture('profile-setup-invalid');

  await app.enterText(t('setup.name'), 'Hannah');
  await app.pressButton(t('setup.submit'));
  await expect(app.findControl('checkbox', t('setup.consentToRecords'))).toBeInViewport();
  await app.capture('profile-setup-agreements');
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

test('sign-in on a short screen', async ({ app }) => {
  await app.page.setViewportSize({ width: 360, height: 640 });
  await app.open(null);
  await app.waitForText(app.t('auth.tagline'));

  const tagline = await app.page.getByText(app.t('auth.tagline')).boundingBox();
  const treetop = await app.page.locator('circle[cx="293"][cy="263"]').boundingBox();
  expect(tagline.y + tagline.height).toBeLessThanOrEqual(treetop.y);
  await app.capture('sign-in-short');
});

test('the missing agreements of profile setup on a short screen', async ({ app }) => {
  const { t } = app;
  const agreement = app.findControl('checkbox', t('setup.confirmAge'));
  await app.page.setViewportSize({ width: 360, height: 640 });
  await app.open(null);
  await app.pressButton(t('auth.continueWith.google'));
  await app.enterText(t('setup.name'), 'Hannah');
  await expect(agreement).not.toBeInViewport();

  await app.pressButton(t('setup.submit'));

  await expect(agreement).toBeInViewport();
  await app.capture('profile-setup-short');
});
