import { GoogleAuthProvider, OAuthProvider } from 'firebase/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { PROVIDER_IDS } from '@streamside/domain/accounts/signInMethods';

import { Button } from '@/components/ui/Button';
import type { AppleButtonProps, CredentialProvider } from '@/platform/credentialProvider';

function FakeAppleButton({ onPress }: AppleButtonProps): ReactElement {
  const { t } = useTranslation();
  return <Button label={t('auth.continueWith.apple')} icon="logo-apple" onPress={onPress} />;
}

/** Answers every prompt as the owner of `email`. The Auth emulator accepts JSON as an ID token. */
export function createFakeCredentialProvider(email = 'new.member@example.com'): CredentialProvider {
  const idToken = JSON.stringify({ sub: email, email, email_verified: true });
  const google = {
    requestCredential: async () => ({ credential: GoogleAuthProvider.credential(idToken) }),
  };
  const apple = {
    SignInButton: FakeAppleButton,
    requestCredential: async () => ({
      credential: new OAuthProvider(PROVIDER_IDS.apple).credential({ idToken }),
    }),
  };
  return { google, apple: Platform.OS === 'android' ? null : apple };
}

function CrashingButton(): never {
  throw new Error('Simulated render error');
}

/** Makes the sign-in screen throw while rendering, to try the crash screen. */
export function createCrashingCredentialProvider(): CredentialProvider {
  const { google } = createFakeCredentialProvider();
  return { google, apple: { ...google, SignInButton: CrashingButton } };
}
