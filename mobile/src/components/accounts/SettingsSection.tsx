import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from '../ui/AppText';

export function SettingsSection(props: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="secondary" weight="semibold" color="textSecondary">
        {props.title}
      </AppText>
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
