import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SCREEN_GUTTER, SIZE, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

export interface SkeletonProps {
  /** `row` is an avatar with two lines; `post` adds a paragraph. */
  shape: 'row' | 'post';
  count?: number;
}

export function Skeleton({ shape, count = 3 }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.item}>
          <View style={styles.header}>
            <View style={styles.avatar} />
            <View style={styles.headerLines}>
              <View style={[styles.line, styles.mediumLine]} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </View>
          {shape === 'post' && (
            <>
              <View style={styles.line} />
              <View style={styles.line} />
              <View style={[styles.line, styles.mediumLine]} />
            </>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  avatar: {
    width: SIZE.avatar,
    height: SIZE.avatar,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  headerLines: { flex: 1, gap: SPACING.sm },
  line: { height: 14, borderRadius: RADIUS.pill, backgroundColor: colors.surface },
  mediumLine: { width: '55%' },
  shortLine: { width: '35%' },
}));
