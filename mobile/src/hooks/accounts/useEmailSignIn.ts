import { useAppStore } from '@/hooks/core/appContexts';
import { signInWithEmailCode } from '@/services/accounts/emailSignIn';

export function useEmailSignIn(email: string): (code: string) => Promise<void> {
  const { dependencies, device } = useAppStore();
  return async (code) => {
    await signInWithEmailCode(dependencies.firebaseClient, email, code);
    device.setState({ lastSignInMethod: 'email' });
  };
}
