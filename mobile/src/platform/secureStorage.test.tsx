import { secureStorage } from './secureStorage';
import { nativeState } from '../../../tests/support/nativeState';

const SESSION_KEY = 'firebase:authUser:KEY:[DEFAULT]';

describe('secureStorage', () => {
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

  it('leaves no part behind after removal', async () => {
    await secureStorage.setItem(SESSION_KEY, 'a'.repeat(5000));
    await secureStorage.setItem(SESSION_KEY, 'b'.repeat(900));
    await secureStorage.removeItem(SESSION_KEY);
    expect(nativeState.secureValues.size).toBe(0);
  });
});
