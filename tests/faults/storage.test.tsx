import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createKeyValueStorage } from '@/platform/keyValueStorage';

import { createPostData, createTestUser } from '../support/fixtures';
import { createIds } from '../support/groupFixtures';
import { createMemberProject } from '../support/memberProject';
import { renderApp } from '../support/renderApp';
import { startHeadlessApp } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const storeEntries = AsyncStorage.multiSet.getMockImplementation();
const listKeys = async (text: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes(text));

/** Refuses, as Android does, any write that would take storage past `maxKeyCount`. */
function limitStorage(maxKeyCount: number) {
  AsyncStorage.multiSet.mockImplementation(async (entries) => {
    const keys = new Set([...(await AsyncStorage.getAllKeys()), ...entries.map(([key]) => key)]);
    if (keys.size > maxKeyCount) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    return storeEntries(entries);
  });
}

afterEach(() => void AsyncStorage.multiSet.mockImplementation(storeEntries));

describe('full storage', () => {
  const KEYS = [
    'cache/v1/hannah/queries/old',
    'cache/v1/hannah/queries/new',
    'cache/v1/hannah/mirror-posts/post',
    'cache/v2/hannah/session-queries/groups',
  ];

  async function openFullStorage() {
    await AsyncStorage.multiSet(KEYS.map((key, updatedAt) => [key, JSON.stringify({ updatedAt })]));
    limitStorage(KEYS.length);
    const storage = createKeyValueStorage({ reportError: jest.fn() });
    return (storageClass, table: string, recordCount: number) =>
      storage
        .openTable(storageClass, 'hannah', table)
        .writeRecords(createIds('added', recordCount).map((id) => [id, '{}']));
  }

  it.each([1, 2, 3])(
    'evicts %i records for unsent writing: queries by age, then the mirror',
    async (recordCount) => {
      const writeRecords = await openFullStorage();

      await writeRecords('data', 'queue-posts', recordCount);

      expect(await listKeys('cache/')).toEqual(KEYS.slice(recordCount));
    },
  );

  it('evicts no mirrored record for a cached query', async () => {
    const writeRecords = await openFullStorage();

    await expect(writeRecords('cache', 'queries', 3)).rejects.toThrow('SQLITE_FULL');

    expect(await listKeys('cache/')).toEqual(KEYS.slice(2));
  });

  it('keeps the later of two writes when the first must evict', async () => {
    await openFullStorage();
    const table = createKeyValueStorage({ reportError: jest.fn() }).openTable(
      'data',
      'hannah',
      'unsent-texts',
    );
    AsyncStorage.multiSet
      .mockImplementation(storeEntries)
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await Promise.all(['"first"', '"second"'].map((json) => table.writeRecords([['text', json]])));

    expect((await table.readRecords()).get('text')).toBe('"second"');
  });

  it('evicts nothing for another kind of write error', async () => {
    const writeRecords = await openFullStorage();
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk I/O error'));

    await expect(writeRecords('data', 'queue-posts', 1)).rejects.toThrow('I/O');

    expect(await listKeys('cache/')).toEqual(KEYS);
  });

  it('opens the account offline, and says that storage is full', async () => {
    const device = await renderApp({ user: await createTestUser() });
    await screen.findByText('Join or create a group to see posts');
    device.goOffline();
    await device.terminateApp();
    limitStorage(0);

    await device.restart();

    expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
    expect(await screen.findByRole('tab', { name: 'Journal' })).toBeOnTheScreen();
  });
});

describe('a journal of 250 posts', () => {
  async function startWithJournal() {
    const project = await createMemberProject();
    const posts = createIds('posts/post', 250).map((path, index) => [
      path,
      createPostData(project.userId, {}, new Date(1e12 + index)),
    ]);
    await project.writeDocuments(Object.fromEntries(posts));
    const device = await startHeadlessApp(project.deviceOptions);
    const getPosts = () => device.getSession().posts;
    return {
      device,
      getPosts,
      countPosts: () => getPosts().ownPosts.getState().publishedPosts.length,
    };
  }

  it('lists the storage keys once at startup', async () => {
    const { device, getPosts } = await startWithJournal();
    AsyncStorage.getAllKeys.mockClear();

    await device.restart();
    await getPosts().mirror.syncRecords();

    expect(AsyncStorage.getAllKeys).toHaveBeenCalledTimes(1);
  });

  it('starts with only its newest posts in memory, and loads the rest afterwards', async () => {
    const { device, getPosts, countPosts } = await startWithJournal();
    await getPosts().mirror.syncRecords();
    device.goOffline();

    await device.restart();

    expect(countPosts()).toBe(30);
    expect(getPosts().ownPosts.getState().publishedPosts[0].id).toBe('post-249');
    await waitUntil(() => expect(countPosts()).toBe(250));
  });

  it('resumes after the last stored page when storage filled up', async () => {
    limitStorage(230);
    const { device, getPosts, countPosts } = await startWithJournal();
    await getPosts().mirror.syncRecords();
    AsyncStorage.multiSet.mockClear();

    await device.restart();
    await getPosts().mirror.syncRecords();

    const writtenKeys = AsyncStorage.multiSet.mock.calls.flat(2).map(([key]) => key);
    expect(new Set(writtenKeys.filter((key) => key.includes('mirror-posts'))).size).toBe(50);
    expect(countPosts()).toBe(250);
  });
});

it('keeps and reports a queued write that fails to parse', async () => {
  const user = await createTestUser();
  const key = `data/v1/${user.userId}/queue-posts/corrupt`;
  await AsyncStorage.setItem(key, '{"payload":');

  const device = await startHeadlessApp({ user });

  expect(device.fakes.errorReporter.reportError).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining('queue-posts') }),
  );
  expect(await AsyncStorage.getItem(key)).toBe('{"payload":');
});
