import type { AuthCredential } from 'firebase/auth';
import type { ComponentType } from 'react';

export interface ProviderCredential {
  credential: AuthCredential;
  /** Apple's name for the user. It is given on the first sign-in only, and is not in the token. */
  displayName?: string;
  /** Apple's one-time code, which the server exchanges for a token that it can later revoke. */
  authorizationCode?: string;
}

export interface AppleButtonProps {
  colorScheme: 'light' | 'dark';
  onPress(): void;
}

interface CredentialSource {
  /** Shows the provider's own prompt. Resolves to null when the user cancels it. */
  requestCredential(): Promise<ProviderCredential | null>;
}

export interface CredentialProvider {
  google: CredentialSource;
  /** Null on Android. */
  apple: (CredentialSource & { SignInButton: ComponentType<AppleButtonProps> }) | null;
}
