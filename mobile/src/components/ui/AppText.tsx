import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import { removeBlankLines } from '@streamside/domain/text/preview';

import type { ColorName, Theme } from '@/constants/theme';
import { FONTS, getSerifFont, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/core/appContexts';

export interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: ColorName;
  weight?: 'regular' | 'semibold' | 'bold';
  isCentered?: boolean;
}

/** For a plain `Text` in a list row, where a wrapper for each text would double the components. */
export function getTextProps(
  theme: Theme,
  {
    variant = 'body',
    color = 'text',
    weight,
    isCentered = false,
    style,
    children,
    ...textProps
  }: AppTextProps,
): TextProps {
  const textStyle = { ...theme.getTextStyle(variant), color: theme.colors[color] };
  if (weight) textStyle.fontFamily = FONTS[weight];
  if (textStyle.fontFamily === FONTS.serif && typeof children === 'string') {
    textStyle.fontFamily = getSerifFont(children);
  }
  if (isCentered) textStyle.textAlign = 'center';

  return {
    lineBreakStrategyIOS: 'hangul-word',
    maxFontSizeMultiplier: theme.maxFontSizeMultiplier,
    style: [textStyle, style],
    children:
      textProps.numberOfLines && typeof children === 'string'
        ? removeBlankLines(children)
        : children,
    ...textProps,
  };
}

export function AppText(props: AppTextProps): ReactElement {
  return <Text {...getTextProps(useTheme(), props)} />;
}

/** Small secondary text, such as a time or a hint. */
export function Caption(props: AppTextProps): ReactElement {
  return (
    <Text {...getTextProps(useTheme(), { variant: 'caption', color: 'textSecondary', ...props })} />
  );
}
