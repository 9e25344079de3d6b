import { createHash } from 'node:crypto';

import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { createNativeCredentialProvider } from './nativeCredentialProvider';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));

const CLIENT_IDS = { webClientId: 'web', iosClientId: 'ios' };
const { apple, google } = createNativeCredentialProvider(CLIENT_IDS);
const createNativeError = (code: string) => Object.assign(new Error(code), { code });

beforeEach(jest.clearAllMocks);

describe('Apple', () => {
  it('gets the hash of the nonce that Firebase gets', async () => {
    signInAsync.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' });

    const { credential } = await apple.requestCredential();

    const nonce = createHash('sha256').update(credential.toJSON().nonce).digest('hex');
    expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce }));
  });

  it('gives the code that the server needs for revocation', async () => {
    signInAsync.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' });

    expect(await apple.requestCredential()).toMatchObject({ authorizationCode: 'code' });
  });

  it('gives null when cancelled', async () => {
    signInAsync.mockRejectedValue(createNativeError('ERR_REQUEST_CANCELED'));

    expect(await apple.requestCredential()).toBeNull();
  });

  it('passes on any other failure', async () => {
    signInAsync.mockRejectedValue(createNativeError('ERR_REQUEST_FAILED'));

    await expect(apple.requestCredential()).rejects.toThrow('ERR_REQUEST_FAILED');
  });

  it('is not offered on Android', () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const credentialProvider = createNativeCredentialProvider(CLIENT_IDS);
    platform.restore();

    expect(credentialProvider.apple).toBeNull();
  });
});

describe('Google', () => {
  it('gives the ID token and forgets the chosen account', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });

    const { credential } = await google.requestCredential();

    expect(credential.toJSON()).toMatchObject({ providerId: 'google.com', idToken: 'token' });
    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  it('gives null when cancelled', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await google.requestCredential()).toBeNull();
  });
});
