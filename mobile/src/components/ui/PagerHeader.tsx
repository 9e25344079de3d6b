import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import type { PageSequence } from '@/hooks/core/usePageSequence';

import { IconButton } from './IconButton';
import { StackHeader } from './StackHeader';

// Past this count, gaps would leave little of each segment.
const MAX_SEPARATE_SEGMENTS = 20;

/** The header of a full-screen pager: Close, the title, Previous and a progress bar. */
export function PagerHeader({
  title,
  pages,
}: {
  title: string;
  pages: PageSequence;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pageIndex, pageCount, showPrevious } = pages;
  return (
    <>
      <StackHeader
        isModal
        title={title}
        trailing={
          showPrevious && (
            <IconButton
              icon="arrow-back"
              size={22}
              color="textSecondary"
              label={t('newSharing.previous')}
              onPress={showPrevious}
            />
          )
        }
      />
      <View
        aria-hidden
        style={[styles.bar, pageCount <= MAX_SEPARATE_SEGMENTS && styles.separated]}
      >
        {Array.from({ length: pageCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= pageIndex && styles.reached]} />
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    height: 3,
    flexDirection: 'row',
    marginHorizontal: SCREEN_GUTTER,
    marginBottom: SPACING.sm,
  },
  separated: { gap: SPACING.xs },
  segment: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
}));
