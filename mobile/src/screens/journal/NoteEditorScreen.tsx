import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteForm } from '@/components/journal/NoteForm';
import { UnavailableState } from '@/components/ui/LoadStates';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useSession } from '@/hooks/core/appContexts';
import { createNoteEditor } from '@/stores/journal/noteEditorStore';
import type { ScreenProps } from '@/types/routes';

export function NoteEditorScreen({ route, navigation }: ScreenProps<'NoteEditor'>): ReactElement {
  const { t } = useTranslation();
  const { notes } = useSession();
  const [editor] = useState(() => createNoteEditor(notes, route.params?.noteId));

  // A new note's route gets its id too, so that the reader can find the open editor.
  useEffect(() => {
    if (editor?.isNew) navigation.setParams({ noteId: editor.getNoteId() });
  }, [editor, navigation]);

  return (
    <Screen>
      {editor ? (
        <NoteForm editor={editor} />
      ) : (
        <>
          <StackHeader />
          <UnavailableState
            title={t('notes.unavailable.title')}
            message={t('notes.unavailable.message')}
          />
        </>
      )}
    </Screen>
  );
}
