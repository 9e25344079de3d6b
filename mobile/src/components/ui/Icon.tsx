import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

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

/** For a plain `Text`, alone or inside a line of text. The font is loaded at startup. */
export function getIconProps(name: IconName, fontSize: number, color: string): TextProps {
  return {
    'aria-hidden': true,
    allowFontScaling: false,
    selectable: false,
    style: { fontFamily: Ionicons.getFontFamily(), fontSize, color },
    children: String.fromCodePoint(Number(Ionicons.glyphMap[name])),
  };
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'text', tintColor }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Text {...getIconProps(name, size, tintColor ?? colors[color])} />;
}
