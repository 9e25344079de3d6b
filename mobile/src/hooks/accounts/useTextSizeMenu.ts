import { useTranslation } from 'react-i18next';

import { TEXT_SIZES } from '@streamside/domain/accounts/userSettings';

import { showMenu } from '@/stores/overlayStore';

import { useAppStore, useSession } from '../core/appContexts';

export function useTextSizeMenu(): () => void {
  const { t } = useTranslation();
  const { device } = useAppStore();
  const { updateFields } = useSession().settings;
  return () =>
    showMenu({
      title: t('settings.textSize'),
      actions: TEXT_SIZES.map((textSize) => ({
        label: t(`settings.textSizes.${textSize}`),
        isSelected: textSize === device.getState().display.textSize,
        onPress: () => updateFields({ textSize }),
      })),
    });
}
