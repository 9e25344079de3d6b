import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import {
  createEmptyMonthCounts,
  type MonthCounts,
} from '@streamside/domain/activity/activityCounts';
import { getMonth, parseMonth, shiftMonth } from '@streamside/domain/dates/month';

import { CHART_COLORS } from '@/constants/colors';
import { RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { FONTS } from '@/constants/typography';
import type { ActivityRecord } from '@/hooks/activity/useActivity';
import { useTheme } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { formatDate } from '@/i18n/dateText';

import { AppText, Caption } from '../ui/AppText';
import { Card } from '../ui/Card';

const SERIES = ['meditations', 'lifePosts', 'attendanceDays'] as const;
const MONTH_OFFSETS = [-5, -4, -3, -2, -1, 0];
const AXIS_WIDTH = 26;
const CHART_HEIGHT = 120;
const SECTION_COUNT = 2;
const BAR_GAP = 3;

interface MonthlyChartProps {
  activity: ActivityRecord;
  /** The last month of the chart, whose counts the cards show. */
  month: string;
}

function SeriesLabel({ name }: { name: (typeof SERIES)[number] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const backgroundColor = CHART_COLORS[useTheme().colorScheme][name];
  return (
    <View style={styles.legendLabel}>
      <View style={[styles.dot, { backgroundColor }]} />
      <Caption>{t(`activity.series.${name}`)}</Caption>
    </View>
  );
}

export function MonthlyChart({ activity, month }: MonthlyChartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const plotWidth = useWindowDimensions().width - 2 * SCREEN_GUTTER - AXIS_WIDTH;
  const seriesColors = CHART_COLORS[colorScheme];
  const getCounts = (key: string): MonthCounts =>
    activity.countsByMonth.get(key) ?? createEmptyMonthCounts();
  const months = MONTH_OFFSETS.map((offset) => shiftMonth(month, offset));

  const monthWidth = plotWidth / months.length;
  const barWidth = monthWidth / 5;
  const monthGap = monthWidth - SERIES.length * barWidth - (SERIES.length - 1) * BAR_GAP;
  const bars = months.flatMap((key) =>
    SERIES.map((name) => ({
      value: getCounts(key)[name],
      frontColor: seriesColors[name],
      spacing: name === SERIES.at(-1) ? monthGap : BAR_GAP,
    })),
  );
  const maxValue = Math.ceil(Math.max(1, ...bars.map(({ value }) => value)) / 4) * 4;

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="subheading">
        {month === getMonth(activity.today)
          ? t('activity.lastSixMonths')
          : t('activity.sixMonthsUntil', { month: formatDate(parseMonth(month), 'monthYear') })}
      </AppText>
      {bars.every(({ value }) => value === 0) && (
        <AppText variant="secondary" color="textSecondary">
          {t('activity.emptyChart')}
        </AppText>
      )}
      <View aria-hidden style={styles.legend}>
        {SERIES.map((name) => (
          <SeriesLabel key={name} name={name} />
        ))}
      </View>
      <View>
        <View aria-hidden style={styles.plot}>
          <BarChart
            data={bars}
            width={plotWidth}
            height={CHART_HEIGHT}
            barWidth={barWidth}
            // The chart applies this spacing twice.
            initialSpacing={monthGap / 4}
            endSpacing={0}
            maxValue={maxValue}
            noOfSections={SECTION_COUNT}
            yAxisLabelTexts={[0, maxValue / 2, maxValue].map(String)}
            barBorderTopLeftRadius={barWidth / 2}
            barBorderTopRightRadius={barWidth / 2}
            rulesType="solid"
            rulesColor={colors.border}
            xAxisColor={colors.border}
            xAxisLabelsHeight={0}
            yAxisThickness={0}
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisTextStyle={styles.axisLabel}
            animationDuration={1}
            disablePress
            disableScroll
          />
        </View>
        <View style={styles.months}>
          {months.map((key) => (
            <AppText
              key={key}
              aria-label={t('activity.monthSummary', {
                month: formatDate(parseMonth(key), 'monthYear'),
                ...getCounts(key),
              })}
              variant="caption"
              weight={key === month ? 'semibold' : 'regular'}
              color={key === month ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={1.2}
              isCentered
              style={styles.month}
            >
              {formatDate(parseMonth(key), 'month')}
            </AppText>
          ))}
        </View>
      </View>
      <View style={styles.counts}>
        {SERIES.map((name) => (
          <Card key={name} accessible style={styles.countCard}>
            <AppText variant="heading">{getCounts(month)[name]}</AppText>
            <SeriesLabel name={name} />
          </Card>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: SPACING.md },
  plot: { height: CHART_HEIGHT + SPACING.lg, overflow: 'hidden' },
  axisLabel: { color: colors.textSecondary, fontFamily: FONTS.regular, fontSize: 11 },
  months: { flexDirection: 'row', paddingLeft: AXIS_WIDTH },
  month: { flex: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  countCard: {
    flexGrow: 1,
    minWidth: 104,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
  legendLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dot: { width: 9, height: 9, borderRadius: RADIUS.pill },
}));
