import { screen, waitFor } from '@testing-library/react-native';

import { readDocuments, where } from './database';
import { enterText, pressButton } from './renderApp';
import { waitUntil } from './waitUntil';

function waitForFeed() {
  return waitFor(() => expect(screen.queryAllByRole('progressbar')).toHaveLength(0));
}

export async function openMeditationComposer() {
  await waitForFeed();
  await pressButton('Write');
  await pressButton(/Reflect on a passage/);
  await screen.findByLabelText('Observation');
}

export async function choosePassage(reference: string) {
  await pressButton('Choose a passage');
  await enterText('Passage reference', reference);
  await pressButton(/^Use /);
}

/** Opens the post whose row shows `text`, then chooses `action` from its menu. */
export async function choosePostAction(text: string, action: string) {
  await waitForFeed();
  await pressButton(new RegExp(text));
  await pressButton('More');
  await pressButton(action);
}

export function readPostsBy({ userId }: { userId: string }) {
  return readDocuments('posts', where('authorId', '==', userId));
}

/** Waits until the user's stored posts are exactly those that `expectedPosts` describe. */
export function waitForStoredPosts(user: { userId: string }, expectedPosts: object[]) {
  return waitUntil(async () => {
    const posts = await readPostsBy(user);
    expect(posts).toHaveLength(expectedPosts.length);
    expect(posts).toEqual(expect.arrayContaining(expectedPosts.map(expect.objectContaining)));
    return posts;
  });
}
