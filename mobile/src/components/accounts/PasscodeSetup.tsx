import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useSession } from '@/hooks/core/appContexts';
import { useAction } from '@/hooks/core/useAction';

import { PasscodePad } from './PasscodePad';

/** Takes a new passcode twice, then stores it. */
export function PasscodeSetup({ onSaved }: { onSaved(): void }): ReactElement {
  const { t } = useTranslation();
  const { appLock } = useSession();
  const [firstPasscode, setFirstPasscode] = useState<string | null>(null);
  const [isMismatch, setIsMismatch] = useState(false);
  const save = useAction(appLock.setPasscode, { worksOffline: true, errorDisplay: 'inline' });

  async function handleSubmit(passcode: string): Promise<void> {
    setIsMismatch(firstPasscode !== null && passcode !== firstPasscode);
    if (passcode === firstPasscode) {
      if (await save.run(passcode)) onSaved();
      return;
    }
    setFirstPasscode(firstPasscode === null ? passcode : null);
    AccessibilityInfo.announceForAccessibility(
      t(firstPasscode === null ? 'appLock.repeatPasscode' : 'appLock.mismatch'),
    );
  }

  return (
    <PasscodePad
      title={t(firstPasscode === null ? 'appLock.choosePasscode' : 'appLock.repeatPasscode')}
      message={t('appLock.passcodeHint')}
      errorMessage={isMismatch ? t('appLock.mismatch') : save.errorMessage}
      onSubmit={handleSubmit}
    />
  );
}
