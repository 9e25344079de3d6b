import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseLocalDate } from '@streamside/domain/dates/localDate';
import { getMonth } from '@streamside/domain/dates/month';
import type { Group } from '@streamside/domain/groups/group';
import { listReadingMonths, type ReadingDay } from '@streamside/domain/schedules/reading';
import {
  createSchedulePreview,
  isPreviewProblem,
  mergePreviewItems,
  type PreviewItem,
  type PreviewProblem,
} from '@streamside/domain/schedules/schedulePreview';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useAction } from '@/hooks/core/useAction';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useToday } from '@/hooks/core/useClock';
import { useDiscardGuard } from '@/hooks/core/useDiscardGuard';
import { useReadings } from '@/hooks/schedules/useReadings';
import { useSaveReadings } from '@/hooks/schedules/useSaveReadings';
import { formatDate } from '@/i18n/dateText';

import { PreviewHeading } from './PreviewHeading';
import { PreviewDayRow, PreviewProblemRow } from './PreviewRows';
import { Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { FieldMessage } from '../ui/FieldMessage';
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
  /** Listed among the days. Must keep its identity like `days`. */
  problems?: PreviewProblem[];
  onFixLine?(lineNumber: number): void;
  /** Shown above the keyboard, instead of the Save button. */
  lineEditor?: ReactNode;
  /** Asks before the user leaves without saving. */
  hasUnsavedText?: boolean;
  /** Saving waits for it to resolve to true. */
  confirmSaving?(): Promise<boolean>;
}

const NO_PROBLEMS: PreviewProblem[] = [];

function getItemKey(item: PreviewItem): string {
  return isPreviewProblem(item) ? `${item.lineNumber}-${item.reason}` : item.date;
}

/** A screen that shows each of `days` against the group's schedule, and saves them on request. */
export function SchedulePreview({
  title,
  group,
  days,
  children,
  problems = NO_PROBLEMS,
  onFixLine,
  lineEditor,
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
  const items = useMemo(() => mergePreviewItems(previewDays, problems), [previewDays, problems]);
  const listRef = useRef<FlashListRef<PreviewItem>>(null);
  const isEditingLine = lineEditor !== undefined;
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

  function scrollToFirstProblem(): void {
    void listRef.current?.scrollToIndex({
      index: items.findIndex(isPreviewProblem),
      animated: true,
    });
  }

  function renderItem({ item, index }: ListRenderItemInfo<PreviewItem>): ReactElement {
    const isMonthStart = getMonth(item.date) !== getMonth(items[index - 1]?.date ?? '');
    return (
      <>
        {isMonthStart && (
          <Caption weight="semibold" style={styles.month}>
            {formatDate(parseLocalDate(item.date), 'monthYear')}
          </Caption>
        )}
        {isPreviewProblem(item) ? (
          <PreviewProblemRow
            problem={item}
            isDisabled={isEditingLine}
            onFix={() => onFixLine?.(item.lineNumber)}
          />
        ) : (
          <PreviewDayRow day={item} />
        )}
      </>
    );
  }

  return (
    <KeyboardScreen>
      <StackHeader title={title} />
      <OfflineBanner />
      <InlineError error={stored.error} onRetry={stored.retry} />
      <List
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.inputs}>
            {children}
            {items.length > 0 && (
              <PreviewHeading
                dayCount={days.length}
                isParsed={onFixLine !== undefined}
                problemCount={problems.length}
                onShowProblem={scrollToFirstProblem}
              />
            )}
          </View>
        }
      />
      {isEditingLine && <Divider />}
      <View style={styles.footer}>
        {lineEditor ?? (
          <>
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
          </>
        )}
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
