import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/stores/overlayStore';

import { useSupportContact } from '../accounts/useSupportContact';

/** Returns a function that explains a suspension and offers to write to support. */
export function useSuspensionNotice(): (reason: string) => Promise<void> {
  const { t } = useTranslation();
  const { supportEmail, writeToSupport } = useSupportContact();
  return async (reason) => {
    const isConfirmed = await requestConfirmation({
      title: t('restrictions.suspension.title'),
      message: t('restrictions.suspension.message', { reason, email: supportEmail }),
      confirmLabel: t('restrictions.suspension.contact'),
      cancelLabel: t('common.close'),
    });
    if (isConfirmed) writeToSupport();
  };
}
