import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseMonth } from '@streamside/domain/dates/month';

import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { formatDate } from '@/i18n/dateText';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

interface MonthPickerProps {
  /** As `yyyy-MM`. Null closes the picker. */
  selectedMonth: string | null;
  /** The months that can be chosen, latest first. Called only once the picker has opened. */
  listMonths(): string[];
  onSelect(month: string): void;
  onClose(): void;
}

/** A month's name, as the button that opens a `MonthPicker`. */
export function MonthHeading({ month, onPress }: { month: string; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      accessibilityHint={t('journal.chooseMonth')}
      onPress={() => onPress()}
      style={styles.heading}
    >
      <AppText variant="subheading" style={styles.headingText}>
        {formatDate(parseMonth(month), 'monthYear')}
      </AppText>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}

function MonthGrid({
  selectedMonth,
  listMonths,
  onSelect,
}: Omit<MonthPickerProps, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const months = new Set(listMonths());
  const years = [...new Set([...months].map((month) => month.slice(0, 4)))];
  const [year, setYear] = useState(selectedMonth?.slice(0, 4) ?? years[0]);
  const laterYear = years[years.indexOf(year ?? '') - 1];
  const earlierYear = years[years.indexOf(year ?? '') + 1];

  return (
    <>
      <View style={styles.years}>
        <IconButton
          icon="chevron-back"
          label={t('journal.previousYear')}
          isDisabled={!earlierYear}
          onPress={() => setYear(earlierYear)}
        />
        <AppText variant="subheading" aria-live="polite">
          {t('journal.year', { year })}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('journal.nextYear')}
          isDisabled={!laterYear}
          onPress={() => setYear(laterYear)}
        />
      </View>
      <View style={styles.grid}>
        {MONTH_NUMBERS.map((number) => `${year}-${number}`).map((month) => {
          const isSelected = month === selectedMonth;
          return (
            <Touchable
              key={month}
              aria-label={formatDate(parseMonth(month), 'monthYear')}
              aria-selected={isSelected}
              disabled={!months.has(month)}
              onPress={() => onSelect(month)}
              style={[
                styles.month,
                months.has(month) && styles.available,
                isSelected && styles.selected,
              ]}
            >
              <AppText variant="label" color={isSelected ? 'onAccent' : 'text'}>
                {formatDate(parseMonth(month), 'month')}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

export function MonthPicker({ onClose, ...gridProps }: MonthPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={gridProps.selectedMonth !== null}
      title={t('journal.chooseMonth')}
      onClose={onClose}
    >
      <MonthGrid {...gridProps} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: {
    minHeight: SIZE.touchTarget,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: SPACING.lg,
  },
  headingText: { flexShrink: 1 },
  years: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.sm },
  month: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: SIZE.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  available: { backgroundColor: colors.surface },
  selected: { backgroundColor: colors.accent },
}));
