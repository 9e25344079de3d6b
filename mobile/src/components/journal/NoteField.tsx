import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { NOTE_TEXT_LIMITS, type NoteTextField } from '@streamside/domain/journal/noteContent';

import type { NoteEditor } from '@/stores/journal/noteEditorStore';

import { AppTextInput, type AppTextInputProps } from '../ui/AppTextInput';
import { FieldMessage } from '../ui/FieldMessage';

interface NoteFieldProps extends AppTextInputProps {
  editor: NoteEditor;
  field: NoteTextField;
}

/** One text of the note, with its counter. Typing renders only this field. */
export function NoteField({ editor, field, ...inputProps }: NoteFieldProps): ReactElement {
  const { t } = useTranslation();
  const text = useStore(editor.content, (content) => content[field]);
  const label = t(`notes.fields.${field}`);
  return (
    <View>
      <AppTextInput
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={(nextText) => editor.updateContent({ [field]: nextText })}
        {...inputProps}
      />
      <FieldMessage text={text} maxLength={NOTE_TEXT_LIMITS[field]} />
    </View>
  );
}
