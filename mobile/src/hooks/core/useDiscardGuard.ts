import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/stores/overlayStore';

import { useAppNavigation } from './useAppNavigation';

/**
 * Asks before the user leaves a screen with unsaved changes. Returns a function to call just
 * before navigating away after a save.
 */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): () => void {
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

  return () => {
    isLeaveAllowedRef.current = true;
  };
}
