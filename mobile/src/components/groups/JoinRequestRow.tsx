import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { JoinRequest } from '@streamside/domain/groups/group';

import { useRelativeTime } from '@/hooks/core/useClock';
import { useJoinRequestDecision } from '@/hooks/groups/useJoinRequests';
import { useDisplayName } from '@/hooks/profiles/useProfile';

import { PersonRow } from '../profiles/PersonRow';
import { Button } from '../ui/Button';

function DecisionButtons({ request }: { request: JoinRequest }): ReactElement {
  const { t } = useTranslation();
  const name = useDisplayName(request.userId);
  const rejection = useJoinRequestDecision(request, 'rejected', name);
  const approval = useJoinRequestDecision(request, 'approved', name);
  return (
    <>
      <Button
        label={t('groups.requests.reject')}
        accessibilityLabel={t('groups.requests.rejectLabel', { name })}
        variant="outline"
        size="small"
        isBusy={rejection.isPending}
        isDisabled={approval.isPending}
        onPress={rejection.run}
      />
      <Button
        label={t('groups.requests.approve')}
        accessibilityLabel={t('groups.requests.approveLabel', { name })}
        variant="accent"
        size="small"
        isBusy={approval.isPending}
        isDisabled={rejection.isPending}
        onPress={approval.run}
      />
    </>
  );
}

export function JoinRequestRow({ request }: { request: JoinRequest }): ReactElement {
  const time = useRelativeTime(request.createdAt);
  return (
    <PersonRow userId={request.userId} subtitle={time}>
      {/* The key keeps a recycled row from inheriting another request's busy state. */}
      <DecisionButtons key={request.id} request={request} />
    </PersonRow>
  );
}
