import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="subheading" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.xl, paddingBottom: SPACING.xs },
});
