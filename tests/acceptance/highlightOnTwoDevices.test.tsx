import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { collection, getCountFromServer, query, where } from 'firebase/firestore';

import { setConnected } from '../support/nativeState';
import { createReaderProject, findVerse, openReader, pressVerse } from '../support/readerActions';
import { pressButton } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

/** The mocked storage is global, so a device's is set aside while the other one runs. */
async function replaceStorage(entries = []) {
  const previousEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(entries);
  return previousEntries;
}

it('Highlight on two devices', async () => {
  const project = await createReaderProject();
  const highlights = query(
    collection(project.connectFirestore(), 'highlights'),
    where('ownerId', '==', project.userId),
  );
  const waitForStoredCount = (count: number) =>
    waitUntil(async () => expect((await getCountFromServer(highlights)).data().count).toBe(count));

  const firstDevice = await project.launchApp();
  await openReader('Ruth 1');
  await pressVerse('Ruth 1:1');
  firstDevice.goOffline();
  await pressButton('Yellow highlight');
  await findVerse('Ruth 1:1', 'Yellow highlight');
  await firstDevice.terminateApp();
  const firstStorage = await replaceStorage();

  setConnected(true);
  const secondDevice = await project.launchApp();
  await openReader('Ruth 1');
  await pressVerse('Ruth 1:2');
  await pressVerse('Ruth 1:3');
  await pressButton('Green highlight');
  await waitForStoredCount(2);
  await secondDevice.terminateApp();

  await replaceStorage(firstStorage);
  firstDevice.goOnline();
  await firstDevice.restart();
  await pressButton('Bible');

  expect(await findVerse('Ruth 1:1', 'Yellow highlight')).toBeOnTheScreen();
  expect(await findVerse('Ruth 1:3', 'Green highlight')).toBeOnTheScreen();
  await waitForStoredCount(3);
  await pressButton('More');
  await pressButton('Highlights');
  const references = await screen.findAllByText(/^Ruth 1:/);
  expect(references.map(({ props }) => props.children)).toEqual(['Ruth 1:2–3', 'Ruth 1:1']);
});
