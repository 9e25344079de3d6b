import type { ReactElement } from 'react';

import { EmailForm } from '@/components/accounts/EmailForm';
import type { ScreenProps } from '@/types/routes';

export function LinkEmailScreen({ navigation }: ScreenProps<'LinkEmail'>): ReactElement {
  return <EmailForm onCodeSent={(email) => navigation.navigate('LinkEmailCode', { email })} />;
}
