import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { MeditateButton } from './MeditateButton';
import { PassageRow } from './PassageRow';
import { PassageText, type PassageTextProps } from './PassageText';
import { Card } from '../ui/Card';

/** A passage's reference, which expands to its text. */
export function PassagePanel({ passageRef, passageLocale }: PassageTextProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <PassageRow
        passageRef={passageRef}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.content}>
          <PassageText passageRef={passageRef} passageLocale={passageLocale} />
          <MeditateButton passageRef={passageRef} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0 },

  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
