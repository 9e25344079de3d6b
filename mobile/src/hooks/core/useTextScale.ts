import { useWindowDimensions } from 'react-native';

import type { TextVariant } from '@/constants/typography';

import { useTheme } from './appContexts';

/** The size of `variant`, capped for a label that shares one row with others and cannot wrap. */
export function useFittedFontSize(variant: TextVariant, maxWidthFraction: number): number {
  const { fontSize } = useTheme().getTextStyle(variant);
  return Math.min(fontSize, Math.round(useWindowDimensions().width * maxWidthFraction));
}

/** Converts a width at the default text size to the width that the same text needs now. */
export function useScaledWidth(width: number): number {
  const { fontScale } = useWindowDimensions();
  const { textScale, maxFontSizeMultiplier } = useTheme();
  return width * textScale * Math.min(fontScale, maxFontSizeMultiplier);
}
