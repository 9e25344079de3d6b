import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLOR_THEMES, type DisplaySettings } from '@streamside/domain/accounts/userSettings';

import { ACCENT_COLORS } from '@/constants/colors';
import { RADIUS, SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';

import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface ColorThemePickerProps {
  value: DisplaySettings['colorTheme'];
  onChange(colorTheme: DisplaySettings['colorTheme']): void;
}

export function ColorThemePicker({ value, onChange }: ColorThemePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  return (
    <View role="radiogroup" style={styles.options}>
      {COLOR_THEMES.map((colorTheme) => (
        <Touchable
          key={colorTheme}
          role="radio"
          aria-label={t(`settings.colorThemes.${colorTheme}`)}
          aria-checked={colorTheme === value}
          onPress={() => onChange(colorTheme)}
          style={[
            styles.swatch,
            { backgroundColor: ACCENT_COLORS[colorTheme][colorScheme].accent },
          ]}
        >
          {colorTheme === value && <Icon name="checkmark" color="onAccent" />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', justifyContent: 'space-around' },
  swatch: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
