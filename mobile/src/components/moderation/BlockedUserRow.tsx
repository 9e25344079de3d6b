import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockActions } from '@/hooks/moderation/useBlockActions';
import { useDisplayName, useProfile } from '@/hooks/profiles/useProfile';

import { UserAvatar } from '../profiles/UserAvatar';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';

export function BlockedUserRow({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const name = useDisplayName(userId);
  const churchName = useProfile(userId)?.churchName;
  const { unblock } = useBlockActions();
  return (
    <ListRow
      title={name}
      subtitle={churchName}
      leading={<UserAvatar userId={userId} />}
      controls={
        <Button
          label={t('moderation.unblock.button')}
          accessibilityLabel={t('moderation.unblock.action', { name })}
          variant="outline"
          size="small"
          isBusy={unblock.isPending}
          onPress={() => unblock.run(userId, name)}
        />
      }
    />
  );
}
