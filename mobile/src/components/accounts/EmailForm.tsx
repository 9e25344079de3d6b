import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { emailSchema } from '@streamside/domain/accounts/emailCode';

import { usePendingEmail, useRequestEmailCode } from '@/hooks/accounts/useSignIn';
import { showToast } from '@/stores/overlayStore';

import { Button } from '../ui/Button';
import { FormScreen } from '../ui/FormScreen';
import { TextField } from '../ui/TextField';

/** Asks for an address and sends a code to it. */
export function EmailForm({ onCodeSent }: { onCodeSent(email: string): void }): ReactElement {
  const { t } = useTranslation();
  const pendingEmail = usePendingEmail();
  const [input, setInput] = useState(pendingEmail ?? '');
  const [isInvalid, setIsInvalid] = useState(false);
  const requestCode = useRequestEmailCode(showToast);

  function handleChange(text: string): void {
    setInput(text);
    setIsInvalid(false);
    requestCode.clearError();
  }

  async function handleSubmit(): Promise<void> {
    const email = emailSchema.safeParse(input).data;
    setIsInvalid(email === undefined);
    if (email && (await requestCode.run(email))) onCodeSent(email);
  }

  return (
    <FormScreen
      title={t('auth.email.title')}
      message={t('auth.email.message')}
      submit={{
        label: t('auth.email.submit'),
        isBusy: requestCode.isPending,
        onPress: handleSubmit,
      }}
    >
      <TextField
        label={t('auth.email.label')}
        value={input}
        errorMessage={isInvalid ? t('auth.email.invalid') : requestCode.errorMessage}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        keyboardType="email-address"
        returnKeyType="send"
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
      />
      {pendingEmail !== undefined && pendingEmail === emailSchema.safeParse(input).data && (
        <Button
          variant="text"
          label={t('auth.email.haveCode')}
          onPress={() => onCodeSent(pendingEmail)}
        />
      )}
    </FormScreen>
  );
}
