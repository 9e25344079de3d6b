import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_RESEND_DELAY_MS,
  normalizeEmailCode,
} from '@streamside/domain/accounts/emailCode';

import { SPACING } from '@/constants/layout';
import { useRequestEmailCode } from '@/hooks/accounts/useSignIn';
import { useAction } from '@/hooks/core/useAction';
import { useCountdown } from '@/hooks/core/useCountdown';
import { showToast } from '@/stores/overlayStore';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FormScreen } from '../ui/FormScreen';
import { TextField } from '../ui/TextField';

interface EmailCodeFormProps {
  email: string;
  onSubmit(code: string): Promise<void>;
}

/** Takes the emailed code, and submits it as soon as it is complete. */
export function EmailCodeForm({ email, onSubmit }: EmailCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const latestCodeRef = useRef('');

  /** A code that was changed during its check gets no error; the changed one is checked next. */
  async function submitCode(submittedCode: string): Promise<void> {
    try {
      await onSubmit(submittedCode);
    } catch (error) {
      const latestCode = latestCodeRef.current;
      if (latestCode === submittedCode) throw error;
      if (latestCode.length === EMAIL_CODE_LENGTH) await submitCode(latestCode);
    }
  }

  const verifyCode = useAction(submitCode, { errorDisplay: 'inline' });
  const requestCode = useRequestEmailCode();
  const { remainingSeconds, restart } = useCountdown(EMAIL_CODE_RESEND_DELAY_MS);

  function handleChange(text: string): void {
    const nextCode = normalizeEmailCode(text);
    setCode(nextCode);
    latestCodeRef.current = nextCode;
    setIsIncomplete(false);
    verifyCode.clearError();
    if (nextCode.length === EMAIL_CODE_LENGTH) void verifyCode.run(nextCode);
  }

  function handleSubmit(): void {
    if (code.length === EMAIL_CODE_LENGTH) void verifyCode.run(code);
    else setIsIncomplete(true);
  }

  async function handleResend(): Promise<void> {
    if (!(await requestCode.run(email))) return;
    handleChange('');
    restart();
    showToast(t('auth.code.resent'));
  }

  return (
    <FormScreen
      title={t('auth.code.title')}
      message={t('auth.code.message', { email })}
      errorMessage={requestCode.errorMessage}
      submit={{ label: t('auth.code.submit'), isBusy: verifyCode.isPending, onPress: handleSubmit }}
    >
      <TextField
        label={t('auth.code.label')}
        variant="heading"
        value={code}
        errorMessage={isIncomplete ? t('auth.code.incomplete') : verifyCode.errorMessage}
        autoFocus
        autoComplete="one-time-code"
        keyboardType="number-pad"
        textContentType="oneTimeCode"
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
        style={styles.code}
      />
      <View>
        <AppText variant="secondary" color="textSecondary" isCentered>
          {t('auth.code.spamHint')}
        </AppText>
        {remainingSeconds > 0 ? (
          <AppText variant="label" color="textSecondary" isCentered style={styles.countdown}>
            {t('auth.code.resendIn', { count: remainingSeconds })}
          </AppText>
        ) : (
          <Button
            variant="text"
            label={t('auth.code.resend')}
            isBusy={requestCode.isPending}
            onPress={handleResend}
          />
        )}
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: SPACING.lg },
  code: { letterSpacing: 6, textAlign: 'center' },
});
