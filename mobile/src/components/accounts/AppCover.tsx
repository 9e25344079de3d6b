import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/hooks/core/createThemedStyles';

import { Emblem } from '../ui/Emblem';

/** What the app switcher shows in place of the user's screen while the lock is on. */
export function AppCover(): ReactElement {
  return (
    <View testID="app-cover" style={[StyleSheet.absoluteFill, useStyles().cover]}>
      <Emblem />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
}));
