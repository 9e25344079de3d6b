import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { listPreachers, suggestPreachers } from '@streamside/domain/journal/noteSearch';

import { SIZE, SPACING } from '@/constants/layout';
import { useSession } from '@/hooks/core/appContexts';
import type { NoteEditor } from '@/stores/journal/noteEditorStore';

import { NoteField } from './NoteField';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';

/** The preacher's name, with the names from recent notes to choose from. */
export function PreacherField({ editor }: { editor: NoteEditor }): ReactElement {
  const { ownNotes } = useSession().notes;
  // Read once, so that this note's own half-typed name is never suggested.
  const [preachers] = useState(() => listPreachers(ownNotes.getState()));
  const [isSuggesting, setIsSuggesting] = useState(editor.isNew);
  const input = useStore(editor.content, (content) => content.preacher);
  const suggestions = isSuggesting ? suggestPreachers(preachers, input) : [];

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.icon}>
          <Icon name="person-outline" size={20} color="textSecondary" />
        </View>
        <View style={styles.field}>
          <NoteField
            editor={editor}
            field="preacher"
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onFocus={() => setIsSuggesting(true)}
            onSubmitEditing={() => KeyboardController.setFocusTo('next')}
            style={styles.input}
          />
        </View>
      </View>
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map((preacher) => (
            <Button
              key={preacher}
              label={preacher}
              variant="outline"
              size="small"
              onPress={() => editor.updateContent({ preacher })}
              style={styles.suggestion}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  icon: { height: SIZE.button, justifyContent: 'center' },
  field: { flex: 1 },
  input: { minHeight: SIZE.button },
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  suggestion: { maxWidth: '100%', paddingHorizontal: SPACING.md },
});
