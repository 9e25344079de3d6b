import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Group } from '@streamside/domain/groups/group';
import {
  BOOK_PACES,
  planBookReadings,
  type BookPlan,
} from '@streamside/domain/schedules/planBookReadings';
import { BOOKS, getBookTitle, type BookId } from '@streamside/domain/scripture/books';

import { GroupGate } from '@/components/groups/GroupGate';
import { SchedulePreview } from '@/components/schedules/SchedulePreview';
import { StartDateRow } from '@/components/schedules/StartDateRow';
import { WeekdayPicker } from '@/components/schedules/WeekdayPicker';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { ListRow } from '@/components/ui/ListRow';
import { RowCard } from '@/components/ui/RowCard';
import { SPACING } from '@/constants/layout';
import { useToday } from '@/hooks/core/useClock';
import { useLocale } from '@/hooks/core/useLocale';
import { showMenu } from '@/stores/overlayStore';
import type { ScreenProps } from '@/types/routes';

const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

function BookPlanner({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const [bookId, setBookId] = useState<BookId>();
  const [startDate, setStartDate] = useState(today);
  const [weekdays, setWeekdays] = useState(ALL_WEEKDAYS);
  const [pace, setPace] = useState<BookPlan['pace']>('verses');
  const days = useMemo(
    () => (bookId ? planBookReadings({ bookId, startDate, weekdays, pace }, locale) : []),
    [bookId, locale, pace, startDate, weekdays],
  );

  function openBookMenu(): void {
    showMenu({
      title: t('schedules.book.choose'),
      actions: BOOKS.map(({ id }) => ({
        label: getBookTitle(id, locale),
        isSelected: id === bookId,
        onPress: () => setBookId(id),
      })),
    });
  }

  return (
    <SchedulePreview title={t('schedules.book.action')} group={group} days={days}>
      <RowCard>
        <ListRow
          icon="book-outline"
          title={t('schedules.book.book')}
          value={bookId ? getBookTitle(bookId, locale) : t('schedules.book.choose')}
          hasChevron
          onPress={openBookMenu}
        />
        <StartDateRow date={startDate} onChange={setStartDate} />
      </RowCard>
      <View style={styles.field}>
        <AppText variant="secondary" weight="semibold">
          {t('schedules.book.weekdays')}
        </AppText>
        <WeekdayPicker weekdays={weekdays} onChange={setWeekdays} />
        {weekdays.length === 0 && (
          <FieldMessage errorMessage={t('schedules.book.weekdayRequired')} />
        )}
      </View>
      <View style={styles.field}>
        <AppText variant="secondary" weight="semibold">
          {t('schedules.book.pace')}
        </AppText>
        <View role="radiogroup" style={styles.chips}>
          {BOOK_PACES.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`schedules.book.${option}`)}
              isSelected={option === pace}
              onPress={() => setPace(option)}
            />
          ))}
        </View>
      </View>
    </SchedulePreview>
  );
}

export function ScheduleBookScreen({ route }: ScreenProps<'ScheduleBook'>): ReactElement {
  return (
    <GroupGate groupId={route.params.groupId}>{(group) => <BookPlanner group={group} />}</GroupGate>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
