import type { ReactElement } from 'react';

import { EmailCodeForm } from '@/components/accounts/EmailCodeForm';
import { useSignInMethodActions } from '@/hooks/accounts/useSignInMethodActions';
import type { ScreenProps } from '@/types/routes';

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
