import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FONTS, getSerifFont, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/core/appContexts';

// No `maxLength`: the native limit cuts a Hangul syllable that is still being composed.
export interface AppTextInputProps extends Omit<TextInputProps, 'maxLength'> {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A bare input in the app's type and colors. */
export function AppTextInput({
  variant = 'body',
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const theme = useTheme();
  const { lineHeight, ...textStyle } = theme.getTextStyle(variant);
  if (textStyle.fontFamily === FONTS.serif) {
    textStyle.fontFamily = inputProps.value ? getSerifFont(inputProps.value) : FONTS.regular;
  }
  const inputStyle = {
    ...textStyle,
    color: theme.colors.text,
    paddingHorizontal: 0,
    paddingVertical: 0,
    // iOS misplaces the text of a single-line input that has a line height.
    ...(inputProps.multiline && { lineHeight, textAlignVertical: 'top' as const }),
  };

  return (
    <TextInput
      keyboardAppearance={theme.colorScheme}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={theme.maxFontSizeMultiplier}
      placeholderTextColor={theme.colors.textSecondary}
      cursorColor={theme.colors.accent}
      style={[inputStyle, style]}
      {...inputProps}
    />
  );
}
