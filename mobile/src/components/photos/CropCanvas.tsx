import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { rotateSize, type Rect, type Size } from '@streamside/domain/photos/cropGeometry';
import type { Photo } from '@streamside/domain/photos/photo';
import { ASPECT_RATIOS, type PhotoEdit } from '@streamside/domain/photos/photoEdit';

import { CropFrame, HANDLE_INSET } from './CropFrame';
import { PhotoImage } from './PhotoImage';

interface CropCanvasProps {
  photo: Photo;
  edit: PhotoEdit;
  isRound: boolean;
  onCropChange(crop: Rect): void;
}

/** The photo with the rotation and brightness of `edit`, scaled to fit, under the crop frame. */
export function CropCanvas({ photo, edit, isRound, onCropChange }: CropCanvasProps): ReactElement {
  const [canvasSize, setCanvasSize] = useState<Size>({ width: 0, height: 0 });
  const bounds = rotateSize(photo, edit.quarterTurns);
  const margin = HANDLE_INSET * 2;
  const scale = Math.min(
    (canvasSize.width - margin) / bounds.width,
    (canvasSize.height - margin) / bounds.height,
  );
  const stageSize = {
    width: bounds.width * scale + margin,
    height: bounds.height * scale + margin,
  };
  const imageStyle = {
    width: photo.width * scale,
    height: photo.height * scale,
    transform: [{ rotate: `${edit.quarterTurns * 90}deg` }],
  };

  return (
    <View
      testID="crop-canvas"
      onLayout={({ nativeEvent }) => setCanvasSize(nativeEvent.layout)}
      style={[styles.centered, styles.canvas]}
    >
      {scale > 0 && (
        <View style={[styles.centered, stageSize]}>
          <PhotoImage
            photo={{ ...photo, brightness: edit.brightness }}
            variant="full"
            style={imageStyle}
          />
          <CropFrame
            crop={edit.crop}
            bounds={bounds}
            scale={scale}
            aspectRatio={ASPECT_RATIOS[edit.shape]}
            isRound={isRound}
            onChange={onCropChange}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  canvas: { flex: 1 },
});
