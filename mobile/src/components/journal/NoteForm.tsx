import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { findOverlongField, NOTE_TEXT_LIMITS } from '@streamside/domain/journal/noteContent';

import { RADIUS, SCREEN_GUTTER, SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useFlushOnExit } from '@/hooks/core/useFlushOnExit';
import { useNoteMenu } from '@/hooks/journal/useNoteMenu';
import type { NoteEditor } from '@/stores/journal/noteEditorStore';

import { NoteCopyNotice } from './NoteCopyNotice';
import { NoteField } from './NoteField';
import { NoteFooter } from './NoteFooter';
import { NotePassage } from './NotePassage';
import { PreacherField } from './PreacherField';
import { ServiceChips } from './ServiceChips';
import { Divider } from '../ui/Divider';
import { IconButton } from '../ui/IconButton';
import { KeyboardScrollArea } from '../ui/KeyboardScrollArea';
import { Notice } from '../ui/Notice';
import { SaveStatus } from '../ui/SaveStatus';
import { StackHeader } from '../ui/StackHeader';

export function NoteForm({ editor }: { editor: NoteEditor }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openMenu = useNoteMenu(editor);
  const overlongField = useStore(editor.content, findOverlongField);
  useEffect(() => editor.close, [editor]);
  useEffect(() => editor.watchChanges(), [editor]);
  useFlushOnExit(editor.flushChanges);

  return (
    <>
      <StackHeader
        title={t('notes.editor.title')}
        subtitle={
          <SaveStatus
            autosave={editor.autosave}
            savedLabel={overlongField && t('common.saveState.savedLocally')}
          />
        }
        trailing={
          <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={openMenu} />
        }
      />
      {overlongField && (
        <Notice
          icon="alert-circle-outline"
          tone="danger"
          message={t('notes.editor.tooLong', {
            field: t(`notes.fields.${overlongField}`),
            maxLength: NOTE_TEXT_LIMITS[overlongField],
          })}
          style={styles.notice}
        />
      )}
      <NoteCopyNotice editor={editor} />
      <KeyboardScrollArea footer={<NoteFooter editor={editor} />}>
        <View style={styles.details}>
          <ServiceChips editor={editor} />
          <NoteField
            editor={editor}
            field="title"
            variant="title"
            multiline
            scrollEnabled={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => KeyboardController.setFocusTo('next')}
            style={styles.title}
          />
          <View style={styles.card}>
            <PreacherField editor={editor} />
            <Divider />
            <NotePassage editor={editor} />
          </View>
        </View>
        <NoteField
          editor={editor}
          field="body"
          multiline
          scrollEnabled={false}
          placeholder={t('notes.editor.bodyPrompt')}
          style={styles.body}
        />
      </KeyboardScrollArea>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: { marginHorizontal: SCREEN_GUTTER, marginBottom: SPACING.xs },
  details: { gap: SPACING.sm },
  title: { minHeight: SIZE.touchTarget, marginTop: SPACING.sm },
  card: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  // A tap anywhere in the blank page starts the body.
  body: { minHeight: 360 },
}));
