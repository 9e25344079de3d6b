import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

/** The warm panel that groups related content. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
