import { fitRect, rotateRect, rotateSize, roundRect, type Rect, type Size } from './cropGeometry';
import type { Photo } from './photo';

export const MAX_BRIGHTNESS = 100;
const MAX_BRIGHTNESS_OPACITY = 0.5;

export const CROP_SHAPES = ['free', '1:1', '4:5', '16:9'] as const;
type CropShape = (typeof CROP_SHAPES)[number];

export const ASPECT_RATIOS: Record<CropShape, number | null> = {
  free: null,
  '1:1': 1,
  '4:5': 4 / 5,
  '16:9': 16 / 9,
};

/** What the photo editor shows. */
export interface PhotoEdit {
  /** Clockwise, from 0 to 3. */
  quarterTurns: number;
  shape: CropShape;
  /** In pixels of the rotated photo. */
  crop: Rect;
  brightness: number;
}

/** The change to a photo's pixels: first the crop, in its own pixels, then the rotation. */
export interface PhotoTransform {
  crop: Rect;
  quarterTurns: number;
}

export function createPhotoEdit(photo: Photo, shape: CropShape): PhotoEdit {
  const { width, height, brightness } = photo;
  const crop = { x: 0, y: 0, width, height };
  return changeCropShape({ quarterTurns: 0, shape, crop, brightness }, photo, shape);
}

/** A fixed shape starts from its largest crop; `free` keeps the current one. */
export function changeCropShape(edit: PhotoEdit, photoSize: Size, shape: CropShape): PhotoEdit {
  const aspectRatio = ASPECT_RATIOS[shape];
  const bounds = rotateSize(photoSize, edit.quarterTurns);
  return { ...edit, shape, crop: aspectRatio === null ? edit.crop : fitRect(bounds, aspectRatio) };
}

/** Turns the photo clockwise. The crop turns with it, unless that would change its fixed shape. */
export function rotatePhotoEdit(edit: PhotoEdit, photoSize: Size): PhotoEdit {
  const rotatedEdit = {
    ...edit,
    quarterTurns: (edit.quarterTurns + 1) % 4,
    crop: rotateRect(edit.crop, rotateSize(photoSize, edit.quarterTurns), 1),
  };
  return edit.shape === '1:1' ? rotatedEdit : changeCropShape(rotatedEdit, photoSize, edit.shape);
}

/** Null when the edit leaves the pixels as they are. */
export function getPhotoTransform(edit: PhotoEdit, photoSize: Size): PhotoTransform | null {
  const { quarterTurns } = edit;
  const rotatedSize = rotateSize(photoSize, quarterTurns);
  const crop = roundRect(rotateRect(edit.crop, rotatedSize, (4 - quarterTurns) % 4), photoSize);
  const isWholePhoto = crop.width === photoSize.width && crop.height === photoSize.height;
  return isWholePhoto && quarterTurns === 0 ? null : { crop, quarterTurns };
}

/** Brightness is white (above 0) or black (below 0) over the photo, at this opacity. */
export function getBrightnessOpacity(brightness: number): number {
  return Math.min(1, Math.abs(brightness) / MAX_BRIGHTNESS) * MAX_BRIGHTNESS_OPACITY;
}
