import { useState, type ReactElement } from 'react';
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
  onSubmit(text: string): void;
}

/** Edits one line of `text`. It submits once, since each change of `text` parses every line. */
export function PasteLineEditor({
  text,
  lineNumber,
  problems,
  onSubmit,
}: PasteLineEditorProps): ReactElement {
  const { t } = useTranslation();
  const lines = text.split(LINE_BREAK_PATTERN);
  const [line, setLine] = useState(lines[lineNumber - 1] ?? '');
  const problem = problems.find((other) => other.lineNumber === lineNumber);

  function replaceLine(nextLines: string[]): void {
    onSubmit(
      [...lines.slice(0, lineNumber - 1), ...nextLines, ...lines.slice(lineNumber)].join('\n'),
    );
  }

  return (
    <>
      <TextField
        label={t('schedules.paste.line', { lineNumber })}
        value={line}
        errorMessage={problem && describeScheduleProblem(problem)}
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setLine}
        onSubmitEditing={() => replaceLine([line])}
      />
      <View style={styles.actions}>
        <Button
          label={t('schedules.paste.removeLine')}
          variant="outline"
          size="small"
          onPress={() => replaceLine([])}
        />
        <Button label={t('common.done')} size="small" onPress={() => replaceLine([line])} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
});
