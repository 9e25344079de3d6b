import AsyncStorage from '@react-native-async-storage/async-storage';

import { createKeyValueStorage } from './keyValueStorage';
import { createSecureStorage } from './secureStorage';
import { nativeState } from '../../../tests/support/nativeState';

const SESSION_KEY = 'firebase:authUser:KEY:[DEFAULT]';

describe('createSecureStorage', () => {
  let secureStorage;
  beforeEach(() => {
    secureStorage = createSecureStorage(createKeyValueStorage({ reportError: jest.fn() }));
  });

  it.each(['a', '한', '😀'])('restores a 5,000-character session of %s', async (character) => {
    const value = character.repeat(5000);
    await secureStorage.setItem(SESSION_KEY, value);
    expect(await secureStorage.getItem(SESSION_KEY)).toBe(value);
  });

  it('replaces a long value with a short one', async () => {
    await secureStorage.setItem(SESSION_KEY, 'a'.repeat(5000));
    await secureStorage.setItem(SESSION_KEY, 'short');
    expect(await secureStorage.getItem(SESSION_KEY)).toBe('short');
  });

  it('keeps the session across a restart', async () => {
    await secureStorage.setItem(SESSION_KEY, 'session');
    await AsyncStorage.setItem('data/v1/device/state/value', '{}');
    expect(
      await createSecureStorage(createKeyValueStorage({ reportError: jest.fn() })).getItem(
        SESSION_KEY,
      ),
    ).toBe('session');
  });

  it('drops the session that an uninstalled app left in the keychain', async () => {
    await secureStorage.setItem(SESSION_KEY, 'session');
    await AsyncStorage.clear();
    expect(
      await createSecureStorage(createKeyValueStorage({ reportError: jest.fn() })).getItem(
        SESSION_KEY,
      ),
    ).toBeNull();
  });

  it('leaves no part behind after removal', async () => {
    await secureStorage.setItem(SESSION_KEY, 'a'.repeat(5000));
    await secureStorage.setItem(SESSION_KEY, 'b'.repeat(900));
    await secureStorage.removeItem(SESSION_KEY);
    expect(nativeState.secureValues.size).toBe(0);
  });
});
