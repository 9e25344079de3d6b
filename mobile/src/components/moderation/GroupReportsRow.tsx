import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useGroupReports } from '@/hooks/moderation/useGroupReports';

import { CountBadge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';

export function GroupReportsRow({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: reports = [] } = useGroupReports(groupId);
  return (
    <ListRow
      icon="flag-outline"
      title={t('moderation.reports.title')}
      trailing={<CountBadge count={reports.length} />}
      hasChevron
      onPress={() => navigation.navigate('GroupReports', { groupId })}
    />
  );
}
