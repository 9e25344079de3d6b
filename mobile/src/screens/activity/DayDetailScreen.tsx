import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { parseLocalDate } from '@streamside/domain/dates/localDate';

import { JournalRow } from '@/components/journal/JournalRow';
import { NoteRow } from '@/components/notes/NoteRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import { useToday } from '@/hooks/core/useToday';
import { useOwnPosts } from '@/hooks/posts/useOwnPosts';
import { formatDate } from '@/i18n/dateText';
import type { ScreenProps } from '@/types/routes';

export function DayDetailScreen({ navigation, route }: ScreenProps<'DayDetail'>): ReactElement {
  const { t } = useTranslation();
  const { localDate } = route.params;
  const isToday = useToday() === localDate;
  const posts = useOwnPosts(({ publishedPosts }) => publishedPosts).filter(
    (post) => post.localDate === localDate,
  );
  const notes = useStore(useSession().notes.ownNotes).filter(
    (note) => note.serviceDate === localDate || note.localDates.includes(localDate),
  );
  const writeAction = {
    label: t('activity.writeToday'),
    onPress: () => navigation.navigate('MeditationComposer'),
  };

  return (
    <Screen>
      <StackHeader title={formatDate(parseLocalDate(localDate), 'fullDate')} />
      <ScrollView contentContainerStyle={styles.content}>
        {posts.map((post) => (
          <JournalRow key={post.id} post={post} />
        ))}
        {notes.map((note) => (
          <NoteRow key={note.id} note={note} />
        ))}
        {posts.length + notes.length === 0 && (
          <EmptyState
            title={t('activity.day.emptyTitle')}
            message={t('activity.day.emptyMessage')}
            actions={isToday ? [writeAction] : []}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xl },
});
