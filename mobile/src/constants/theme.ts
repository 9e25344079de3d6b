import type { TextStyle } from 'react-native';

import type { DisplaySettings } from '@streamside/domain/accounts/userSettings';
import type { PostTopic } from '@streamside/domain/posts/postContent';

import { ACCENT_COLORS, NEUTRAL_COLORS, TINT_COLORS } from './colors';
import { MAX_TOTAL_TEXT_SCALE, TEXT_SCALES, TEXT_VARIANTS, type TextVariant } from './typography';

export type ColorScheme = 'light' | 'dark';
type ThemeColors = typeof NEUTRAL_COLORS.light & typeof ACCENT_COLORS.lavender.light;
export type ColorName = keyof ThemeColors;

export interface Tint {
  foreground: string;
  background: string;
}

export interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
  tints: Record<PostTopic, Tint>;
  textScale: number;
  maxFontSizeMultiplier: number;
  getTextStyle(variant: TextVariant): TextStyle & { fontSize: number; lineHeight: number };
}

export function createTheme(
  colorScheme: ColorScheme,
  { colorTheme, textSize }: Pick<DisplaySettings, 'colorTheme' | 'textSize'>,
): Theme {
  const textScale = TEXT_SCALES[textSize];
  return {
    colorScheme,
    colors: { ...NEUTRAL_COLORS[colorScheme], ...ACCENT_COLORS[colorTheme][colorScheme] },
    tints: {
      meditation: TINT_COLORS.meditation[colorScheme],
      grace: TINT_COLORS.grace[colorScheme],
      thanks: TINT_COLORS.thanks[colorScheme],
      prayer: TINT_COLORS.prayer[colorScheme],
    },
    textScale,
    maxFontSizeMultiplier: MAX_TOTAL_TEXT_SCALE / textScale,
    getTextStyle(variant) {
      const { fontFamily, fontSize, lineHeight } = TEXT_VARIANTS[variant];
      return {
        fontFamily,
        fontSize: Math.round(fontSize * textScale),
        lineHeight: Math.round(lineHeight * textScale),
      };
    },
  };
}

/** The same tint for one user or group on every screen. */
export function getTintForId({ tints }: Theme, id: string): Tint {
  const hash = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return [tints.grace, tints.thanks, tints.prayer][hash % 3] ?? tints.grace;
}
