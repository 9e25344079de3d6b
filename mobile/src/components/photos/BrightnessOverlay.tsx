import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_BRIGHTNESS } from '@streamside/domain/photos/photoEdit';

import { PHOTO_COLORS } from '@/constants/photoColors';

const MAX_OPACITY = 0.5;

/** The only component that renders brightness, so that a post matches the editor's preview. */
export function BrightnessOverlay({ brightness }: { brightness: number }): ReactElement | null {
  if (brightness === 0) return null;
  const backgroundColor = brightness > 0 ? PHOTO_COLORS.lighten : PHOTO_COLORS.darken;
  const opacity = Math.min(1, Math.abs(brightness) / MAX_BRIGHTNESS) * MAX_OPACITY;
  return (
    <View
      testID="brightness-overlay"
      style={[StyleSheet.absoluteFill, { backgroundColor, opacity }]}
    />
  );
}
