import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressButton, pressTab, renderApp } from './renderApp';

export function createBodies(count: number) {
  return Array.from({ length: count }, (_, index) => `Message ${index}`);
}

export async function openThread(user, title = /Tuesday QT/) {
  const device = await renderApp({ user });
  await pressTab('Messages');
  await pressButton(title);
  return device;
}

export async function sendText(text: string) {
  await enterText('Send a message', text);
  await pressButton('Send');
}

export async function pressMessageAction(body: string, actionName: string) {
  fireEvent(await screen.findByText(body), 'longPress');
  await pressButton(actionName);
}
