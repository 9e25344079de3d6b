import { enterText, pressButton, renderApp } from './renderApp';

export const COMMENT_INPUT_LABEL = 'Comment to Tuesday QT…';

/** Opens the post of `createSharedPost` from the feed. */
export const openSharedPost = () => pressButton(/Planted by the water/);

export async function launchOnPost(user) {
  const device = await renderApp({ user });
  await openSharedPost();
  return device;
}

export async function sendComment(text: string) {
  await enterText(COMMENT_INPUT_LABEL, text);
  await pressButton('Send');
}
