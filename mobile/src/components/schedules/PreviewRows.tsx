import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PreviewDay, PreviewProblem } from '@streamside/domain/schedules/schedulePreview';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { useIsCompactLayout } from '@/hooks/core/useTextScale';
import { describeScheduleProblem, formatPassageRefs } from '@/i18n/scheduleText';

import { DateTile } from './DateTile';
import { ScheduleRow } from './ScheduleRow';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';

/** In a compact layout, an icon leaves the row's width to the reference. */
function ReplacementBadge(): ReactElement {
  const { t } = useTranslation();
  const { tints } = useTheme();
  return useIsCompactLayout() ? (
    <Icon name="sync-circle" size={20} tintColor={tints.thanks.foreground} />
  ) : (
    <Badge label={t('schedules.preview.replaces')} tint={tints.thanks} />
  );
}

export function PreviewDayRow({ day }: { day: PreviewDay }): ReactElement {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const { date, passageRefs, title, replacedRefs, isEditable } = day;
  const isReplacing = replacedRefs.length > 0;
  const details = [
    title,
    isReplacing && t('schedules.preview.replaced', { reference: formatPassageRefs(replacedRefs) }),
  ];
  const status = isReplacing ? (
    <ReplacementBadge />
  ) : (
    <Icon name="checkmark-circle" size={20} tintColor={tints.grace.foreground} />
  );
  return (
    <ScheduleRow
      date={date}
      passageRefs={passageRefs}
      subtitle={isEditable ? details.filter(Boolean).join('\n') : t('schedules.preview.outOfRange')}
      isSubtitleError={!isEditable}
      trailing={isEditable && status}
    />
  );
}

interface PreviewProblemRowProps {
  problem: PreviewProblem;
  isDisabled: boolean;
  onFix(): void;
}

export function PreviewProblemRow({
  problem,
  isDisabled,
  onFix,
}: PreviewProblemRowProps): ReactElement {
  const { t } = useTranslation();
  const { lineNumber, line, date, hasOwnDate } = problem;
  return (
    <View style={styles.row}>
      <DateTile date={hasOwnDate ? date : undefined} />
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={4}>
          {line.trim()}
        </AppText>
        <AppText variant="secondary" color="danger">
          {describeScheduleProblem(problem)}
        </AppText>
      </View>
      <Button
        label={t('schedules.paste.fix')}
        accessibilityLabel={t('schedules.paste.fixLabel', { lineNumber })}
        variant="outline"
        size="small"
        isDisabled={isDisabled}
        onPress={onFix}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  texts: { flex: 1 },
});
