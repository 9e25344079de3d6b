import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isBlank } from '@streamside/domain/fields';
import { MAX_NOTICE_LENGTH } from '@streamside/domain/schedules/groupNotice';
import { setGroupNoticeContract } from '@streamside/domain/schedules/scheduleCallables';

import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useSession } from '@/hooks/core/appContexts';
import { useAction, useConfirmedAction } from '@/hooks/core/useAction';
import { useDiscardGuard } from '@/hooks/core/useDiscardGuard';
import { useTextForm } from '@/hooks/core/useTextForm';
import { useGroup } from '@/hooks/groups/useMyGroups';
import { invokeCallable } from '@/services/firebase/requests';
import { showToast } from '@/stores/overlayStore';
import type { ScreenProps } from '@/types/routes';

export function GroupNoticeScreen({ route }: ScreenProps<'GroupNotice'>): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { groupId } = route.params;
  const storedBody = useGroup(groupId)?.notice?.body;
  const form = useTextForm(
    { body: storedBody ?? '' },
    { body: [storedBody ? 0 : 1, MAX_NOTICE_LENGTH] },
  );
  const leaveScreen = useDiscardGuard(form.hasChanges);

  async function saveNotice(body: string): Promise<void> {
    await invokeCallable(session, setGroupNoticeContract, { groupId, body });
    showToast(t(isBlank(body) ? 'schedules.notice.removed' : 'schedules.notice.posted'));
    leaveScreen();
  }

  const submit = useAction(saveNotice, { errorDisplay: 'inline' });
  const removal = useConfirmedAction(
    {
      title: t('schedules.notice.removeTitle'),
      message: t('schedules.notice.removeMessage'),
      confirmLabel: t('schedules.notice.remove'),
      isDestructive: true,
    },
    () => saveNotice(''),
  );

  function handleSubmit(): void {
    const values = form.validate();
    if (values) void (isBlank(values.body) ? removal.run() : submit.run(values.body));
  }

  return (
    <FormScreen
      title={t(storedBody ? 'schedules.notice.edit' : 'schedules.notice.post')}
      message={t('schedules.notice.message')}
      errorMessage={submit.errorMessage}
      submit={{
        label: t('schedules.notice.submit'),
        isBusy: submit.isPending,
        onPress: handleSubmit,
      }}
    >
      <TextField
        label={t('schedules.notice.title')}
        placeholder={t('schedules.notice.placeholder')}
        autoFocus
        multiline
        {...form.bindField('body')}
      />
      {storedBody && (
        <Button
          label={t('schedules.notice.remove')}
          variant="danger"
          isBusy={removal.isPending}
          onPress={removal.run}
        />
      )}
    </FormScreen>
  );
}
