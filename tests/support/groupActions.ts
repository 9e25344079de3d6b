import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createTestGroup, createTestUser } from './fixtures';
import { pressButton, pressTab } from './renderApp';

/** "Tuesday QT", led by Hannah Lee, with Grace Kim as its member. */
export async function createTuesdayGroup(details = {}) {
  const [leader, member] = await Promise.all([createTestUser(), createTestUser('Grace Kim')]);
  return { leader, member, ...(await createTestGroup(leader, [member], details)) };
}

/** Every test shares one directory, so a search needs a name that no other test uses. */
export function createChurchName() {
  return `Grace Church ${randomUUID().slice(0, 8)}`;
}

export async function openTuesdayGroup(tabName?: string | RegExp) {
  await pressTab('Groups');
  await pressButton(/^Tuesday QT/);
  await screen.findByRole('button', { name: 'Group chat' });
  if (tabName) await pressTab(tabName);
}
