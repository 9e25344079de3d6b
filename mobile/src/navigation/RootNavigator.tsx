import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SessionEffects } from '@/components/app/SessionEffects';
import { useAccountStartup } from '@/hooks/accounts/useAccountStartup';
import { SessionContext, useAppStore } from '@/hooks/core/appContexts';
import { useInviteLinkCapture } from '@/hooks/groups/useInviteLink';
import { AccountStartupScreen } from '@/screens/accounts/AccountStartupScreen';
import { EmailCodeScreen, EmailScreen } from '@/screens/accounts/EmailScreens';
import { PolicyScreen } from '@/screens/accounts/PolicyScreen';
import { ProfileSetupScreen } from '@/screens/accounts/ProfileSetupScreen';
import { SignInScreen } from '@/screens/accounts/SignInScreen';
import { UpdateScreen } from '@/screens/accounts/UpdateScreen';
import { InvitationScreen } from '@/screens/groups/InvitationScreen';

import { AppStack } from './AppStack';
import { MEMBER_SCREENS } from './memberScreens';
import type { ScreenMap } from './screenMap';

const SIGN_IN_SCREENS: ScreenMap = {
  SignIn: SignInScreen,
  Invitation: InvitationScreen,
  Email: EmailScreen,
  EmailCode: EmailCodeScreen,
  Policy: PolicyScreen,
};

const SETUP_SCREENS: ScreenMap = { ProfileSetup: ProfileSetupScreen, Policy: PolicyScreen };

function SessionNavigator(): ReactElement {
  const { stage, error, retry } = useAccountStartup();
  if (stage === 'loading') return <AccountStartupScreen error={error} onRetry={retry} />;
  if (stage === 'setup') return <AppStack key={stage} screens={SETUP_SCREENS} />;
  return (
    <AppStack key={stage} screens={MEMBER_SCREENS}>
      <SessionEffects />
    </AppStack>
  );
}

export function RootNavigator(): ReactElement {
  useInviteLinkCapture();
  const appStore = useAppStore();
  const session = useStore(appStore.session);
  if (useStore(appStore.release.isOutdated)) return <UpdateScreen />;
  if (!session) return <AppStack screens={SIGN_IN_SCREENS} />;
  return (
    <SessionContext key={session.userId} value={session}>
      <QueryClientProvider client={session.queryClient}>
        <SessionNavigator />
      </QueryClientProvider>
    </SessionContext>
  );
}
