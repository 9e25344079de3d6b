import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldMessage } from './FieldMessage';

interface TextFieldProps extends Omit<AppTextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  isOptional?: boolean;
  errorMessage?: string;
  /** Shown as a counter; the form validates it on submit. */
  maxLength?: number;
}

export function TextField({
  label,
  isOptional = false,
  errorMessage,
  maxLength,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View style={styles.labels}>
        <AppText variant="secondary" weight="semibold">
          {label}
        </AppText>
        {isOptional && (
          <AppText variant="secondary" color="textSecondary">
            {t('common.optional')}
          </AppText>
        )}
      </View>
      <AppTextInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      <FieldMessage errorMessage={errorMessage} text={inputProps.value} maxLength={maxLength} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  input: {
    minHeight: SIZE.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 112 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
