import { useWindowDimensions } from 'react-native';

import type { TextVariant } from '@/constants/typography';

import { useTheme } from './appContexts';

/** The size of `variant`, capped for a label that shares one row with others and cannot wrap. */
export function useFittedFontSize(variant: TextVariant, maxWidthFraction: number): number {
  const { fontSize } = useTheme().getTextStyle(variant);
  return Math.min(fontSize, Math.round(useWindowDimensions().width * maxWidthFraction));
}
