import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { PassageVerse } from '@streamside/domain/scripture/scriptureText';

import type { ColorName } from '@/constants/theme';
import { FONTS, getSerifFont } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { AppText } from '../ui/AppText';

interface VerseTextProps {
  verses: PassageVerse[];
  color?: ColorName;
  numberOfLines?: number;
  highlightedVerses?: PassageVerse[];
  onPressVerse?(verse: PassageVerse): void;
}

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const NO_BREAK_SPACE = '\u00A0';

// Nested text cannot be raised off the baseline, so the digits themselves are superscripts.
function toSuperscript(number: number): string {
  return String(number).replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
}

/** The first verse of a further chapter starts a line, and is labelled with that chapter. */
export function formatVerseLabel(
  { chapter, verse, lastVerse }: PassageVerse,
  previous?: PassageVerse,
): string {
  const numbers = lastVerse === verse ? [verse] : [verse, lastVerse];
  const isNewChapter = previous && previous.chapter !== chapter;
  const label = isNewChapter
    ? `\n${chapter}:${numbers.join('–')}`
    : numbers.map(toSuperscript).join('⁻');
  return label + NO_BREAK_SPACE;
}

/** Verses as one paragraph. */
export function VerseText({
  verses,
  color,
  numberOfLines,
  highlightedVerses = [],
  onPressVerse,
}: VerseTextProps): ReactElement {
  const styles = useStyles();
  const fontFamily = getSerifFont(verses[0]?.text ?? '');
  return (
    <AppText
      variant="scripture"
      color={color}
      numberOfLines={numberOfLines}
      selectable={!onPressVerse && !numberOfLines}
      style={{ fontFamily }}
    >
      {verses.map((verse, index) => (
        <Text key={`${verse.chapter}:${verse.verse}`}>
          <Text style={styles.label}>{formatVerseLabel(verse, verses[index - 1])}</Text>
          <Text
            role={onPressVerse && 'link'}
            onPress={onPressVerse && (() => onPressVerse(verse))}
            style={highlightedVerses.includes(verse) && styles.highlight}
          >
            {verse.text}
          </Text>{' '}
        </Text>
      ))}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  label: { fontFamily: FONTS.semibold, color: colors.accent },
  highlight: {
    backgroundColor: tints.thanks.background,
    textDecorationLine: 'underline',
    textDecorationColor: tints.thanks.foreground,
  },
}));
