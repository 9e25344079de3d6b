import { useWindowDimensions } from 'react-native';

import { useTheme } from './appContexts';

/** Converts a width at the default text size to the width that the same text needs now. */
export function useScaledWidth(width: number): number {
  const { fontScale } = useWindowDimensions();
  const { textScale, maxFontSizeMultiplier } = useTheme();
  return width * textScale * Math.min(fontScale, maxFontSizeMultiplier);
}
