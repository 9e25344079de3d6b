import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { TEXT_SIZES, type DisplaySettings } from '@streamside/domain/accounts/userSettings';
import { LOCALES } from '@streamside/domain/fields';

import { showMenu } from '@/stores/overlayStore';

import { useAppStore } from '../core/appContexts';

type UpdateDisplay = (fields: Partial<DisplaySettings>) => void;

interface DisplayMenus {
  display: DisplaySettings;
  showTextSizeMenu(): void;
  showLanguageMenu(): void;
}

/** Before profile setup, a choice is kept on the device. Setup then stores it in the account. */
export function useUpdateDeviceDisplay(): UpdateDisplay {
  const { device } = useAppStore();
  return (fields) => device.setState(({ display }) => ({ display: { ...display, ...fields } }));
}

export function useDisplayMenus(updateDisplay: UpdateDisplay): DisplayMenus {
  const { t } = useTranslation();
  const display = useStore(useAppStore().device, (state) => state.display);
  return {
    display,
    showTextSizeMenu: () =>
      showMenu({
        title: t('settings.textSize'),
        actions: TEXT_SIZES.map((textSize) => ({
          label: t(`settings.textSizes.${textSize}`),
          isSelected: textSize === display.textSize,
          onPress: () => updateDisplay({ textSize }),
        })),
      }),
    showLanguageMenu: () =>
      showMenu({
        title: t('settings.language'),
        actions: LOCALES.map((locale) => ({
          label: t(`settings.languages.${locale}`),
          isSelected: locale === display.locale,
          onPress: () => updateDisplay({ locale }),
        })),
      }),
  };
}
