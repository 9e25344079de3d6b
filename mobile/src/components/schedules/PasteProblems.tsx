import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ParsedSchedule } from '@streamside/domain/schedules/parseReadingSchedule';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { describeReferenceError } from '@/i18n/referenceText';

import { AppText, Caption } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { TextField } from '../ui/TextField';

const MAX_VISIBLE_COUNT = 10;

type Problem = ParsedSchedule['problems'][number];

interface ProblemRowProps {
  problem: Problem;
  line: string;
  /** Null removes the line. */
  onChangeLine(line: string | null): void;
}

function ProblemRow({ problem, line, onChangeLine }: ProblemRowProps): ReactElement {
  const { t } = useTranslation();
  const [editedLine, setEditedLine] = useState<string | null>(null);
  const { lineNumber } = problem;
  const label = t('schedules.paste.line', { lineNumber });
  const message =
    problem.reason === 'chapterOutOfRange' || problem.reason === 'verseOutOfRange'
      ? describeReferenceError(problem)
      : t(`schedules.problems.${problem.reason}`);

  if (editedLine === null) {
    return (
      <View style={styles.row}>
        <View style={styles.texts}>
          <Caption>{label}</Caption>
          <AppText variant="label" numberOfLines={2}>
            {line.trim()}
          </AppText>
          <AppText variant="secondary" color="danger">
            {message}
          </AppText>
        </View>
        <Button
          label={t('schedules.paste.fix')}
          accessibilityLabel={t('schedules.paste.fixLabel', { lineNumber })}
          variant="outline"
          size="small"
          onPress={() => setEditedLine(line)}
        />
      </View>
    );
  }

  function applyEdit(): void {
    onChangeLine(editedLine);
    setEditedLine(null);
  }

  return (
    <View style={styles.editor}>
      <TextField
        label={label}
        value={editedLine}
        errorMessage={message}
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setEditedLine}
        onSubmitEditing={applyEdit}
      />
      <View style={styles.actions}>
        <Button
          label={t('schedules.paste.removeLine')}
          variant="outline"
          size="small"
          onPress={() => onChangeLine(null)}
        />
        <Button label={t('common.done')} size="small" onPress={applyEdit} />
      </View>
    </View>
  );
}

interface PasteProblemsProps {
  text: string;
  problems: Problem[];
  onChangeText(text: string): void;
}

/** Each line of `text` that could not be placed, with an editor for that line. */
export function PasteProblems({ text, problems, onChangeText }: PasteProblemsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const lines = text.split(/\r\n?|\n/);

  function changeLine(lineIndex: number, nextLine: string | null): void {
    onChangeText(
      lines.flatMap((line, index) => (index === lineIndex ? (nextLine ?? []) : line)).join('\n'),
    );
  }

  return (
    <View>
      <View style={styles.badge}>
        <Badge
          icon="alert-circle"
          label={t('schedules.paste.problemCount', { count: problems.length })}
          tint={{ foreground: colors.danger, background: colors.dangerSurface }}
        />
      </View>
      {problems.slice(0, MAX_VISIBLE_COUNT).map((problem) => {
        const lineIndex = problem.lineNumber - 1;
        const line = lines[lineIndex] ?? '';
        return (
          <View key={`${lineIndex}-${problem.reason}-${line}`}>
            <ProblemRow
              problem={problem}
              line={line}
              onChangeLine={(nextLine) => changeLine(lineIndex, nextLine)}
            />
            <Divider />
          </View>
        );
      })}
      {problems.length > MAX_VISIBLE_COUNT && (
        <Caption style={styles.more}>
          {t('schedules.paste.moreProblems', { count: problems.length - MAX_VISIBLE_COUNT })}
        </Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
  editor: { gap: SPACING.sm, paddingVertical: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
  more: { paddingTop: SPACING.sm },
});
