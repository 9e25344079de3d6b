import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { indexNotes } from '@streamside/domain/journal/noteSearch';
import type { SermonNote } from '@streamside/domain/journal/sermonNote';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useSearch } from '@/hooks/journal/useSearch';

import { EntryList } from './EntryList';
import { NoteRow } from './NoteRow';
import { EmptyState } from '../ui/EmptyState';
import { FloatingButton } from '../ui/FloatingButton';
import { SearchField } from '../ui/SearchField';

const getServiceDate = (note: SermonNote): string => note.serviceDate;

export function NoteList(): ReactElement {
  const { t } = useTranslation();
  const { notes } = useSession();
  const navigation = useAppNavigation();
  const search = useSearch(useStore(notes.ownNotes), indexNotes);

  const renderNote = useCallback(
    (note: SermonNote) => <NoteRow note={note} query={search.query} />,
    [search.query],
  );
  const openNewNote = () => navigation.navigate('NoteEditor');

  return (
    <>
      <EntryList
        label={t('notes.title')}
        mirror={notes.mirror}
        items={search.results}
        getLocalDate={getServiceDate}
        query={search.query}
        renderEntry={renderNote}
        header={
          <View style={styles.search}>
            <SearchField
              placeholder={t('notes.search')}
              value={search.input}
              onChangeText={search.setInput}
            />
          </View>
        }
        emptyState={
          <EmptyState
            title={t('notes.empty.title')}
            message={t('notes.empty.message')}
            actions={[{ label: t('notes.empty.action'), onPress: openNewNote }]}
          />
        }
      />
      <FloatingButton label={t('notes.newNote')} onPress={openNewNote} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.lg },
});
