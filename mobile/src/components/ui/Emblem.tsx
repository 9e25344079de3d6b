import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';

import { Illustration } from './Illustration';

/** The app's picture in a circle. */
export function Emblem({ size = 112 }: { size?: number }): ReactElement {
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Illustration crop="emblem" />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.pill, overflow: 'hidden' },
});
