import type { ReactElement } from 'react';

import { EmailCodeForm } from '@/components/accounts/EmailCodeForm';
import { useEmailSignIn } from '@/hooks/accounts/useEmailSignIn';
import type { ScreenProps } from '@/types/routes';

export function EmailCodeScreen({ route }: ScreenProps<'EmailCode'>): ReactElement {
  const { email } = route.params;
  return <EmailCodeForm email={email} onSubmit={useEmailSignIn(email)} />;
}
