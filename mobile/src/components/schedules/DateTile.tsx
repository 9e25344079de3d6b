import type { ReactElement } from 'react';
import { View } from 'react-native';

import { parseLocalDate } from '@streamside/domain/dates/localDate';

import { RADIUS, SIZE } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useScaledWidth } from '@/hooks/core/useTextScale';
import { formatDate } from '@/i18n/dateText';

import { AppText, Caption } from '../ui/AppText';
import { Icon } from '../ui/Icon';

/** The day and weekday at the start of a schedule row; a question mark without a `date`. */
export function DateTile({ date }: { date: string | undefined }): ReactElement {
  const styles = useStyles();
  const day = date === undefined ? undefined : parseLocalDate(date);
  return (
    <View style={[styles.tile, { width: useScaledWidth(SIZE.touchTarget) }]}>
      {day ? (
        <>
          <AppText variant="label" weight="bold">
            {day.getDate()}
          </AppText>
          <Caption numberOfLines={1}>{formatDate(day, 'shortWeekday')}</Caption>
        </>
      ) : (
        <Icon name="help-circle-outline" color="textSecondary" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 3,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surface,
  },
}));
