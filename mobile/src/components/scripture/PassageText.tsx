import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Locale } from '@streamside/domain/fields';
import { formatCredit } from '@streamside/domain/scripture/scriptureText';

import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';
import { usePassageText } from '@/hooks/scripture/usePassageText';

import { PendingText } from './PendingText';
import { VerseText } from './VerseText';
import { Caption } from '../ui/AppText';
import { Button } from '../ui/Button';

export interface PassageTextProps {
  passageRef: string;
  /** The translation that the author read, since verse numbers differ between translations. */
  passageLocale: Locale;
}

/** A passage's verses, their credit and a link to the reader. It reads the text when it mounts. */
export function PassageText({ passageRef, passageLocale }: PassageTextProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { text, error, retry } = usePassageText(passageRef, passageLocale);
  if (!text) return <PendingText isMissing={text === null} error={error} onRetry={retry} />;
  return (
    <View style={styles.content}>
      <VerseText verses={text.verses} />
      <View style={styles.footer}>
        <Caption>{formatCredit(text.translation)}</Caption>
        <Button
          label={t('reader.openInReader')}
          variant="outline"
          size="small"
          onPress={() => navigation.navigate('PassageReader', { passageRef, passageLocale })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
