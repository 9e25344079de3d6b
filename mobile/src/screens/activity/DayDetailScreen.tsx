import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { parseLocalDate } from '@streamside/domain/dates/localDate';

import { JournalRow } from '@/components/journal/JournalRow';
import { NoteRow } from '@/components/journal/NoteRow';
import { DividedRows } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { PendingState } from '@/components/ui/LoadStates';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import { useToday } from '@/hooks/core/useClock';
import { useOwnPosts } from '@/hooks/posts/useOwnPosts';
import { formatDate } from '@/i18n/dateText';
import { getActivitySummaryQuery } from '@/services/activity/activitySummary';
import type { ScreenProps } from '@/types/routes';

export function DayDetailScreen({ navigation, route }: ScreenProps<'DayDetail'>): ReactElement {
  const { t } = useTranslation();
  const { localDate } = route.params;
  const session = useSession();
  const postStatus = useStore(session.posts.mirror.status);
  const noteStatus = useStore(session.notes.mirror.status);
  const isAttended = useQuery(getActivitySummaryQuery(session)).data?.attendanceDates.includes(
    localDate,
  );
  const isToday = useToday() === localDate;
  const posts = useOwnPosts(({ publishedPosts }) => publishedPosts).filter(
    (post) => post.localDate === localDate,
  );
  const notes = useStore(session.notes.ownNotes).filter(
    (note) => note.serviceDate === localDate || note.localDates.includes(localDate),
  );
  const writeAction = {
    label: t('activity.writeToday'),
    onPress: () => navigation.navigate('MeditationComposer'),
  };

  function syncMirrors(): void {
    void session.posts.mirror.syncRecords();
    void session.notes.mirror.syncRecords();
  }

  function renderEmptyDay(): ReactElement {
    if (!postStatus.isComplete || !noteStatus.isComplete) {
      return (
        <PendingState error={postStatus.syncError ?? noteStatus.syncError} onRetry={syncMirrors} />
      );
    }
    return (
      <EmptyState
        title={t(isAttended ? 'activity.day.deletedTitle' : 'activity.day.emptyTitle')}
        message={t(isAttended ? 'activity.day.deletedMessage' : 'activity.day.emptyMessage')}
        actions={isToday ? [writeAction] : []}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={formatDate(parseLocalDate(localDate), 'fullDate')} />
      <ScrollView contentContainerStyle={styles.content}>
        <DividedRows>
          {posts.map((post) => (
            <JournalRow key={post.id} post={post} />
          ))}
          {notes.map((note) => (
            <NoteRow key={note.id} note={note} />
          ))}
        </DividedRows>
        {posts.length + notes.length === 0 && renderEmptyDay()}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xl },
});
