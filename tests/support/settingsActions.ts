import { pressButton, pressTab } from './renderApp';

export async function openSettings() {
  await pressTab('Activity');
  await pressButton('Settings');
}
