import { signInWithEmailCode } from '@/services/accounts/emailSignIn';

import { useAppStore } from '../core/appContexts';

export function useEmailSignIn(email: string): (code: string) => Promise<void> {
  const { dependencies, device } = useAppStore();
  return async (code) => {
    await signInWithEmailCode(dependencies.firebaseClient, email, code);
    device.setState({ lastSignInMethod: 'email' });
  };
}
