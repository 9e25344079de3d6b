import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/stores/overlayStore';

import { useAppNavigation } from './useAppNavigation';

/**
 * Asks before the user leaves a screen with unsaved changes. Returns the function that leaves it
 * after a save, with `navigate` or by going back. That does nothing once the screen has lost focus.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  onDiscard?: () => void,
): (navigate?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!isLeaveAllowedRef.current) {
      const isConfirmed = await requestConfirmation({
        title: t('common.discardChanges'),
        message: t('common.discardChangesMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return (navigate = navigation.goBack) => {
    isLeaveAllowedRef.current = true;
    if (navigation.isFocused()) navigate();
  };
}
