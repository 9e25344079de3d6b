import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Locale } from '@streamside/domain/fields';
import { formatCredit } from '@streamside/domain/scripture/scriptureText';

import { SPACING } from '@/constants/layout';
import { usePassageText } from '@/hooks/scripture/usePassageText';

import { PendingText } from './PendingText';
import { VerseText } from './VerseText';
import { Caption } from '../ui/AppText';

export interface PassageTextProps {
  passageRef: string;
  /** The translation that the author read, since verse numbers differ between translations. */
  passageLocale: Locale;
}

/** A passage's verses and their credit. It reads the text when it mounts. */
export function PassageText({ passageRef, passageLocale }: PassageTextProps): ReactElement {
  const { text, error, retry } = usePassageText(passageRef, passageLocale);
  if (!text) return <PendingText isMissing={text === null} error={error} onRetry={retry} />;
  return (
    <View style={styles.content}>
      <VerseText verses={text.verses} />
      <Caption>{formatCredit(text.translation)}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
