import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, StyleSheet } from 'react-native';

import { PasscodeCheck } from '@/components/accounts/PasscodeCheck';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { BIOMETRIC_ICONS } from '@/constants/icons';
import { useAppLockState, useBiometricType } from '@/hooks/accounts/useAppLock';
import { useSignOut } from '@/hooks/accounts/useSignOut';
import { useSession } from '@/hooks/core/appContexts';
import { useAction } from '@/hooks/core/useAction';
import { useIsOnline } from '@/hooks/core/useIsOnline';

// It renders outside the navigator, so it can use neither a header nor a sheet.
function ForgottenPasscode({ onCancel }: { onCancel(): void }): ReactElement {
  const { t } = useTranslation();
  const { isPending, signOut } = useSignOut();
  const isOnline = useIsOnline();
  return (
    <ScrollView contentContainerStyle={styles.centered}>
      <EmptyState
        icon="key-outline"
        title={t('appLock.forgot.title')}
        message={t(isOnline ? 'appLock.forgot.message' : 'appLock.forgot.offline')}
        actions={[
          { label: t('settings.signOut'), isBusy: isPending, onPress: signOut },
          { label: t('common.cancel'), onPress: onCancel },
        ]}
      />
    </ScrollView>
  );
}

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const { appLock } = useSession();
  const [isForgotten, setIsForgotten] = useState(false);
  const enrolledType = useBiometricType();
  const biometricType = useAppLockState(({ record }) =>
    record?.usesBiometrics ? enrolledType : null,
  );
  const isAppActive = useAppLockState((state) => state.isAppActive);
  const biometricUnlock = useAction(appLock.unlockWithBiometrics, { worksOffline: true });
  const promptBiometrics = useEffectEvent(biometricUnlock.run);
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    // Only once: the prompt itself makes the app inactive, and then active again.
    if (!biometricType || !isAppActive || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    void promptBiometrics();
  }, [biometricType, isAppActive]);

  // Android's back must not reach the hidden screens.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (isForgotten) setIsForgotten(false);
      else BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isForgotten]);

  const biometricKey = biometricType && {
    icon: BIOMETRIC_ICONS[biometricType],
    label: t(`appLock.unlockWith.${biometricType}`),
    onPress: biometricUnlock.run,
  };

  return (
    <Screen>
      {isForgotten ? (
        <ForgottenPasscode onCancel={() => setIsForgotten(false)} />
      ) : (
        <PasscodeCheck
          message={t('appLock.locked')}
          cornerKey={biometricKey ?? undefined}
          footer={
            <Button
              label={t('appLock.forgot.title')}
              variant="text"
              size="small"
              onPress={() => setIsForgotten(true)}
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
