import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseLocalDate } from '@streamside/domain/dates/localDate';
import { getMonth } from '@streamside/domain/dates/month';
import type { Group } from '@streamside/domain/groups/group';
import { listReadingMonths, type ReadingDay } from '@streamside/domain/schedules/reading';
import {
  createSchedulePreview,
  type PreviewDay,
} from '@streamside/domain/schedules/schedulePreview';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { useAction } from '@/hooks/core/useAction';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useToday } from '@/hooks/core/useClock';
import { useDiscardGuard } from '@/hooks/core/useDiscardGuard';
import { useReadings } from '@/hooks/schedules/useReadings';
import { useSaveReadings } from '@/hooks/schedules/useSaveReadings';
import { formatDate } from '@/i18n/dateText';
import { formatPassageRefs } from '@/i18n/scheduleText';

import { ScheduleRow } from './ScheduleRow';
import { AppText, Caption } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { FieldMessage } from '../ui/FieldMessage';
import { Icon } from '../ui/Icon';
import { List } from '../ui/List';
import { InlineError } from '../ui/LoadStates';
import { OfflineBanner } from '../ui/OfflineBanner';
import { KeyboardScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

interface SchedulePreviewProps {
  title: string;
  group: Group;
  /** Must keep its identity while its days are the same. */
  days: ReadingDay[];
  /** The inputs that produce `days`. They scroll with the list. */
  children: ReactNode;
  /** Asks before the user leaves without saving. */
  hasUnsavedText?: boolean;
  /** Saving waits for it to resolve to true. */
  confirmSaving?(): Promise<boolean>;
}

function PreviewRow({
  day,
  isMonthStart,
}: {
  day: PreviewDay;
  isMonthStart: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const { date, passageRefs, title, replacedRefs, isEditable } = day;
  const isReplacing = replacedRefs.length > 0;
  const details = [
    title,
    isReplacing && t('schedules.preview.replaced', { reference: formatPassageRefs(replacedRefs) }),
  ];
  const status = isReplacing ? (
    <Badge label={t('schedules.preview.replaces')} tint={tints.thanks} />
  ) : (
    <Icon name="checkmark-circle" size={20} tintColor={tints.grace.foreground} />
  );
  return (
    <>
      {isMonthStart && (
        <Caption weight="semibold" style={styles.month}>
          {formatDate(parseLocalDate(date), 'monthYear')}
        </Caption>
      )}
      <ScheduleRow
        date={date}
        passageRefs={passageRefs}
        subtitle={
          isEditable ? details.filter(Boolean).join('\n') : t('schedules.preview.outOfRange')
        }
        isSubtitleError={!isEditable}
        trailing={isEditable && status}
      />
    </>
  );
}

/** A screen that shows each of `days` against the group's schedule, and saves them on request. */
export function SchedulePreview({
  title,
  group,
  days,
  children,
  hasUnsavedText = false,
  confirmSaving,
}: SchedulePreviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const saveReadings = useSaveReadings(group.id);
  const leaveScreen = useDiscardGuard(hasUnsavedText);
  const stored = useReadings([group], listReadingMonths(days.map(({ date }) => date)));
  const previewDays = useMemo(
    () => createSchedulePreview(days, stored.readings, today),
    [days, stored.readings, today],
  );
  const editableDays = previewDays.filter(({ isEditable }) => isEditable);

  const submit = useAction(
    async () => {
      await saveReadings(editableDays);
      const firstDate =
        (editableDays.find(({ date }) => date >= today) ?? editableDays[0])?.date ?? today;
      leaveScreen(() =>
        navigation.popTo('ReadingSchedule', { groupId: group.id, month: getMonth(firstDate) }),
      );
    },
    { errorDisplay: 'inline' },
  );

  async function handleSubmit(): Promise<void> {
    if (!confirmSaving || (await confirmSaving())) await submit.run();
  }

  return (
    <KeyboardScreen>
      <StackHeader title={title} />
      <OfflineBanner />
      <InlineError error={stored.error} onRetry={stored.retry} />
      <List
        data={previewDays}
        keyExtractor={({ date }) => date}
        renderItem={({ item, index }) => (
          <PreviewRow
            day={item}
            isMonthStart={getMonth(item.date) !== getMonth(previewDays[index - 1]?.date ?? '')}
          />
        )}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.inputs}>
            {children}
            {days.length > 0 && (
              <AppText role="heading" variant="subheading">
                {t('schedules.preview.count', { count: days.length })}
              </AppText>
            )}
          </View>
        }
      />
      <View style={styles.footer}>
        <FieldMessage errorMessage={submit.errorMessage} />
        <Button
          label={
            editableDays.length > 0
              ? t('schedules.preview.save', { count: editableDays.length })
              : t('common.save')
          }
          variant="accent"
          isBusy={submit.isPending}
          isDisabled={editableDays.length === 0 || !stored.isLoaded}
          onPress={handleSubmit}
        />
      </View>
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.lg },
  inputs: { gap: SPACING.lg },
  month: { paddingTop: SPACING.md },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.sm },
});
