import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import type { HighlightRun } from '@streamside/domain/scripture/highlight';
import { formatPassageRef } from '@streamside/domain/scripture/passage';
import { formatCredit } from '@streamside/domain/scripture/scriptureText';

import { HIGHLIGHT_TINT_NAMES } from '@/constants/highlights';
import { RADIUS, SPACING } from '@/constants/layout';
import { getSerifFont } from '@/constants/typography';
import { useSession, useTheme } from '@/hooks/core/appContexts';
import { describeError } from '@/hooks/core/describeError';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { useLocale } from '@/hooks/core/useLocale';
import { usePassageText } from '@/hooks/scripture/usePassageText';
import { formatShortDate } from '@/i18n/dateText';
import { showMenu } from '@/stores/overlayStore';

import { TextSkeleton } from './TextSkeleton';
import { AppText, Caption } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

/** A run of highlighted verses. It opens the reader there. */
export function HighlightRow({ run }: { run: HighlightRun }): ReactElement {
  const { passageRef, passageLocale, color } = run;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { setHighlights } = useSession().scripture.highlights;
  const { foreground, background } = useTheme().tints[HIGHLIGHT_TINT_NAMES[color]];
  const reference = formatPassageRef(passageRef, useLocale());
  const { text, error } = usePassageText(passageRef, passageLocale);
  const quotation = text?.verses.map((verse) => verse.text).join(' ');

  function showRowMenu(): void {
    const onPress = () => void setHighlights(run.verses, null);
    showMenu({
      title: reference,
      actions: [
        {
          label: t('reader.highlights.remove'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress,
        },
      ],
    });
  }

  function renderText(): ReactElement {
    if (quotation) {
      return (
        <AppText
          variant="scripture"
          numberOfLines={4}
          style={{ fontFamily: getSerifFont(quotation) }}
        >
          <Text style={{ backgroundColor: background }}>{quotation}</Text>
        </AppText>
      );
    }
    if (text === undefined && !error) return <TextSkeleton />;
    return (
      <AppText variant="secondary" color="textSecondary">
        {error ? describeError(error) : t('scripture.textMissing')}
      </AppText>
    );
  }

  return (
    <View>
      <Touchable
        onPress={() => navigation.push('PassageReader', { passageRef, passageLocale })}
        style={styles.row}
      >
        <View style={styles.titleRow}>
          <View
            role="img"
            aria-label={t(`reader.highlights.colors.${color}`)}
            style={[styles.dot, { borderColor: foreground, backgroundColor: background }]}
          />
          <AppText variant="label">{reference}</AppText>
          <Caption>{formatShortDate(run.createdAt)}</Caption>
        </View>
        {renderText()}
        {text && <Caption>{formatCredit(text.translation)}</Caption>}
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        size={20}
        color="textSecondary"
        label={t('common.more')}
        onPress={showRowMenu}
        style={styles.menuButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingRight: SPACING.xxxl,
  },
  dot: { width: 14, height: 14, borderRadius: RADIUS.pill, borderWidth: 1.5 },
  menuButton: { position: 'absolute', top: SPACING.xs, right: -SPACING.md },
});
