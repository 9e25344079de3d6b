import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { FONTS, getSerifFont, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/core/appContexts';

export interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: ColorName;
  weight?: 'regular' | 'semibold' | 'bold';
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  const textStyle = { ...theme.getTextStyle(variant), color: theme.colors[color] };
  if (weight) textStyle.fontFamily = FONTS[weight];
  if (textStyle.fontFamily === FONTS.serif && typeof textProps.children === 'string') {
    textStyle.fontFamily = getSerifFont(textProps.children);
  }
  if (isCentered) textStyle.textAlign = 'center';

  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={theme.maxFontSizeMultiplier}
      style={[textStyle, style]}
      {...textProps}
    />
  );
}

/** Small secondary text, such as a time or a hint. */
export function Caption(props: AppTextProps): ReactElement {
  return <AppText variant="caption" color="textSecondary" {...props} />;
}
