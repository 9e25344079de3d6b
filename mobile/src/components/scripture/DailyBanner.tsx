import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { parseLocalDate } from '@streamside/domain/dates/localDate';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/core/appContexts';
import { formatDate } from '@/i18n/dateText';

import { AppText } from '../ui/AppText';
import { Illustration } from '../ui/Illustration';

const PICTURE_HEIGHT = 92;
/** The right part of the picture, where text is illegible: the tree, and at night also the moon. */
const SCENE_WIDTHS = { light: 96, dark: 150 };

/** The card's picture. Its heading is in the sky where it fits, and otherwise under the picture. */
export function DailyBanner({ today, title }: { today: string; title: string }): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const [headingWidth, setHeadingWidth] = useState(0);
  const skyWidth = windowWidth - 2 * SCREEN_GUTTER - SPACING.lg - SCENE_WIDTHS[colorScheme];
  const date = formatDate(parseLocalDate(today), 'monthDay');

  return (
    <View style={[styles.banner, headingWidth > skyWidth && styles.stacked]}>
      <View style={styles.picture}>
        <Illustration crop="banner" />
      </View>
      <View
        onLayout={({ nativeEvent }) => setHeadingWidth(nativeEvent.layout.width)}
        style={styles.heading}
      >
        <AppText variant="caption" weight="semibold">
          {t('scripture.today.titleWithDate', { date })}
        </AppText>
        <AppText variant="heading">{title}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: PICTURE_HEIGHT, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  stacked: { paddingTop: PICTURE_HEIGHT + SPACING.md },
  picture: { position: 'absolute', top: 0, left: 0, right: 0, height: PICTURE_HEIGHT },
  heading: { alignSelf: 'flex-start', gap: 2 },
});
