import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { findLengthError } from '@streamside/domain/fields';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { AppTextInput } from './AppTextInput';
import { FieldMessage } from './FieldMessage';
import { IconButton } from './IconButton';

interface SendBarProps {
  text: string;
  placeholder: string;
  maxLength: number;
  onChangeText(text: string): void;
  onSend(): void;
  /** Disables Send; the text stays editable. */
  isSendDisabled?: boolean;
  /** Shown above the input, such as "Replying to…" or why sending is disabled. */
  banner?: ReactNode;
  /** A control before the input, such as the photo button. */
  leading?: ReactNode;
  /** A control after Send, which then shows only while there is text. */
  trailing?: ReactNode;
  inputRef?: Ref<TextInput>;
  autoFocus?: boolean;
}

/** The growing input of comments and messages. Put it last in a `KeyboardScreen`. */
export function SendBar({
  text,
  placeholder,
  maxLength,
  onChangeText,
  onSend,
  isSendDisabled = false,
  banner,
  leading,
  trailing,
  inputRef,
  autoFocus,
}: SendBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const canSend = !isSendDisabled && findLengthError(text, 1, maxLength) === null;

  return (
    <View style={styles.bar}>
      {banner}
      <View style={styles.row}>
        {leading}
        <AppTextInput
          ref={inputRef}
          aria-label={placeholder}
          autoFocus={autoFocus}
          multiline
          placeholder={placeholder}
          value={text}
          onChangeText={onChangeText}
          style={styles.input}
        />
        {(!trailing || text !== '') && (
          <IconButton
            icon="arrow-up"
            size={22}
            label={t('common.send')}
            color={canSend ? 'onAccent' : 'text'}
            isDisabled={!canSend}
            onPress={onSend}
            style={[styles.send, canSend && styles.activeSend]}
          />
        )}
        {trailing}
      </View>
      <FieldMessage text={text} maxLength={maxLength} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    flex: 1,
    minHeight: SIZE.touchTarget,
    maxHeight: 140,
    paddingHorizontal: SPACING.lg,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: SIZE.touchTarget / 2,
    backgroundColor: colors.surface,
  },
  send: { borderRadius: RADIUS.pill, backgroundColor: colors.surface },
  activeSend: { backgroundColor: colors.accent },
}));
