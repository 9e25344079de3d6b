import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isBlank } from '@streamside/domain/fields';
import { joinGroupByCodeContract } from '@streamside/domain/groups/groupCallables';
import {
  formatInviteCode,
  INVITE_CODE_LENGTH,
  normalizeInviteCode,
} from '@streamside/domain/groups/inviteCode';

import { invokeCallable } from '@/services/firebase/requests';
import { showNotice, showToast } from '@/stores/overlayStore';

import { useSession } from '../core/appContexts';
import { useAction, type Action } from '../core/useAction';
import { useAppNavigation } from '../core/useAppNavigation';

/** Joins with a code, then opens the group, or the list that shows the pending request. */
export function useJoinGroup(): Action<[inviteCode: string]> {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  return useAction(
    async (inviteCode) => {
      const { groupId, joinStatus } = await invokeCallable(session, joinGroupByCodeContract, {
        inviteCode,
      });
      if (joinStatus === 'joined') showToast(t('groups.join.joined'));
      if (joinStatus === 'requested') {
        showNotice(t('groups.join.needsApproval'), t('groups.join.needsApprovalMessage'));
      }
      if (!navigation.isFocused()) return;
      if (joinStatus === 'requested') navigation.popTo('Tabs', { screen: 'Groups' });
      else navigation.replace('GroupDetail', { groupId });
    },
    { errorDisplay: 'inline' },
  );
}

// A code may be typed with a space or hyphen in it; anything much longer was pasted.
const MAX_TYPED_LENGTH = 2 * INVITE_CODE_LENGTH;

interface InviteCodeForm {
  input: string;
  errorMessage: string | undefined;
  /** True when the submitted text cannot be a code. */
  isMalformed: boolean;
  isPending: boolean;
  changeInput(text: string): void;
  paste(): void;
  submit(): void;
}

export function useInviteCodeForm(): InviteCodeForm {
  const { t } = useTranslation();
  const join = useJoinGroup();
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
    join.clearError();
  }

  const paste = useAction(async () => changeInput(await getStringAsync()), { worksOffline: true });

  return {
    input,
    errorMessage: isMalformed ? malformedMessage : join.errorMessage,
    isMalformed,
    isPending: join.isPending,
    changeInput,
    paste: paste.run,
    submit() {
      setIsSubmitted(true);
      if (inviteCode) void join.run(inviteCode);
    },
  };
}
