import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useDisplayMenus } from '@/hooks/accounts/useDisplayMenus';
import { useSession } from '@/hooks/core/appContexts';

import { ColorThemePicker } from './ColorThemePicker';
import { ThemeModePicker } from './ThemeModePicker';
import { ListRow } from '../ui/ListRow';
import { RowCard } from '../ui/RowCard';

export function DisplayCard(): ReactElement {
  const { t } = useTranslation();
  const { updateFields } = useSession().settings;
  const { display, showTextSizeMenu, showLanguageMenu } = useDisplayMenus(updateFields);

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
