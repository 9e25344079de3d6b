import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import { formatCopyLabel } from '@/i18n/noteText';
import type { NoteEditor } from '@/stores/journal/noteEditorStore';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Marks a note that a conflict made, until the user has compared it with the original. */
export function NoteCopyNotice({ editor }: { editor: NoteEditor }): ReactElement | null {
  const { t } = useTranslation();
  const copiedAt = useStore(
    useSession().notes.recordsById,
    (notes) => notes[editor.getNoteId()]?.copiedAt,
  );
  if (!copiedAt) return null;
  return (
    <Notice
      icon="copy-outline"
      tone="warning"
      title={formatCopyLabel(copiedAt)}
      message={t('notes.copy.message')}
      action={
        <Button
          label={t('notes.copy.clear')}
          variant="outline"
          size="small"
          onPress={editor.clearCopyLabel}
        />
      }
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_GUTTER, marginBottom: SPACING.sm },
});
