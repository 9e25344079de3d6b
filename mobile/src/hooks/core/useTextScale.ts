import { useWindowDimensions } from 'react-native';

import type { TextVariant } from '@/constants/typography';

import { useTheme } from './appContexts';

/** The smallest window with the regular layout, at the default text size. */
const MIN_REGULAR_WINDOW = { width: 296, height: 600 };

/** The size of `variant`, capped for a label that shares one row with others. */
export function useFittedTextStyle(
  variant: TextVariant,
  maxWidthFraction: number,
): { fontSize: number; lineHeight: number } {
  const { fontSize, lineHeight } = useTheme().getTextStyle(variant);
  const maxFontSize = Math.round(useWindowDimensions().width * maxWidthFraction);
  const scale = Math.min(1, maxFontSize / fontSize);
  return { fontSize: Math.min(fontSize, maxFontSize), lineHeight: Math.round(lineHeight * scale) };
}

/** The app's and the system's text scale together. */
function useTotalTextScale(): number {
  const { fontScale } = useWindowDimensions();
  const { textScale, maxFontSizeMultiplier } = useTheme();
  return textScale * Math.min(fontScale, maxFontSizeMultiplier);
}

/** Converts a width at the default text size to the width that the same text needs now. */
export function useScaledWidth(width: number): number {
  return width * useTotalTextScale();
}

/** Whether the window is too narrow for text that needs `width` at the default text size. */
export function useIsNarrowerThan(width: number): boolean {
  return useWindowDimensions().width < useScaledWidth(width);
}

/** True when the window is small for the text size. Decoration then gives way to content. */
export function useIsCompactLayout(): boolean {
  const { width, height } = useWindowDimensions();
  const textScale = useTotalTextScale();
  return (
    width < MIN_REGULAR_WINDOW.width * textScale || height < MIN_REGULAR_WINDOW.height * textScale
  );
}
