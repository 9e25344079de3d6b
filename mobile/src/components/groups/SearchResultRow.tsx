import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DirectoryEntry } from '@streamside/domain/groups/groupDirectory';

import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useGroup } from '@/hooks/groups/useMyGroups';

import { CancelRequestButton } from './CancelRequestButton';
import { GroupTile } from './GroupTile';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';

interface SearchResultProps {
  entry: DirectoryEntry;
  isRequested: boolean;
}

function ResultAction({ entry, isRequested }: SearchResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, name } = entry;

  if (useGroup(id)) {
    return (
      <Button
        label={t('groups.search.open')}
        accessibilityLabel={t('groups.search.openLabel', { name })}
        variant="outline"
        size="small"
        onPress={() => navigation.navigate('GroupDetail', { groupId: id })}
      />
    );
  }
  if (isRequested) return <CancelRequestButton groupId={id} name={name} />;
  return (
    <Button
      label={t('groups.requests.request')}
      accessibilityLabel={t('groups.requests.requestLabel', { name })}
      variant="accent"
      size="small"
      onPress={() => navigation.navigate('JoinRequest', entry)}
    />
  );
}

export function SearchResultRow({ entry, isRequested }: SearchResultProps): ReactElement {
  const { t } = useTranslation();
  const details = [isRequested ? t('groups.requests.requested') : '', entry.churchName];
  return (
    <ListRow
      title={entry.name}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<GroupTile groupId={entry.id} />}
      // The key keeps a recycled row from inheriting another group's busy state.
      controls={<ResultAction key={entry.id} entry={entry} isRequested={isRequested} />}
    />
  );
}
