import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import type { Post } from '@streamside/domain/posts/post';

import { TOPIC_ICONS } from '@/constants/icons';
import { useSession } from '@/hooks/core/appContexts';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useJournal } from '@/hooks/journal/useJournal';

import { EntryList } from './EntryList';
import { JournalHeader } from './JournalHeader';
import { JournalRow } from './JournalRow';
import { WriteButton } from '../posts/WriteButton';
import { EmptyState } from '../ui/EmptyState';

export function PersonalSpaceList(): ReactElement {
  const { t } = useTranslation();
  const { userId, posts } = useSession();
  const navigation = useAppNavigation();
  const journal = useJournal();
  const { filter, search } = journal;
  const targetGroupId = getPersonalSpaceId(userId);

  const renderPost = useCallback(
    (post: Post) => <JournalRow post={post} query={search.query} hasMonth={filter === 'prayer'} />,
    [search.query, filter],
  );

  function renderEmptyState(): ReactElement {
    if (filter !== 'all') {
      const onPress = () => journal.setFilter('all');
      return (
        <EmptyState
          icon={TOPIC_ICONS[filter]}
          title={t(`journal.emptyFilter.${filter}`)}
          actions={[{ label: t('journal.emptyFilter.action'), variant: 'outline', onPress }]}
        />
      );
    }
    const onPress = () => navigation.navigate('MeditationComposer', { targetGroupId });
    return (
      <EmptyState
        title={t('journal.empty.title')}
        message={t('journal.empty.message')}
        actions={[{ label: t('journal.empty.action'), onPress }]}
      />
    );
  }

  return (
    <>
      <EntryList
        label={t('common.personalSpace')}
        mirror={posts.mirror}
        rows={journal.rows}
        search={search}
        renderEntry={renderPost}
        header={<JournalHeader journal={journal} />}
        emptyState={renderEmptyState()}
      />
      <WriteButton targetGroupId={targetGroupId} />
    </>
  );
}
