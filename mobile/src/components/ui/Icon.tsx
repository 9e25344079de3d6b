import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/core/appContexts';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color from outside the theme's named ones, such as a tint's foreground. */
  tintColor?: string;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'text', tintColor }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={tintColor ?? colors[color]} aria-hidden />;
}
