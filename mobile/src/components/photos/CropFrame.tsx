import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CROP_CORNERS } from '@streamside/domain/photos/cropGeometry';

import { RADIUS, SIZE } from '@/constants/layout';
import { PHOTO_COLORS } from '@/constants/photoColors';
import { useCropGestures, type CropOptions } from '@/hooks/photos/useCropGestures';

/** How far a corner's touch target reaches beyond the crop. */
export const HANDLE_INSET = SIZE.touchTarget / 2;

const CORNER_STYLES = {
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0 },
  bottomLeft: { bottom: 0, left: 0 },
  bottomRight: { bottom: 0, right: 0 },
};

interface CropFrameProps extends CropOptions {
  /** Outlines the circle that an avatar shows, in place of the grid. */
  isRound: boolean;
}

/**
 * Covers a parent that is HANDLE_INSET larger than the photo on each side: Android delivers no
 * touch to the part of a view that lies outside its parent.
 */
export function CropFrame({ isRound, ...options }: CropFrameProps): ReactElement {
  const { t } = useTranslation();
  const { bounds, scale } = options;
  const { liveCrop, createDragGesture } = useCropGestures(options);

  const shadeStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = liveCrop.get();
    return {
      borderLeftWidth: Math.max(0, x * scale),
      borderTopWidth: Math.max(0, y * scale),
      borderRightWidth: Math.max(0, (bounds.width - x - width) * scale),
      borderBottomWidth: Math.max(0, (bounds.height - y - height) * scale),
    };
  });
  const frameStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = liveCrop.get();
    return {
      left: x * scale,
      top: y * scale,
      width: width * scale + HANDLE_INSET * 2,
      height: height * scale + HANDLE_INSET * 2,
    };
  });

  return (
    <>
      <Animated.View style={[styles.inner, styles.shade, shadeStyle]} />
      <Animated.View style={[styles.frame, frameStyle]}>
        <GestureDetector gesture={createDragGesture('area')}>
          <View
            accessible
            role="img"
            aria-label={t('photos.editor.cropArea')}
            accessibilityHint={t('photos.editor.cropHint')}
            style={[styles.inner, styles.outline]}
          >
            {isRound ? (
              <View style={[StyleSheet.absoluteFill, styles.outline, styles.circle]} />
            ) : (
              <>
                <View style={[styles.grid, styles.gridColumn]} />
                <View style={[styles.grid, styles.gridRow]} />
              </>
            )}
          </View>
        </GestureDetector>
        {CROP_CORNERS.map((corner) => (
          <GestureDetector key={corner} gesture={createDragGesture(corner)}>
            <View style={[styles.handle, CORNER_STYLES[corner]]}>
              <View style={styles.knob} />
            </View>
          </GestureDetector>
        ))}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  inner: { position: 'absolute', inset: HANDLE_INSET },
  shade: { borderColor: PHOTO_COLORS.cropShade },
  frame: { position: 'absolute' },
  outline: { borderWidth: 1.5, borderColor: PHOTO_COLORS.foreground },
  circle: { borderRadius: RADIUS.pill },
  grid: { position: 'absolute', borderColor: PHOTO_COLORS.cropGrid },
  gridColumn: {
    left: '33.3%',
    width: '33.3%',
    height: '100%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  gridRow: {
    top: '33.3%',
    width: '100%',
    height: '33.3%',
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  handle: {
    position: 'absolute',
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 16,
    height: 16,
    borderRadius: RADIUS.pill,
    backgroundColor: PHOTO_COLORS.foreground,
  },
});
