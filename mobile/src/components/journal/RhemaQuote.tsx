import type { ReactElement } from 'react';
import { View } from 'react-native';

import { splitQuotes } from '@streamside/domain/scripture/verseQuotes';

import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { AppText, Caption } from '../ui/AppText';

/** The rhema set large, with each quoted verse's number under it. */
export function RhemaQuote({ rhema }: { rhema: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      {splitQuotes(rhema).map(({ text, verseLabel }, index) => (
        <View key={index}>
          <AppText variant="scripture" selectable style={styles.text}>
            {text}
          </AppText>
          {verseLabel && <Caption>{verseLabel}</Caption>}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, textScale }) => ({
  quote: {
    gap: SPACING.sm,
    marginVertical: SPACING.xs,
    paddingLeft: SPACING.lg,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
  },
  text: { fontSize: Math.round(22 * textScale), lineHeight: Math.round(34 * textScale) },
}));
