import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import type { HighlightColor } from '@streamside/domain/scripture/highlight';
import type { PassageVerse } from '@streamside/domain/scripture/scriptureText';
import type { VerseSelection } from '@streamside/domain/scripture/verseSelection';

import { HIGHLIGHT_TINT_NAMES } from '@/constants/highlights';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';
import { FONTS, getSerifFont } from '@/constants/typography';
import { useTheme } from '@/hooks/core/appContexts';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { formatVerseLabel } from './VerseText';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface VerseRowProps {
  verse: PassageVerse;
  highlightColor: HighlightColor | undefined;
  /** A meditation or sermon note of the user's begins here. */
  hasEntry: boolean;
  isInPassage: boolean;
  selection: StoreApi<VerseSelection | null>;
  onPress(verse: PassageVerse): void;
}

export const VerseRow = memo(function VerseRow({
  verse,
  highlightColor,
  hasEntry,
  isInPassage,
  selection,
  onPress,
}: VerseRowProps): ReactElement {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const styles = useStyles();
  const isSelected = useStore(
    selection,
    (state) => state?.verses.some((selected) => selected.verse === verse.verse) ?? false,
  );
  const backgroundColor = highlightColor && tints[HIGHLIGHT_TINT_NAMES[highlightColor]].background;
  const labelParts = [
    `${verse.lastVerse > verse.verse ? `${verse.verse}–${verse.lastVerse}` : verse.verse} ${verse.text}`,
    highlightColor && t(`reader.highlights.colors.${highlightColor}`),
    hasEntry && t('reader.hasEntry'),
  ];

  return (
    <View>
      {verse.heading && (
        <AppText role="heading" variant="label" style={styles.heading}>
          {verse.heading}
        </AppText>
      )}
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        aria-selected={isSelected}
        onPress={() => onPress(verse)}
        style={styles.verse}
      >
        {isInPassage && <View style={styles.passageMark} />}
        {hasEntry && <View style={styles.entryDot} />}
        <AppText variant="scripture" style={{ fontFamily: getSerifFont(verse.text) }}>
          <Text style={[{ backgroundColor }, isSelected && styles.selected]}>
            <Text style={styles.number}>{formatVerseLabel(verse)}</Text>
            <Text>{verse.text}</Text>
          </Text>
        </AppText>
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, getTextStyle }) => ({
  heading: { paddingHorizontal: SPACING.xxl, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  verse: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
    paddingVertical: 5,
  },
  number: { fontFamily: FONTS.semibold, color: colors.accent },
  selected: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.accent,
  },
  passageMark: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.accent,
  },
  entryDot: {
    position: 'absolute',
    top: getTextStyle('scripture').lineHeight / 2,
    left: 9,
    width: 8,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
