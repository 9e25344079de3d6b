import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  moveCrop,
  resizeCrop,
  type CropCorner,
  type Rect,
  type Size,
} from '@streamside/domain/photos/cropGeometry';

export interface CropOptions {
  crop: Rect;
  /** The photo's size in pixels, which is the unit of `crop`. */
  bounds: Size;
  /** Points on screen for each pixel of the photo. */
  scale: number;
  aspectRatio: number | null;
  /** Called when a drag ends. */
  onChange(crop: Rect): void;
}

interface CropGestures {
  /** Follows the finger on the UI thread. */
  liveCrop: SharedValue<Rect>;
  createDragGesture(handle: CropCorner | 'area'): PanGesture;
}

export function useCropGestures(options: CropOptions): CropGestures {
  const { crop, bounds, scale, aspectRatio, onChange } = options;
  const liveCrop = useSharedValue(crop);
  const startCrop = useSharedValue(crop);
  useEffect(() => liveCrop.set(crop), [crop, liveCrop]);

  function createDragGesture(handle: CropCorner | 'area'): PanGesture {
    return Gesture.Pan()
      .withTestId(`crop-${handle}`)
      .minDistance(0)
      .maxPointers(1)
      .onStart(() => startCrop.set(liveCrop.get()))
      .onUpdate(({ translationX, translationY }) => {
        const offset = { x: translationX / scale, y: translationY / scale };
        liveCrop.set(
          handle === 'area'
            ? moveCrop(startCrop.get(), offset, bounds)
            : resizeCrop(startCrop.get(), handle, offset, bounds, aspectRatio),
        );
      })
      .onEnd(() => scheduleOnRN(onChange, liveCrop.get()));
  }

  return { liveCrop, createDragGesture };
}
