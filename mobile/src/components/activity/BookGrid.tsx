import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MAX_BOOK_LEVEL } from '@streamside/domain/activity/review';
import { splitIntoChunks } from '@streamside/domain/chunks';
import { getBookAbbreviation, getBookTitle } from '@streamside/domain/scripture/books';

import { RADIUS, SCREEN_GUTTER, SIZE } from '@/constants/layout';
import type { ColorName, Theme } from '@/constants/theme';
import type { BookCoverage } from '@/hooks/activity/useBookCoverage';
import { useTheme } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useLocale } from '@/hooks/core/useLocale';
import { useScaledWidth } from '@/hooks/core/useTextScale';

import { AppText, Caption } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const MIN_TILE_WIDTH = 62;
const TILE_GAP = 6;
const STRIP_COLUMN_COUNT = 22;
/** The accent's alpha at each level above 0. Text keeps its contrast on each. */
const LEVEL_ALPHAS = ['26', '59', 'FF'];

function getLevelColor({ colors }: Theme, level: number, emptyColor: ColorName): string {
  return level === 0 ? colors[emptyColor] : `${colors.accent}${LEVEL_ALPHAS[level - 1]}`;
}

/** Every book as a small square. It is decorative: the control around it carries the label. */
export function BookStrip({ books }: { books: BookCoverage[] }): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.strip}>
      {splitIntoChunks(books, STRIP_COLUMN_COUNT).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.stripRow}>
          {row.map(({ bookId, level }) => (
            <View
              key={bookId}
              style={[
                styles.square,
                { backgroundColor: getLevelColor(theme, level, 'background') },
              ]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

export function BookGrid({ books }: { books: BookCoverage[] }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const locale = useLocale();
  const navigation = useAppNavigation();
  const rowWidth = useWindowDimensions().width - 2 * SCREEN_GUTTER + TILE_GAP;
  const columnCount = Math.floor(rowWidth / (useScaledWidth(MIN_TILE_WIDTH) + TILE_GAP));
  const width = Math.floor(rowWidth / columnCount - TILE_GAP);

  return (
    <View style={styles.grid}>
      {books.map(({ bookId, count, level }) => {
        const color = level === MAX_BOOK_LEVEL ? 'onAccent' : 'text';
        return (
          <Touchable
            key={bookId}
            aria-label={`${getBookTitle(bookId, locale)}, ${t('review.meditationCount', { count })}`}
            onPress={() => navigation.navigate('BookEntries', { bookId })}
            style={[
              styles.tile,
              { width, backgroundColor: getLevelColor(theme, level, 'surface') },
            ]}
          >
            <AppText
              variant="secondary"
              weight={count > 0 ? 'semibold' : 'regular'}
              color={count > 0 ? color : 'textSecondary'}
              numberOfLines={1}
            >
              {getBookAbbreviation(bookId, locale)}
            </AppText>
            {count > 0 && <Caption color={color}>{count}</Caption>}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ textScale }) => ({
  strip: { gap: 3 },
  stripRow: { flexDirection: 'row', gap: 3 },
  square: { flex: 1, aspectRatio: 0.7, borderRadius: 3 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: {
    minHeight: SIZE.button * textScale,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
}));
