import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/core/appContexts';

import { Illustration } from '../ui/Illustration';

/** The picture from edge to edge, fading into the page above and below. */
export function FadedIllustration(): ReactElement {
  const { background } = useTheme().colors;
  const id = useId();
  return (
    <View aria-hidden style={styles.picture}>
      <Illustration crop="landscape" />
      <Svg width="100%" height="100%" style={styles.fade}>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={1} />
            <Stop offset="0.3" stopColor={background} stopOpacity={0} />
            <Stop offset="0.75" stopColor={background} stopOpacity={0} />
            <Stop offset="1" stopColor={background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 390 / 270 },
  fade: { position: 'absolute' },
});
