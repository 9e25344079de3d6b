import { randomUUID } from 'node:crypto';

import { expect, test as baseTest, type Page, type TestInfo } from '@playwright/test';

import { i18n } from '@/i18n/i18n';

import { connectAdminFirestore } from '../../../dev/adminFirestore';
import { TEST_ENVIRONMENT } from '../../../dev/emulators';
import { getSeedUserId, SEED_TIMEZONE, type Community } from '../../../dev/seed/community';
import { MEMBER_NAMES } from '../../../dev/seed/members';
import { createAccount } from '../../../functions/src/accounts/createAccount';
import { createNetworkProxy } from '../../support/networkProxy';

// Sheets and toasts animate in JavaScript, which Playwright cannot wait for.
const ANIMATION_DURATION_MS = 600;

function createAppDriver(page: Page, { project }: TestInfo, firestorePort: number) {
  const community = project.metadata as Community;
  const { locale, textSize } = community;
  const firestore = connectAdminFirestore(TEST_ENVIRONMENT);
  const t = i18n.getFixedT(locale);
  const findControl = (role, name: string | RegExp) =>
    page.getByRole(role, { name, exact: typeof name === 'string' }).last();

  return {
    page,
    community,
    firestore,
    t,
    findControl,
    pressButton: (name: string | RegExp) => findControl('button', name).click(),
    pressTab: (name: string | RegExp) => findControl('tab', name).click(),
    enterText: (label: string, text: string) => findControl('textbox', label).fill(text),
    waitForText: (text: string | RegExp) =>
      expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),

    /** Opens the app as `userId`: the seeded leader by default, or signed out for null. */
    async open(userId: string | null = getSeedUserId(community, 'hannah'), params = {}) {
      const query = new URLSearchParams({
        emulators: 'test',
        firestorePort: String(firestorePort),
        ...(userId && { userId }),
        ...params,
      });
      await page.goto(`${process.env.PREVIEW_URL}/?${query}`);
    },

    /** A member with no groups or posts, for empty states and for anything that changes data. */
    async createUser() {
      const userId = randomUUID();
      const now = new Date();
      await createAccount({ firestore, userId }, { locale, timezone: SEED_TIMEZONE });
      await firestore.doc(`users/${userId}`).update({ displayName: MEMBER_NAMES.hannah[locale] });
      await firestore.doc(`notificationPrefs/${userId}`).update({ hasSeenReminderOffer: true });
      await firestore
        .doc(`userSettings/${userId}`)
        .update({ textSize, guidelinesAcceptedAt: now, faithRecordsConsentedAt: now });
      return userId;
    },

    /** Call with the photo source menu open. */
    async choosePhotos(jpegs: Buffer[]) {
      const chooserPromise = page.waitForEvent('filechooser');
      await findControl('button', t('photos.chooseFromLibrary')).click();
      const files = jpegs.map((buffer, index) => ({
        name: `${index}.jpg`,
        mimeType: 'image/jpeg',
        buffer,
      }));
      await (await chooserPromise).setFiles(files);
    },

    /** Changes what the app has stored about this device, and starts it again. */
    async updateDeviceState(changes: object) {
      await page.evaluate((fields) => {
        const key = 'data/v1/device/state/value';
        const state = JSON.parse(localStorage.getItem(key));
        localStorage.setItem(key, JSON.stringify({ ...state, ...fields }));
      }, changes);
      await page.reload();
    },

    async setOffline(isOffline: boolean) {
      await page.context().setOffline(isOffline);
      // NetInfo listens to the Network Information API, which Playwright does not emulate.
      await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
    },

    /** Writes `screenshots/{project}/{name}.png`, once nothing on screen is loading. */
    async capture(name: string, { isLoading = false } = {}) {
      if (!isLoading) await expect(page.getByRole('progressbar')).toHaveCount(0);
      // CI checks the journeys, and nobody opens its pictures.
      if (!process.env.CI) await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Fails on an uncaught error, and on any error that the app reported. */
export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ page }, runTest, testInfo) {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    const proxy = await createNetworkProxy();
    await runTest(createAppDriver(page, testInfo, proxy.ports.firestore));
    await page.close();
    await proxy.removeListeners();
    proxy.close();
    expect(pageErrors).toEqual([]);
  },
});
