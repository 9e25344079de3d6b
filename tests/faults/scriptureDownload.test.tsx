import AsyncStorage from '@react-native-async-storage/async-storage';

import { getChapterQuery } from '@/services/scripture/chapterQuery';
import { getManifestsQuery } from '@/services/scripture/translationQueries';

import { createReaderProject } from '../support/readerActions';
import { createChapterData, createTranslationDocuments } from '../support/scriptureFixtures';
import { startHeadlessApp } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

async function startDevice() {
  const project = await createReaderProject();
  const device = await startHeadlessApp(project.deviceOptions);
  const getDownloads = () => device.getSession().scripture.downloads;
  const fetchManifests = () =>
    device
      .getSession()
      .queryClient.fetchQuery({ ...getManifestsQuery(device.getSession()), staleTime: 0 });
  const listStoredBookIds = () => Object.keys(getDownloads().state.getState().en?.booksById ?? {});
  const startDownload = async () => getDownloads().startDownload((await fetchManifests())[0]);
  const waitForDownload = () => waitUntil(() => expect(listStoredBookIds()).toHaveLength(3));

  async function readFirstVerse(bookId = 'Ruth', locale = 'en') {
    const session = device.getSession();
    const chapter = await session.queryClient.fetchQuery(
      getChapterQuery(session, locale, bookId, 1),
    );
    return chapter.verses[0].text;
  }

  async function importRevisedRuth() {
    const createChapter = (...args) => ({
      ...createChapterData(...args),
      verses: [{ verse: 1, text: 'Revised.' }],
    });
    await project.writeDocuments(
      createTranslationDocuments('en', ['Ruth'], { checksum: 'second', createChapter }),
    );
    await fetchManifests();
  }

  return {
    ...device,
    getDownloads,
    listStoredBookIds,
    startDownload,
    waitForDownload,
    readFirstVerse,
    importRevisedRuth,
  };
}

it('continues an interrupted download after a restart, with the books that it lacks', async () => {
  const device = await startDevice();
  const writeText = jest.spyOn(device.fakes.fileStore, 'writeText');
  device.getDownloads().state.subscribe(({ en }) => en.booksById.Ruth && device.goOffline());
  await device.startDownload();
  await waitUntil(() => expect(device.listStoredBookIds()).toEqual(['Ruth']));

  await device.restart();
  device.goOnline();

  await device.waitForDownload();
  expect(writeText.mock.calls.filter(([, path]) => path.endsWith('Ruth.json'))).toHaveLength(1);
});

it('leaves no book behind when a running download is removed', async () => {
  const device = await startDevice();
  await device.startDownload();

  await device.getDownloads().removeDownload('en');

  await device.getDownloads().syncDownloads();
  device.goOffline();
  await expect(device.readFirstVerse()).rejects.toThrow('offline');
});

it('reads the download offline for a language that has no translation', async () => {
  const device = await startDevice();
  await device.startDownload();
  await device.waitForDownload();

  device.goOffline();

  expect(await device.readFirstVerse('Rev', 'ko')).toBe('Sample Rev 1:1.');
});

it('keeps no scripture text in AsyncStorage', async () => {
  const device = await startDevice();
  await device.readFirstVerse();
  await device.startDownload();
  await device.waitForDownload();

  await device.terminateApp();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain('Sample Ruth');
});

describe('a new import', () => {
  it('replaces a chapter that was opened before', async () => {
    const device = await startDevice();
    await device.readFirstVerse();

    await device.importRevisedRuth();

    await waitUntil(async () => expect(await device.readFirstVerse()).toBe('Revised.'));
  });

  it('replaces a downloaded book', async () => {
    const device = await startDevice();
    await device.startDownload();
    await device.waitForDownload();

    await device.importRevisedRuth();

    await waitUntil(async () => expect(await device.readFirstVerse()).toBe('Revised.'));
  });
});
