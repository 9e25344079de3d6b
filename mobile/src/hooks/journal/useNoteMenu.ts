import { useTranslation } from 'react-i18next';

import type { NoteEditor } from '@/stores/journal/noteEditorStore';
import { requestConfirmation, showMenu, showToast, type MenuAction } from '@/stores/overlayStore';

import { useAppNavigation } from '../core/useAppNavigation';

/** Returns the function that opens the note editor's menu. */
export function useNoteMenu(editor: NoteEditor): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('notes.deletion.title'),
      message: t('notes.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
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
    label: t('notes.deletion.action'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: confirmDeletion,
  };

  return () => {
    const hasPassage = editor.content.getState().passageRef !== null;
    showMenu({ actions: hasPassage ? [removePassageAction, deleteAction] : [deleteAction] });
  };
}
