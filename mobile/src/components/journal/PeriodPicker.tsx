import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseLocalDate, toLocalDate } from '@streamside/domain/dates/localDate';
import {
  getPresetPeriod,
  PERIOD_PRESETS,
  type Period,
  type PeriodPreset,
} from '@streamside/domain/journal/period';

import { CHIP_HIT_SLOP, SPACING } from '@/constants/layout';
import { useToday } from '@/hooks/core/useClock';
import { formatDate } from '@/i18n/dateText';

import { Chip } from '../ui/Chip';
import { DateTimeRow } from '../ui/DateTimeRow';
import { RowCard } from '../ui/RowCard';

interface PeriodPickerProps {
  period: Period;
  onChange(period: Period): void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [isCustom, setIsCustom] = useState(() => !PERIOD_PRESETS.some(matchesPreset));

  function selectPreset(preset: PeriodPreset): void {
    setIsCustom(false);
    onChange(getPresetPeriod(preset, today));
  }

  function selectCustom(): void {
    setIsCustom(true);
    onChange({ startDate: getPresetPeriod('lastMonth', today).startDate, endDate: today });
  }

  /** The other bound follows, so that the period is never reversed. */
  function changeBound(bound: keyof Period, localDate: string): void {
    const next = { ...period, [bound]: localDate };
    onChange(next.startDate <= next.endDate ? next : { startDate: localDate, endDate: localDate });
  }

  function matchesPreset(preset: PeriodPreset): boolean {
    const { startDate, endDate } = getPresetPeriod(preset, today);
    return startDate === period.startDate && endDate === period.endDate;
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('entry.period.title')} style={styles.presets}>
        {PERIOD_PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={t(`entry.period.${preset}`)}
            isSelected={!isCustom && matchesPreset(preset)}
            onPress={() => selectPreset(preset)}
          />
        ))}
        <Chip
          role="radio"
          label={t('entry.period.custom')}
          isSelected={isCustom}
          onPress={selectCustom}
        />
      </View>
      {isCustom && (
        <RowCard>
          {(['startDate', 'endDate'] as const).map((bound) => (
            <DateTimeRow
              key={bound}
              mode="date"
              title={t(`entry.period.${bound}`)}
              value={parseLocalDate(period[bound])}
              valueText={formatDate(parseLocalDate(period[bound]), 'fullDate')}
              onChange={(date) => changeBound(bound, toLocalDate(date))}
            />
          ))}
        </RowCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: 2 * CHIP_HIT_SLOP.top,
    paddingVertical: SPACING.xs,
  },
});
