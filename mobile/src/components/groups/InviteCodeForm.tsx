import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { Action } from '@/hooks/core/useAction';
import { useInviteCodeForm } from '@/hooks/groups/useInviteCodeForm';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FormScreen } from '../ui/FormScreen';
import { TextField } from '../ui/TextField';

// Android has no `ascii-capable`, and would open the Hangul keyboard.
const LATIN_KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

interface InviteCodeFormProps {
  title: string;
  submitLabel: string;
  /** Runs with a well-formed code. */
  submission: Action<[inviteCode: string]>;
  /** A button for a user who has no code. */
  children?: ReactNode;
}

export function InviteCodeForm({
  title,
  submitLabel,
  submission,
  children,
}: InviteCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useInviteCodeForm(submission);
  return (
    <FormScreen
      title={title}
      message={t('groups.join.message')}
      submit={{ label: submitLabel, isBusy: submission.isPending, onPress: form.submit }}
    >
      <View style={styles.field}>
        <TextField
          label={t('groups.inviteCode')}
          variant="heading"
          value={form.input}
          errorMessage={form.errorMessage}
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType={LATIN_KEYBOARD_TYPE}
          returnKeyType="join"
          onChangeText={form.changeInput}
          onSubmitEditing={form.submit}
          style={styles.input}
        />
        {form.isMalformed && (
          <AppText variant="secondary" color="textSecondary">
            {t('groups.join.codeFormat')}
          </AppText>
        )}
      </View>
      <View style={styles.alternatives}>
        <Button
          label={t('groups.join.paste')}
          icon="clipboard-outline"
          variant="outline"
          size="small"
          onPress={form.paste}
        />
        {children}
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: { minHeight: 64, letterSpacing: 4, textAlign: 'center' },
  alternatives: { alignItems: 'center', gap: SPACING.sm },
});
