import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends AppTextInputProps {
  value: string;
  placeholder: string;
  onChangeText(text: string): void;
}

export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="textSecondary" />
      <AppTextInput
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: SIZE.touchTarget },
}));
