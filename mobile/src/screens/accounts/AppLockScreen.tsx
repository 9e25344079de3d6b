import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppLockOptions } from '@/components/accounts/AppLockOptions';
import { PasscodeCheck } from '@/components/accounts/PasscodeCheck';
import { PasscodeSetup } from '@/components/accounts/PasscodeSetup';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useAppLockState } from '@/hooks/accounts/useAppLock';
import { showToast } from '@/stores/overlayStore';

type Step = 'check' | 'overview' | 'setup';

/** Turns the lock on. Once it is on, the screen opens only with the passcode. */
export function AppLockScreen(): ReactElement {
  const { t } = useTranslation();
  const record = useAppLockState((state) => state.record);
  const [step, setStep] = useState<Step>(record ? 'check' : 'overview');

  function handleSaved(): void {
    setStep('overview');
    showToast(t('appLock.saved'));
  }

  function renderStep(): ReactElement {
    if (step === 'check') {
      return (
        <PasscodeCheck message={t('appLock.checkMessage')} onAccepted={() => setStep('overview')} />
      );
    }
    if (step === 'setup') return <PasscodeSetup onSaved={handleSaved} />;
    if (record) return <AppLockOptions record={record} onChangePasscode={() => setStep('setup')} />;
    return (
      <ScrollView>
        <EmptyState
          icon="lock-closed"
          title={t('appLock.intro.title')}
          message={t('appLock.intro.message')}
          actions={[{ label: t('appLock.intro.action'), onPress: () => setStep('setup') }]}
        />
        <Notice
          icon="information-circle-outline"
          message={t('appLock.recoveryHint')}
          style={styles.notice}
        />
      </ScrollView>
    );
  }

  return (
    <Screen>
      <StackHeader title={t('appLock.title')} />
      {renderStep()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_GUTTER, marginBottom: SPACING.xl },
});
