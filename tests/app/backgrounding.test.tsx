import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';

import { createTestPost, createTestUser } from '../support/fixtures';
import { setAppState } from '../support/nativeState';
import { createTestNote } from '../support/noteFixtures';
import { choosePostAction, openMeditationComposer } from '../support/postActions';
import { enterText, pressButton, pressTab, renderApp } from '../support/renderApp';

const TYPED_TEXT = 'Half a thought';

async function typeInNewPost() {
  await openMeditationComposer();
  await enterText('Observation', TYPED_TEXT);
}

async function typeInEdit() {
  await choosePostAction('Planted by the water', 'Edit');
  await enterText('Observation', TYPED_TEXT);
}

async function typeInNote() {
  await pressTab('Journal');
  await pressTab('Sermon notes');
  await pressButton(/Good Shepherd/);
  await enterText('Title', TYPED_TEXT);
}

// The system can end the app at any time after either state, with no further callback.
it.each([
  ['a new post', 'background', typeInNewPost],
  ['an edit', 'inactive', typeInEdit],
  ['a sermon note', 'background', typeInNote],
] as const)('stores %s at once when the app becomes %s', async (_editor, status, typeText) => {
  const user = await createTestUser();
  await Promise.all([createTestPost(user), createTestNote(user)]);
  await renderApp({ user });
  await typeText();

  await act(async () => setAppState(status));

  const records = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(records.filter(([key]) => key.startsWith('data/')).join()).toContain(TYPED_TEXT);
});
