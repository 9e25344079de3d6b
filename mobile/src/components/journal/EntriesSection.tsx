import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPersonalSpaceId } from '@streamside/domain/groups/group';
import {
  findMemory,
  JOURNAL_FILTERS,
  listEntries,
  type JournalFilter,
} from '@streamside/domain/journal/journalPosts';

import { TOPIC_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useToday } from '@/hooks/core/useClock';
import { useOwnPosts } from '@/hooks/posts/useOwnPosts';

import { DraftsRow } from './DraftsRow';
import { MemoryCard } from './MemoryCard';
import { PostEntryList } from './PostEntryList';
import { WriteButton } from '../posts/WriteButton';
import { Chip, ChipRow } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';

interface EntriesSectionProps {
  filter: JournalFilter;
  onChangeFilter(filter: JournalFilter): void;
}

/** Every post that the user wrote, shared or not. */
export function EntriesSection({ filter, onChangeFilter }: EntriesSectionProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const navigation = useAppNavigation();
  const today = useToday();
  const ownPosts = useOwnPosts(({ publishedPosts }) => publishedPosts);
  const memory = filter === 'all' ? findMemory(ownPosts, today) : null;
  const targetGroupId = getPersonalSpaceId(userId);

  function renderEmptyState(): ReactElement {
    if (filter === 'all' || filter === 'private') {
      const onPress = () => navigation.navigate('MeditationComposer', { targetGroupId });
      return (
        <EmptyState
          title={t(`journal.empty.${filter}.title`)}
          message={t(`journal.empty.${filter}.message`)}
          actions={[{ label: t('journal.empty.action'), onPress }]}
        />
      );
    }
    const onPress = () => onChangeFilter('all');
    return (
      <EmptyState
        icon={TOPIC_ICONS[filter]}
        title={t(`journal.emptyFilter.${filter}`)}
        actions={[{ label: t('journal.emptyFilter.action'), variant: 'outline', onPress }]}
      />
    );
  }

  return (
    <>
      <PostEntryList
        label={t('journal.entries')}

        items={listEntries(ownPosts, filter)}

        header={
          <View style={styles.header}>
            <ChipRow>
              {JOURNAL_FILTERS.map((option) => (
                <Chip
                  key={option}
                  role="radio"
                  icon={option === 'private' ? 'lock-closed' : undefined}
                  label={t(`journal.filters.${option}`)}
                  isSelected={option === filter}
                  onPress={() => onChangeFilter(option)}
                />
              ))}
            </ChipRow>
            <DraftsRow />
            {memory && <MemoryCard memory={memory} />}
          </View>
        }
        emptyState={renderEmptyState()}
      />
      <WriteButton targetGroupId={targetGroupId} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm },
});
