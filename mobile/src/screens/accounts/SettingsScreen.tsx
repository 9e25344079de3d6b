import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { AboutCard } from '@/components/accounts/AboutCard';
import { DisplayCard } from '@/components/accounts/DisplayCard';
import { SettingsSection } from '@/components/accounts/SettingsSection';
import { SignInMethodsCard } from '@/components/accounts/SignInMethodsCard';
import { NotificationSettings } from '@/components/notifications/NotificationSettings';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { RowCard } from '@/components/ui/RowCard';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useAppLockState } from '@/hooks/accounts/useAppLock';
import { useSignOut } from '@/hooks/accounts/useSignOut';
import type { ScreenProps } from '@/types/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const hasAppLock = useAppLockState(({ record }) => record !== null);
  const signOut = useSignOut();

  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <OfflineBanner />
      <ScrollView contentContainerStyle={styles.content}>
        <SettingsSection title={t('settings.display')}>
          <DisplayCard />
        </SettingsSection>
        <SettingsSection title={t('settings.notifications')}>
          <NotificationSettings />
        </SettingsSection>
        <SettingsSection title={t('auth.methods.title')}>
          <SignInMethodsCard />
        </SettingsSection>
        <SettingsSection title={t('settings.privacy')}>
          <RowCard>
            <ListRow
              icon="lock-closed-outline"
              title={t('appLock.title')}
              value={t(hasAppLock ? 'appLock.on' : 'appLock.off')}
              hasChevron
              onPress={() => navigation.navigate('AppLock')}
            />
            <ListRow
              icon="ban-outline"
              title={t('settings.blockedUsers')}
              hasChevron
              onPress={() => navigation.navigate('BlockedUsers')}
            />
            <ListRow
              icon="download-outline"
              title={t('settings.export')}
              hasChevron
              onPress={() => navigation.navigate('Export')}
            />
          </RowCard>
        </SettingsSection>
        <SettingsSection title={t('settings.about')}>
          <AboutCard />
        </SettingsSection>
        <SettingsSection title={t('settings.account')}>
          <RowCard>
            <ListRow
              icon="log-out-outline"
              title={t('settings.signOut')}
              trailing={signOut.isPending && <ActivityIndicator />}
              onPress={signOut.confirmSignOut}
            />
            <ListRow
              icon="trash-outline"
              title={t('settings.deleteAccount')}
              isDestructive
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </RowCard>
        </SettingsSection>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xxxl },
});
