import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useLockoutSeconds } from '@/hooks/accounts/useAppLock';
import { useSession } from '@/hooks/core/appContexts';
import { useAction } from '@/hooks/core/useAction';

import { PasscodePad, type PasscodePadProps } from './PasscodePad';

interface PasscodeCheckProps extends Pick<PasscodePadProps, 'message' | 'cornerKey' | 'footer'> {
  onAccepted?(): void;
}

/** As `m:ss`. */
function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Asks for the current passcode, and shows the lockout after repeated failures. */
export function PasscodeCheck({ onAccepted, ...padProps }: PasscodeCheckProps): ReactElement {
  const { t } = useTranslation();
  const { appLock } = useSession();
  const lockoutSeconds = useLockoutSeconds();
  const [isRefused, setIsRefused] = useState(false);
  const check = useAction(
    async (passcode: string) => {
      setIsRefused(false);
      if (await appLock.submitPasscode(passcode)) return onAccepted?.();
      setIsRefused(true);
      AccessibilityInfo.announceForAccessibility(t('appLock.wrongPasscode'));
    },
    { worksOffline: true, errorDisplay: 'inline' },
  );

  function getErrorMessage(): string | undefined {
    if (lockoutSeconds > 0) return t('appLock.wait', { time: formatDuration(lockoutSeconds) });
    return isRefused ? t('appLock.wrongPasscode') : check.errorMessage;
  }

  return (
    <PasscodePad
      {...padProps}
      title={t('appLock.enterPasscode')}
      errorMessage={getErrorMessage()}
      isDisabled={lockoutSeconds > 0}
      onSubmit={check.run}
    />
  );
}
