import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfilePosts } from '@/components/profiles/ProfilePosts';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PendingState, UnavailableState } from '@/components/ui/LoadStates';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useSession } from '@/hooks/core/appContexts';
import { useBlockActions } from '@/hooks/moderation/useBlockActions';
import { useModerationActions } from '@/hooks/moderation/useModerationActions';
import { useIsBlocked } from '@/hooks/moderation/useVisibility';
import { useLiveProfile } from '@/hooks/profiles/useProfile';
import { showMenu } from '@/stores/overlayStore';
import type { ScreenProps } from '@/types/routes';

export function ProfileScreen({ route, navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = route.params;
  const isOwn = userId === useSession().userId;
  const isBlocked = useIsBlocked(userId);
  const { data: profile, error, retry } = useLiveProfile(userId);
  const moderation = useModerationActions();
  const { unblock } = useBlockActions();

  function openMenu(): void {
    showMenu({ title: profile?.displayName, actions: moderation.getUserActions(userId) });
  }

  function renderContent(): ReactNode {
    if (profile === undefined) return <PendingState error={error} onRetry={retry} shape="post" />;
    if (profile === null) {
      return (
        <UnavailableState title={t('common.deletedUser')} message={t('profiles.deletedMessage')} />
      );
    }
    if (isBlocked) {
      return (
        <EmptyState
          icon="ban-outline"
          title={t('profiles.blocked', { name: profile.displayName })}
          message={t('profiles.blockedMessage')}
          actions={[
            {
              label: t('moderation.unblock.button'),
              isBusy: unblock.isPending,
              onPress: () => unblock.run(userId, profile.displayName),
            },
          ]}
        />
      );
    }
    return <ProfilePosts profile={profile} />;
  }

  return (
    <Screen>
      <StackHeader
        trailing={
          isOwn ? (
            <IconButton
              icon="settings-outline"
              label={t('profiles.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          ) : (
            profile && (
              <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={openMenu} />
            )
          )
        }
      />
      <OfflineBanner />
      {renderContent()}
    </Screen>
  );
}
