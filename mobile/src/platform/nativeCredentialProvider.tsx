import { GoogleSignin } from '@react-native-google-signin/google-signin';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  formatFullName,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { GoogleAuthProvider, OAuthProvider } from 'firebase/auth';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { PROVIDER_IDS } from '@streamside/domain/accounts/signInMethods';

import { RADIUS, SIZE } from '@/constants/layout';

import type {
  AppleButtonProps,
  CredentialProvider,
  ProviderCredential,
} from './credentialProvider';
import { runSystemPrompt } from './systemPrompt';

export interface GoogleClientIds {
  webClientId: string;
  iosClientId: string;
}

function isAppleCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function requestAppleCredential(): Promise<ProviderCredential | null> {
  // Apple signs the hash into the token; Firebase accepts the token only with the raw value.
  const rawNonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
      requestedScopes: [AppleAuthenticationScope.EMAIL, AppleAuthenticationScope.FULL_NAME],
    });
    return {
      credential: new OAuthProvider(PROVIDER_IDS.apple).credential({
        idToken: identityToken ?? undefined,
        rawNonce,
      }),
      displayName: fullName?.givenName ? formatFullName(fullName) : undefined,
      authorizationCode: authorizationCode ?? undefined,
    };
  } catch (error) {
    if (isAppleCancellation(error)) return null;
    throw error;
  }
}

async function requestGoogleCredential(): Promise<ProviderCredential | null> {
  await GoogleSignin.hasPlayServices();
  const response = await runSystemPrompt(() => GoogleSignin.signIn());
  if (response.type === 'cancelled') return null;
  // Otherwise Android would reuse this account for the next person, without showing the chooser.
  await GoogleSignin.signOut();
  return { credential: GoogleAuthProvider.credential(response.data.idToken) };
}

function NativeAppleButton({ colorScheme, onPress }: AppleButtonProps): ReactElement {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={colorScheme === 'dark' ? WHITE : BLACK}
      cornerRadius={RADIUS.button}
      onPress={onPress}
      style={styles.appleButton}
    />
  );
}

export function createNativeCredentialProvider(
  googleClientIds: GoogleClientIds,
): CredentialProvider {
  GoogleSignin.configure(googleClientIds);
  return {
    google: { requestCredential: requestGoogleCredential },
    apple:
      Platform.OS === 'ios'
        ? { requestCredential: requestAppleCredential, SignInButton: NativeAppleButton }
        : null,
  };
}

const styles = StyleSheet.create({
  appleButton: { height: SIZE.button },
});
