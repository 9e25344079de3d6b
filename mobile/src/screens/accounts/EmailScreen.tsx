import type { ReactElement } from 'react';

import { EmailForm } from '@/components/accounts/EmailForm';
import type { ScreenProps } from '@/types/routes';

export function EmailScreen({ navigation }: ScreenProps<'Email'>): ReactElement {
  return <EmailForm onCodeSent={(email) => navigation.navigate('EmailCode', { email })} />;
}
