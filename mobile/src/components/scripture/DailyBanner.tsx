import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { parseLocalDate } from '@streamside/domain/dates/localDate';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { useIsCompactLayout } from '@/hooks/core/useTextScale';
import { useGroup } from '@/hooks/groups/useMyGroups';
import { useScheduleMenu } from '@/hooks/schedules/useScheduleMenu';
import type { TodayPassage } from '@/hooks/scripture/useTodayPassage';
import { formatDate } from '@/i18n/dateText';
import { formatScheduleName } from '@/i18n/scheduleText';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Illustration } from '../ui/Illustration';
import { Touchable } from '../ui/Touchable';

const PICTURE_HEIGHT = 92;
/** The right part of the picture, where text is illegible: the tree, and at night also the moon. */
const SCENE_WIDTHS = { light: 96, dark: 150 };

interface DailyBannerProps {
  todayPassage: TodayPassage;
  title: string;
  /** Left out when there is no passage to open. */
  onPressTitle?(): void;
}

const SOURCE_HIT_SLOP = { top: SPACING.xxl, bottom: 2, left: SPACING.lg, right: SPACING.lg };

/**
 * The card's picture. Its heading is in the sky where it fits, and otherwise under the picture.
 * The compact layout has the heading alone.
 */
export function DailyBanner({
  todayPassage: { today, readings },
  title,
  onPressTitle,
}: DailyBannerProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const [headingWidth, setHeadingWidth] = useState(0);
  const skyWidth = windowWidth - 2 * SCREEN_GUTTER - SPACING.lg - SCENE_WIDTHS[colorScheme];
  const pictureStyle = headingWidth > skyWidth ? styles.stacked : styles.overlaid;
  const date = formatDate(parseLocalDate(today), 'monthDay');
  const group = useGroup(readings[0]?.groupId);
  const source = group ? formatScheduleName(group) : t('scripture.today.title');
  const openScheduleMenu = useScheduleMenu(readings);
  const heading = <AppText variant="heading">{title}</AppText>;

  return (
    <View style={[styles.banner, !isCompact && pictureStyle]}>
      {!isCompact && (
        <View style={styles.picture}>
          <Illustration crop="banner" />
        </View>
      )}
      <View
        onLayout={({ nativeEvent }) => setHeadingWidth(nativeEvent.layout.width)}
        style={styles.heading}
      >
        <Touchable
          aria-label={t('schedules.sourceLabel', { source })}
          hitSlop={SOURCE_HIT_SLOP}
          onPress={openScheduleMenu}
          style={styles.source}
        >
          <AppText variant="caption" weight="semibold" style={styles.sourceLabel}>
            {t('schedules.sourceWithDate', { source, date })}
          </AppText>
          <Icon name="chevron-down" size={13} />
        </Touchable>
        {onPressTitle ? (
          <Touchable hitSlop={{ bottom: SPACING.xxl }} onPress={onPressTitle}>
            {heading}
          </Touchable>
        ) : (
          heading
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  overlaid: { minHeight: PICTURE_HEIGHT },
  stacked: { paddingTop: PICTURE_HEIGHT + SPACING.md },
  picture: { position: 'absolute', top: 0, left: 0, right: 0, height: PICTURE_HEIGHT },
  heading: { alignSelf: 'flex-start', maxWidth: '100%', gap: 2 },
  source: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  sourceLabel: { flexShrink: 1 },
});
