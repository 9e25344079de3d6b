import { isSunday } from 'date-fns/isSunday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { parseLocalDate } from '@streamside/domain/dates/localDate';

import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { formatDate } from '@/i18n/dateText';

import { AppText, Caption } from '../ui/AppText';

const COLUMN_WIDTH = 36;

export function DateColumn({ localDate }: { localDate: string }): ReactElement {
  const { t } = useTranslation();
  const date = parseLocalDate(localDate);
  const weekday = isSunday(date) ? t('notes.sundayAbbreviation') : formatDate(date, 'shortWeekday');
  return (
    <View style={useStyles().column}>
      <Caption>{weekday}</Caption>
      <AppText variant="heading">{date.getDate()}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ textScale }) => ({
  column: { minWidth: COLUMN_WIDTH * textScale, alignItems: 'center', gap: 2 },
}));
