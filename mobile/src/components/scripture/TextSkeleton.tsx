import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

const BAR_HEIGHT = 14;
const PARAGRAPH_LINE_COUNT = 4;

/** As tall as `lineCount` lines of scripture. */
export function TextSkeleton({ lineCount = 2 }: { lineCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLastLine = (lineNumber: number): boolean =>
    lineNumber === lineCount || lineNumber % PARAGRAPH_LINE_COUNT === 0;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: lineCount }, (_, index) => (
        <View key={index} style={[styles.line, isLastLine(index + 1) && styles.lastLine]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, getTextStyle }) => ({
  line: {
    height: BAR_HEIGHT,
    marginVertical: (getTextStyle('scripture').lineHeight - BAR_HEIGHT) / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  lastLine: { width: '60%' },
}));
