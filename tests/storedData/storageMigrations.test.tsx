import AsyncStorage from '@react-native-async-storage/async-storage';

import { createKeyValueStorage } from '@/platform/keyValueStorage';

import deviceFixture from './phone.v1.json';

const FIXTURE_ENTRIES = Object.entries(deviceFixture).map(([key, value]) => [
  key,
  JSON.stringify(value),
]);

async function migrateStorage(reportError = jest.fn()) {
  await createKeyValueStorage({ reportError }).isNewInstallation();
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

beforeEach(() => AsyncStorage.multiSet(FIXTURE_ENTRIES));

it('keeps every record of format version 1', async () => {
  expect(Object.keys(await migrateStorage())).toHaveLength(FIXTURE_ENTRIES.length);
});

it('changes nothing when it runs again', async () => {
  const expectedRecords = await migrateStorage();

  expect(await migrateStorage()).toEqual(expectedRecords);
});

it.each(['multiSet', 'multiRemove'])(
  'completes after an interruption in %s',
  async (methodName) => {
    const expectedRecords = await migrateStorage();
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(FIXTURE_ENTRIES);
    AsyncStorage[methodName].mockRejectedValueOnce(new Error('terminated'));
    await expect(migrateStorage()).rejects.toThrow('terminated');

    expect(await migrateStorage()).toEqual(expectedRecords);
  },
);

it('keeps and reports a record that it cannot convert', async () => {
  await AsyncStorage.setItem('cache/v1/hannah/groups/value', '[{"id":');
  const reportError = jest.fn();

  const records = await migrateStorage(reportError);

  expect(records['cache/v1/hannah/groups/value']).toBe('[{"id":');
  expect(reportError).toHaveBeenCalledTimes(1);
});
