import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/core/useAppNavigation';

import { MeditateButton } from './MeditateButton';
import { PassageRow } from './PassageRow';
import { PassageText, type PassageTextProps } from './PassageText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

/** A passage's reference, which expands to its text. */
export function PassagePanel({ passageRef, passageLocale }: PassageTextProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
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
          <View style={styles.actions}>
            <Button
              label={t('reader.openInReader')}
              variant="outline"
              size="small"
              onPress={() => navigation.push('PassageReader', { passageRef, passageLocale })}
              style={styles.action}
            />
            <MeditateButton passageRef={passageRef} size="small" style={styles.action} />
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
