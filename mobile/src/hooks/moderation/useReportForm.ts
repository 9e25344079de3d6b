import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '@streamside/domain/limits';
import { reportContentContract } from '@streamside/domain/moderation/moderationCallables';
import type { ReportReason, ReportTarget } from '@streamside/domain/moderation/report';

import { invokeCallable } from '@/services/firebase/requests';
import { setConfirmedReport } from '@/stores/moderation/hiddenItemStore';
import { showToast } from '@/stores/overlayStore';
import { blockUser } from '@/tasks/blocking';

import { useSession } from '../core/appContexts';
import { useAction, type Action } from '../core/useAction';
import { useDiscardGuard } from '../core/useDiscardGuard';
import { useTextForm, type TextFieldBinding } from '../core/useTextForm';

interface ReportForm {
  reason: ReportReason | null;
  setReason(reason: ReportReason): void;
  detailsField: TextFieldBinding;
  isBlockChecked: boolean;
  setIsBlockChecked(isChecked: boolean): void;
  errorMessage: string | undefined;
  submit: Action<[]>;
}

export function useReportForm(target: ReportTarget): ReportForm {
  const { t } = useTranslation();
  const session = useSession();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [isBlockChecked, setIsBlockChecked] = useState(false);
  const [hasBlocked, setHasBlocked] = useState(false);
  const form = useTextForm({ details: '' }, { details: [0, LIMITS.reportDetailsLength] });
  const leaveScreen = useDiscardGuard(form.hasChanges);

  const submit = useAction(
    async () => {
      const values = form.validate();
      if (!values || reason === null) return;
      // First, because repeating it after a failure is harmless and repeating the report is not.
      if (isBlockChecked) {
        await blockUser(session, target.userId);
        setHasBlocked(true);
      }
      await invokeCallable(session, reportContentContract, {
        target,
        reason,
        details: values.details,
      });
      setConfirmedReport(session.standing, target);
      showToast(t('moderation.report.done'));
      leaveScreen();
    },
    { errorDisplay: 'inline' },
  );

  const submitError =
    hasBlocked && submit.errorMessage
      ? t('moderation.report.onlyBlocked', { reason: submit.errorMessage })
      : submit.errorMessage;
  const isReasonMissing = form.isSubmitted && reason === null;
  return {
    reason,
    setReason,
    detailsField: form.bindField('details'),
    isBlockChecked,
    setIsBlockChecked,
    errorMessage: isReasonMissing ? t('moderation.report.reasonMissing') : submitError,
    submit,
  };
}
