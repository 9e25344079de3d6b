import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

/** As tall as two lines of scripture. */
export function TextSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.lines}>
      <View style={styles.line} />
      <View style={[styles.line, styles.lastLine]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, getTextStyle }) => ({
  lines: { height: 2 * getTextStyle('scripture').lineHeight, justifyContent: 'space-around' },
  line: { height: 14, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  lastLine: { width: '60%' },
}));
