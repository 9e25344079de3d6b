import type { ReactElement } from 'react';

import { EmailCodeForm } from '@/components/accounts/EmailCodeForm';
import { EmailForm } from '@/components/accounts/EmailForm';
import { useEmailSignIn } from '@/hooks/accounts/useSignIn';
import { useSignInMethodActions } from '@/hooks/accounts/useSignInMethodActions';
import type { ScreenProps } from '@/types/routes';

export function EmailScreen({ navigation }: ScreenProps<'Email'>): ReactElement {
  return <EmailForm onCodeSent={(email) => navigation.navigate('EmailCode', { email })} />;
}

export function EmailCodeScreen({ route }: ScreenProps<'EmailCode'>): ReactElement {
  const { email } = route.params;
  return <EmailCodeForm email={email} onSubmit={useEmailSignIn(email)} />;
}

export function LinkEmailScreen({ navigation }: ScreenProps<'LinkEmail'>): ReactElement {
  return <EmailForm onCodeSent={(email) => navigation.navigate('LinkEmailCode', { email })} />;
}

export function LinkEmailCodeScreen({
  navigation,
  route,
}: ScreenProps<'LinkEmailCode'>): ReactElement {
  const { email } = route.params;
  const { linkEmail } = useSignInMethodActions();

  async function handleSubmit(code: string): Promise<void> {
    await linkEmail(email, code);
    navigation.popTo('Settings');
  }

  return <EmailCodeForm email={email} onSubmit={handleSubmit} />;
}
