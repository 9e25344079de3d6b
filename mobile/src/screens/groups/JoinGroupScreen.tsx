import type { ReactElement } from 'react';

import { InviteCodeForm } from '@/components/groups/InviteCodeForm';
import { InviteConfirmation } from '@/components/groups/InviteConfirmation';
import type { ScreenProps } from '@/types/routes';

export function JoinGroupScreen({ route }: ScreenProps<'JoinGroup'>): ReactElement {
  const inviteCode = route.params?.inviteCode;
  if (inviteCode === undefined) return <InviteCodeForm />;
  return <InviteConfirmation key={inviteCode} inviteCode={inviteCode} />;
}
