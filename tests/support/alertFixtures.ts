import { screen } from '@testing-library/react-native';

import { writeDocuments } from './database';
import type { TestUser } from './fixtures';
import { pressButton, pressTab, renderApp } from './renderApp';
import { waitUntil } from './waitUntil';
import { createFakeNotifier, type FakeNotifier } from '../../dev/fakes/fakeNotifier';

export function writePrefs({ userId }: TestUser, prefs: object) {
  return writeDocuments({ [`notificationPrefs/${userId}`]: prefs });
}

/** Launches the app on a device that allows notifications, and waits until they have started. */
export async function renderAppWithAlerts(user: TestUser) {
  const notifier = createFakeNotifier('granted');
  const device = await renderApp({ user, overrides: { localNotifier: notifier } });
  await waitUntil(() => expect(notifier.state.isActive).toBe(true));
  return { ...device, notifier };
}

export function getShownBodies({ state }: FakeNotifier) {
  return state.shown.map(({ body }) => body);
}

export async function openSettings() {
  await pressTab(/^Activity/);
  await pressButton('Settings');
  await screen.findByText('Today’s word');
}
