import { useTranslation } from 'react-i18next';

import { createJoinRequestContract } from '@streamside/domain/groups/groupCallables';
import { LIMITS } from '@streamside/domain/limits';

import { invokeCallable } from '@/services/firebase/requests';
import { showToast } from '@/stores/overlayStore';

import { useSession } from '../core/appContexts';
import { useAction, type Action } from '../core/useAction';
import { useDiscardGuard } from '../core/useDiscardGuard';
import { useTextForm, type TextForm } from '../core/useTextForm';

interface JoinRequestForm {
  form: TextForm<'introduction'>;
  submit: Action<[]>;
}

export function useJoinRequestForm(groupId: string): JoinRequestForm {
  const { t } = useTranslation();
  const session = useSession();
  const form = useTextForm({ introduction: '' }, { introduction: [0, LIMITS.introductionLength] });
  const leaveScreen = useDiscardGuard(form.hasChanges);

  const submit = useAction(
    async () => {
      const input = form.validate();
      if (!input) return;
      await invokeCallable(session, createJoinRequestContract, { ...input, groupId });
      showToast(t('groups.requests.sent'));
      leaveScreen();
    },
    { errorDisplay: 'inline' },
  );
  return { form, submit };
}
