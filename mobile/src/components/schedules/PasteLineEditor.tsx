import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LINE_BREAK_PATTERN } from '@streamside/domain/schedules/scheduleLines';
import type { PreviewProblem } from '@streamside/domain/schedules/schedulePreview';

import { SPACING } from '@/constants/layout';
import { describeScheduleProblem } from '@/i18n/scheduleText';

import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';

interface PasteLineEditorProps {
  text: string;
  lineNumber: number;
  problems: PreviewProblem[];
  onChangeText(text: string): void;
  onClose(): void;
}

/** Edits one line of `text`. Each keystroke applies, so the preview and the message follow it. */
export function PasteLineEditor({
  text,
  lineNumber,
  problems,
  onChangeText,
  onClose,
}: PasteLineEditorProps): ReactElement {
  const { t } = useTranslation();
  const lines = text.split(LINE_BREAK_PATTERN);
  const problem = problems.find((other) => other.lineNumber === lineNumber);

  function replaceLine(nextLines: string[]): void {
    onChangeText(
      [...lines.slice(0, lineNumber - 1), ...nextLines, ...lines.slice(lineNumber)].join('\n'),
    );
  }

  function removeLine(): void {
    replaceLine([]);
    onClose();
  }

  return (
    <>
      <TextField
        label={t('schedules.paste.line', { lineNumber })}
        value={lines[lineNumber - 1]}
        errorMessage={problem && describeScheduleProblem(problem)}
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(line) => replaceLine([line])}
        onSubmitEditing={onClose}
      />
      <View style={styles.actions}>
        <Button
          label={t('schedules.paste.removeLine')}
          variant="outline"
          size="small"
          onPress={removeLine}
        />
        <Button label={t('common.done')} size="small" onPress={onClose} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
});
