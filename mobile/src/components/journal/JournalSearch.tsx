import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import {
  getItemDate,
  indexJournalItems,
  isSermonNote,
  listJournalItems,
  type JournalItem,
} from '@streamside/domain/journal/journalSearch';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import { useSearch } from '@/hooks/journal/useSearch';
import { useOwnPosts } from '@/hooks/posts/useOwnPosts';

import { EntryList } from './EntryList';
import { JournalRow } from './JournalRow';
import { NoteRow } from './NoteRow';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { OfflineBanner } from '../ui/OfflineBanner';
import { SearchField } from '../ui/SearchField';

const NO_ITEMS: JournalItem[] = [];

/** One search over the user's posts, sermon notes and follow-up notes. It needs no connection. */
export function JournalSearch({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { posts, notes, comments } = useSession();
  const ownPosts = useOwnPosts(({ publishedPosts }) => publishedPosts);
  const ownNotes = useStore(notes.ownNotes);
  const ownComments = useStore(comments.mirror.state);
  const items = useMemo(
    () => listJournalItems(ownPosts, ownNotes, Object.values(ownComments)),
    [ownPosts, ownNotes, ownComments],
  );
  const { input, setInput, query, results } = useSearch(items, indexJournalItems);

  useFocusEffect(
    useCallback(() => {
      void notes.mirror.syncRecords();
      void comments.mirror.syncRecords();
    }, [notes, comments]),
  );

  const renderItem = useCallback(
    (item: JournalItem) =>
      isSermonNote(item) ? (
        <NoteRow note={item} query={query} />
      ) : (
        <JournalRow post={item} query={query} />
      ),
    [query],
  );

  return (
    <>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          size={26}
          label={t('journal.closeSearch')}
          onPress={onClose}
        />
        <View style={styles.field}>
          <SearchField
            autoFocus
            placeholder={t('journal.search')}
            value={input}
            onChangeText={setInput}
          />
        </View>
      </View>
      <OfflineBanner />
      <EntryList
        label={t('journal.results')}
        mirror={posts.mirror}
        items={query ? results : NO_ITEMS}
        getLocalDate={getItemDate}
        renderEntry={renderItem}
        query={query}
        emptyState={
          <EmptyState
            icon="search"
            title={t('journal.searchHint.title')}
            message={t('journal.searchHint.message')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.sm,
    paddingRight: SCREEN_GUTTER,
  },
  field: { flex: 1 },
});
