import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatPassageRef } from '@streamside/domain/scripture/passage';

import { SPACING } from '@/constants/layout';
import { useLocale } from '@/hooks/core/useLocale';

import { ReadToggle } from './ReadToggle';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface PassageRowProps {
  passageRef: string;
  isExpanded: boolean;
  onPress(): void;
}

/** A passage in one line. It fills a card that has no padding of its own. */
export function PassageRow({ passageRef, isExpanded, onPress }: PassageRowProps): ReactElement {
  const { t } = useTranslation();
  const reference = formatPassageRef(passageRef, useLocale());
  return (
    <Touchable
      aria-label={t('scripture.readPassage', { reference })}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon name="book" size={20} color="accent" />
      <AppText variant="label" style={styles.reference}>
        {reference}
      </AppText>
      <ReadToggle isExpanded={isExpanded} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md + 1,
  },
  reference: { flex: 1 },
});
