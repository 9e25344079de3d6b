import type { ReactElement } from 'react';

import { RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { Button, type ButtonProps } from './Button';

export function FloatingButton(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  return <Button icon="create-outline" style={useStyles().button} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: SCREEN_GUTTER,
    bottom: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.pill,
    boxShadow: `0 6px 16px -4px ${colors.backdrop}`,
  },
}));
