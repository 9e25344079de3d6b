import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { formatCredit, type PassageVerse } from '@streamside/domain/scripture/scriptureText';
import { formatQuote, hasQuote, toggleQuote } from '@streamside/domain/scripture/verseQuotes';

import { SIZE, SPACING } from '@/constants/layout';
import { usePassageText } from '@/hooks/scripture/usePassageText';
import { playLightHaptic } from '@/platform/haptics';
import type { Composer } from '@/stores/posts/composerStore';

import type { PassageTextProps } from './PassageText';
import { PendingText } from './PendingText';
import { VerseText } from './VerseText';
import { AppText, Caption } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const COLLAPSED_LINE_COUNT = 5;
/** About as many characters as fit in the collapsed lines. */
const COLLAPSED_LENGTHS = { en: 190, ko: 110 };

/** The composer's passage. Tapping a verse quotes it in the rhema; a second tap removes the quote. */
export function QuotableText({
  composer,
  passageRef,
  passageLocale,
  isCollapsible = true,
}: PassageTextProps & { composer: Composer; isCollapsible?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { text, error, retry } = usePassageText(passageRef, passageLocale);
  const quotedVerses = useStore(
    composer.state,
    useShallow(({ content }) =>
      text?.verses.filter((verse) => hasQuote(content.rhema, formatQuote(verse))),
    ),
  );
  if (!text) return <PendingText isMissing={text === null} error={error} onRetry={retry} />;

  function handlePressVerse(verse: PassageVerse): void {
    playLightHaptic();
    const { rhema } = composer.state.getState().content;
    composer.updateContent({ rhema: toggleQuote(rhema, formatQuote(verse)) });
  }

  const textLength = text.verses.reduce((sum, verse) => sum + verse.text.length, 0);
  const isLong = isCollapsible && textLength > COLLAPSED_LENGTHS[text.translation.locale];
  return (
    <View>
      <VerseText
        verses={text.verses}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        highlightedVerses={quotedVerses}
        onPressVerse={handlePressVerse}
      />
      <View style={styles.footer}>
        <Caption style={styles.credit}>
          {`${formatCredit(text.translation)} · ${t('scripture.quoteHint')}`}
        </Caption>
        {isLong && (
          <Touchable onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
            <AppText variant="caption" weight="semibold" color="accent">
              {t(isExpanded ? 'scripture.showLess' : 'scripture.showAll')}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: -SPACING.md,
  },
  credit: { flex: 1, paddingVertical: SPACING.sm },
  toggle: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
