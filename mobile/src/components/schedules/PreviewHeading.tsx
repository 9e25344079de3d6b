import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';

import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';

interface PreviewHeadingProps {
  dayCount: number;
  /** The days were found in a text, not planned or copied. */
  isParsed: boolean;
  problemCount: number;
  onShowProblem(): void;
}

export function PreviewHeading({
  dayCount,
  isParsed,
  problemCount,
  onShowProblem,
}: PreviewHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const problemLabel = t('schedules.paste.problemCount', { count: problemCount });
  return (
    <View style={styles.row}>
      {dayCount > 0 && (
        <AppText role="heading" variant="subheading">
          {t(isParsed ? 'schedules.preview.foundCount' : 'schedules.preview.count', {
            count: dayCount,
          })}
        </AppText>
      )}
      {problemCount > 0 && (
        <Touchable aria-label={problemLabel} onPress={onShowProblem} style={styles.problems}>
          <Badge
            icon="alert-circle"
            label={problemLabel}
            tint={{ foreground: colors.danger, background: colors.dangerSurface }}
          />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  problems: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
});
