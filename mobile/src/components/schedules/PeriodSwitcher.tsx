import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText, Caption } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

interface Step {
  label: string;
  isDisabled: boolean;
}

interface PeriodSwitcherProps {
  title: string;
  subtitle?: string;
  previous: Step;
  next: Step;
  onStep(offset: -1 | 1): void;
}

/** The name of a week or a month, with buttons for the one before and the one after. */
export function PeriodSwitcher({
  title,
  subtitle,
  previous,
  next,
  onStep,
}: PeriodSwitcherProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <AppText role="heading" variant="subheading" weight="bold">
          {title}
        </AppText>
        {subtitle && <Caption>{subtitle}</Caption>}
      </View>
      <IconButton icon="chevron-back" size={20} {...previous} onPress={() => onStep(-1)} />
      <IconButton icon="chevron-forward" size={20} {...next} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
    paddingTop: SPACING.sm,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
