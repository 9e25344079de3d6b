import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { JoinRequest } from '@streamside/domain/groups/group';

import { useTheme } from '@/hooks/core/appContexts';
import { useRelativeTime } from '@/hooks/core/useClock';
import { useRequestedGroupName } from '@/hooks/groups/useJoinRequests';

import { CancelRequestButton } from './CancelRequestButton';
import { Divider } from '../ui/Divider';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SectionTitle } from '../ui/SectionTitle';

function SentRequestRow({ request }: { request: JoinRequest }): ReactElement {
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const name = useRequestedGroupName(request.groupId);
  const time = useRelativeTime(
    (request.status === 'rejected' && request.rejectedAt) || request.createdAt,
  );
  if (request.status === 'rejected') {
    return (
      <ListRow
        title={name}
        subtitle={t('groups.requests.notApprovedAt', { time })}
        leading={
          <IconTile
            icon="close-circle-outline"
            tint={{ foreground: colors.textSecondary, background: colors.surface }}
          />
        }
      />
    );
  }
  return (
    <ListRow
      title={name}
      subtitle={t('groups.requests.requestedAt', { time })}
      leading={<IconTile icon="hourglass-outline" tint={tints.prayer} />}
      controls={<CancelRequestButton groupId={request.groupId} name={name} />}
    />
  );
}

/** The user's own join requests. */
export function SentRequestList({ requests }: { requests: JoinRequest[] }): ReactElement[] {
  const { t } = useTranslation();
  const isWaiting = requests.every(({ status }) => status === 'pending');
  const title = t(isWaiting ? 'groups.requests.waiting' : 'groups.requests.mine');
  return requests.map((request, index) => (
    <Fragment key={request.id}>
      {index === 0 ? <SectionTitle title={title} /> : <Divider />}
      <SentRequestRow request={request} />
    </Fragment>
  ));
}
