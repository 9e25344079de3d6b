import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useHasOpenSheet } from '@/hooks/core/useSheetStack';

/** Hides its children from TalkBack while a sheet is open, since Android ignores `aria-modal`. */
export function SheetUnderlay({ children }: { children: ReactNode }): ReactElement {
  const isHidden = useHasOpenSheet() && Platform.OS === 'android';
  return (
    <View aria-hidden={isHidden} collapsable={false} style={styles.underlay}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  underlay: { flex: 1 },
});
