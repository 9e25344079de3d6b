import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SermonNote } from '@streamside/domain/journal/sermonNote';
import { createExcerpt } from '@streamside/domain/search/excerpt';
import type { SearchQuery } from '@streamside/domain/search/searchQuery';

import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useBackupState } from '@/hooks/journal/useBackupState';
import { formatCopyLabel } from '@/i18n/noteText';

import { DateColumn } from './DateColumn';
import { EntryRow } from './EntryRow';
import { HighlightedPassage, HighlightedText } from './HighlightedText';
import { AppText } from '../ui/AppText';
import { IconCaption } from '../ui/IconCaption';

const SEPARATOR = ' · ';

interface NoteRowProps {
  note: SermonNote;
  query?: SearchQuery | null;
}

export const NoteRow = memo(function NoteRow({ note, query = null }: NoteRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const backupState = useBackupState(note);
  const excerpt = createExcerpt(note.body, query);

  return (
    <EntryRow
      tile={<DateColumn localDate={note.serviceDate} />}
      onPress={() => navigation.navigate('NoteEditor', { noteId: note.id })}
    >
      <AppText variant="label" color={note.title ? 'text' : 'textSecondary'} numberOfLines={2}>
        {note.title ? <HighlightedText text={note.title} query={query} /> : t('notes.untitled')}
      </AppText>
      <AppText variant="caption" weight="semibold" color="accent" numberOfLines={3}>
        {t(`notes.serviceTypes.${note.serviceType}`)}
        {note.passageRef && SEPARATOR}
        {note.passageRef && <HighlightedPassage passageRef={note.passageRef} query={query} />}
        {note.preacher !== '' && SEPARATOR}
        <HighlightedText text={note.preacher} query={query} />
      </AppText>
      {excerpt !== '' && (
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          <HighlightedText text={excerpt} query={query} />
        </AppText>
      )}
      {note.copiedAt !== null && (
        <IconCaption icon="copy-outline" weight="semibold" text={formatCopyLabel(note.copiedAt)} />
      )}
      {backupState && (
        <IconCaption
          icon={backupState === 'waiting' ? 'time-outline' : 'alert-circle-outline'}
          color={backupState === 'waiting' ? 'textSecondary' : 'danger'}
          text={t(`notes.backup.${backupState}`)}
        />
      )}
    </EntryRow>
  );
});
