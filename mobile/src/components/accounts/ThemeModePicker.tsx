import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Polygon, Rect } from 'react-native-svg';

import { THEME_MODES, type DisplaySettings } from '@streamside/domain/accounts/userSettings';

import { NEUTRAL_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

type ThemeMode = DisplaySettings['themeMode'];

const DARK_AREAS = { dark: '0,0 100,0 100,54 0,54', system: '60,0 100,0 100,54 40,54' };

/** A miniature page in the mode's colors. */
function ThemeModePreview({ themeMode }: { themeMode: ThemeMode }): ReactElement {
  const { colors } = useTheme();
  const { light, dark } = NEUTRAL_COLORS;
  return (
    <Svg aria-hidden width="100%" height={54} viewBox="0 0 100 54" preserveAspectRatio="none">
      <Rect width={100} height={54} fill={light.background} />
      {themeMode !== 'light' && <Polygon points={DARK_AREAS[themeMode]} fill={dark.background} />}
      <Rect x={12} y={13} width={38} height={8} rx={4} fill={colors.accent} />
      <Rect x={12} y={29} width={76} height={8} rx={4} fill={dark.textSecondary} opacity={0.4} />
    </Svg>
  );
}

interface ThemeModePickerProps {
  value: ThemeMode;
  onChange(themeMode: ThemeMode): void;
}

export function ThemeModePicker({ value, onChange }: ThemeModePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.options}>
      {THEME_MODES.map((themeMode) => {
        const isSelected = themeMode === value;
        return (
          <Touchable
            key={themeMode}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(themeMode)}
            style={styles.option}
          >
            <View style={[styles.preview, isSelected && styles.selected]}>
              <ThemeModePreview themeMode={themeMode} />
            </View>
            <AppText
              variant="secondary"
              weight={isSelected ? 'semibold' : 'regular'}
              color={isSelected ? 'accent' : 'text'}
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`settings.themeModes.${themeMode}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { flexDirection: 'row', gap: SPACING.sm },
  option: { flex: 1, gap: SPACING.xs },
  preview: {
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent },
}));
