import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { LOCK_DELAY_MINUTES, type AppLockRecord } from '@streamside/domain/accounts/appLock';

import { BIOMETRIC_ICONS } from '@/constants/icons';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useBiometricType } from '@/hooks/accounts/useAppLock';
import { useSession } from '@/hooks/core/appContexts';
import { useAction } from '@/hooks/core/useAction';
import { showMenu, showToast } from '@/stores/overlayStore';

import { Caption } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { RowCard } from '../ui/RowCard';
import { SwitchRow } from '../ui/SwitchRow';

interface AppLockOptionsProps {
  record: AppLockRecord;
  onChangePasscode(): void;
}

export function AppLockOptions({ record, onChangePasscode }: AppLockOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { appLock } = useSession();
  const biometricType = useBiometricType();
  const setDelay = useAction(appLock.setDelay, { worksOffline: true });
  const setUsesBiometrics = useAction(appLock.setUsesBiometrics, { worksOffline: true });
  const removeLock = useAction(appLock.removeLock, { worksOffline: true });

  const formatDelay = (count: number): string =>
    count === 0 ? t('appLock.immediately') : t('appLock.afterMinutes', { count });

  function showDelayMenu(): void {
    showMenu({
      title: t('appLock.delayTitle'),
      actions: LOCK_DELAY_MINUTES.map((minutes) => ({
        label: formatDelay(minutes),
        isSelected: minutes === record.delayMinutes,
        onPress: () => setDelay.run(minutes),
      })),
    });
  }

  async function handleDisable(): Promise<void> {
    if (await removeLock.run()) showToast(t('appLock.turnedOff'));
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <RowCard>
        <ListRow
          icon="timer-outline"
          title={t('appLock.delay')}
          value={formatDelay(record.delayMinutes)}
          hasChevron
          onPress={showDelayMenu}
        />
        {biometricType && (
          <SwitchRow
            icon={BIOMETRIC_ICONS[biometricType]}
            title={t(`appLock.unlockWith.${biometricType}`)}
            isOn={record.usesBiometrics}
            onChange={setUsesBiometrics.run}
          />
        )}
        <ListRow
          icon="keypad-outline"
          title={t('appLock.changePasscode')}
          hasChevron
          onPress={onChangePasscode}
        />
      </RowCard>
      {biometricType && <Caption>{t('appLock.biometricHint')}</Caption>}
      <RowCard>
        <ListRow
          icon="lock-open-outline"
          title={t('appLock.turnOff')}
          isDestructive
          onPress={handleDisable}
        />
      </RowCard>
      <Caption>{t('appLock.recoveryHint')}</Caption>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.md },
});
