import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { TEXT_SIZES } from '@streamside/domain/accounts/userSettings';
import { LOCALES } from '@streamside/domain/fields';

import { SPACING } from '@/constants/layout';
import { useAppStore, useSession } from '@/hooks/core/appContexts';
import { showMenu } from '@/stores/overlayStore';

import { ColorThemePicker } from './ColorThemePicker';
import { ThemeModePicker } from './ThemeModePicker';
import { ListRow } from '../ui/ListRow';
import { RowCard } from '../ui/RowCard';

export function DisplayCard(): ReactElement {
  const { t } = useTranslation();
  const { updateFields } = useSession().settings;
  const display = useStore(useAppStore().device, (state) => state.display);

  function showTextSizeMenu(): void {
    showMenu({
      title: t('settings.textSize'),
      actions: TEXT_SIZES.map((textSize) => ({
        label: t(`settings.textSizes.${textSize}`),
        isSelected: textSize === display.textSize,
        onPress: () => updateFields({ textSize }),
      })),
    });
  }

  function showLanguageMenu(): void {
    showMenu({
      title: t('settings.language'),
      actions: LOCALES.map((locale) => ({
        label: t(`settings.languages.${locale}`),
        isSelected: locale === display.locale,
        onPress: () => updateFields({ locale }),
      })),
    });
  }

  return (
    <RowCard>
      <View style={styles.pickers}>
        <ThemeModePicker
          value={display.themeMode}
          onChange={(themeMode) => updateFields({ themeMode })}
        />
        <ColorThemePicker
          value={display.colorTheme}
          onChange={(colorTheme) => updateFields({ colorTheme })}
        />
      </View>
      <ListRow
        icon="text-outline"
        title={t('settings.textSize')}
        value={t(`settings.textSizes.${display.textSize}`)}
        hasChevron
        onPress={showTextSizeMenu}
      />
      <ListRow
        icon="language-outline"
        title={t('settings.language')}
        value={t(`settings.languages.${display.locale}`)}
        hasChevron
        onPress={showLanguageMenu}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  pickers: { gap: SPACING.md, paddingVertical: SPACING.lg },
});
