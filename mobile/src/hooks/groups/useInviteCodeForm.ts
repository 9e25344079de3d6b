import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isBlank } from '@streamside/domain/fields';
import {
  formatInviteCode,
  INVITE_CODE_LENGTH,
  normalizeInviteCode,
} from '@streamside/domain/groups/inviteCode';

import { useAction, type Action } from '../core/useAction';

// A code may be typed with a space or hyphen in it; anything much longer was pasted.
const MAX_TYPED_LENGTH = 2 * INVITE_CODE_LENGTH;

interface InviteCodeForm {
  input: string;
  errorMessage: string | undefined;
  /** True when the submitted text cannot be a code. */
  isMalformed: boolean;

  changeInput(text: string): void;
  paste(): void;
  submit(): void;
}

export function useInviteCodeForm(submission: Action<[inviteCode: string]>): InviteCodeForm {
  const { t } = useTranslation();

  const [input, setInput] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inviteCode = normalizeInviteCode(input);
  const isMalformed = isSubmitted && inviteCode === null;
  const malformedMessage = t(
    isBlank(input) ? 'groups.join.codeRequired' : 'errors.reasons.inviteCodeNotFound',
  );

  function changeInput(text: string): void {
    const pastedCode = text.length > MAX_TYPED_LENGTH ? normalizeInviteCode(text) : null;
    setInput(pastedCode ? formatInviteCode(pastedCode) : text);
    setIsSubmitted(false);
    submission.clearError();
  }

  const paste = useAction(async () => changeInput(await getStringAsync()), { worksOffline: true });

  return {
    input,
    errorMessage: isMalformed ? malformedMessage : submission.errorMessage,
    isMalformed,

    changeInput,
    paste: paste.run,
    submit() {
      setIsSubmitted(true);
      if (inviteCode) void submission.run(inviteCode);
    },
  };
}
