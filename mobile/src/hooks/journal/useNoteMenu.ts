import { useTranslation } from 'react-i18next';

import type { NoteEditor } from '@/stores/journal/noteEditorStore';
import { showMenu, showToast, type MenuAction } from '@/stores/overlayStore';

import { createDeleteAction } from '../core/menuActions';
import { useAppNavigation } from '../core/useAppNavigation';

/** Returns the function that opens the note editor's menu. */
export function useNoteMenu(editor: NoteEditor): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function deleteNote(): void {
    editor.deleteNote();
    showToast(t('notes.deletion.done'));
    navigation.goBack();
  }

  const removePassageAction: MenuAction = {
    label: t('notes.editor.removePassage'),
    icon: 'book-outline',
    onPress: () => editor.updateContent({ passageRef: null, passageLocale: null }),
  };
  const deleteAction: MenuAction = {
    ...createDeleteAction(t('notes.deletion.title'), t('notes.deletion.message'), deleteNote),
    label: t('notes.deletion.action'),
  };

  return () => {
    const hasPassage = editor.content.getState().passageRef !== null;
    showMenu({ actions: hasPassage ? [removePassageAction, deleteAction] : [deleteAction] });
  };
}
