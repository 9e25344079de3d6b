import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelJoinRequest } from '@/hooks/groups/useJoinRequests';

import { Button } from '../ui/Button';

export function CancelRequestButton(props: { groupId: string; name: string }): ReactElement {
  const { t } = useTranslation();
  const cancellation = useCancelJoinRequest(props.groupId);
  return (
    <Button
      label={t('common.cancel')}
      accessibilityLabel={t('groups.requests.cancelLabel', { name: props.name })}
      variant="outline"
      size="small"
      isBusy={cancellation.isPending}
      onPress={cancellation.run}
    />
  );
}
