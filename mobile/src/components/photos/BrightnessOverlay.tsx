import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBrightnessOpacity } from '@streamside/domain/photos/photoEdit';

import { PHOTO_COLORS } from '@/constants/photoColors';

/** The only component that renders brightness, so that a post matches the editor's preview. */
export function BrightnessOverlay({ brightness }: { brightness: number }): ReactElement | null {
  if (brightness === 0) return null;
  const backgroundColor = brightness > 0 ? PHOTO_COLORS.lighten : PHOTO_COLORS.darken;
  const opacity = getBrightnessOpacity(brightness);
  return (
    <View
      testID="brightness-overlay"
      style={[StyleSheet.absoluteFill, { backgroundColor, opacity }]}
    />
  );
}
