import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';

import { NEUTRAL_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';

/** The margin that the QR standard requires, in modules. */
const QUIET_ZONE_SIZE = 4;

// Dark on light in every theme, since some cameras cannot read an inverted code.
const COLORS = NEUTRAL_COLORS.light;

/** One path for all modules, so that no seam shows between them. */
function createModulePath(modules: boolean[][]): string {
  return modules
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
}

/** A square that fills the width of its parent. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { data, size } = useMemo(() => encode(text, { ecc: 'M', border: QUIET_ZONE_SIZE }), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={createModulePath(data)} fill={COLORS.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.background,
  },
});
