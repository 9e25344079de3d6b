export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

interface Offset {
  x: number;
  y: number;
}

export const CROP_CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;
export type CropCorner = (typeof CROP_CORNERS)[number];

/** The shortest side of a crop, as a fraction of the image's shorter side. */
const MIN_CROP_FRACTION = 0.15;

// The functions marked 'worklet' also run on the UI thread, while the user drags the crop.
function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Scales `size` down to `longEdge`, and never up. */
export function limitSize({ width, height }: Size, longEdge: number): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** The largest centered rectangle in `bounds` whose width divided by height is `aspectRatio`. */
export function fitRect(bounds: Size, aspectRatio: number): Rect {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  const height = Math.min(bounds.height, bounds.width / aspectRatio);
  return { x: (bounds.width - width) / 2, y: (bounds.height - height) / 2, width, height };
}

export function rotateSize({ width, height }: Size, quarterTurns: number): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Where `rect` lies after its image, of size `bounds`, turns clockwise `quarterTurns` times. */
export function rotateRect(rect: Rect, bounds: Size, quarterTurns: number): Rect {
  if (quarterTurns === 0) return rect;
  const turnedRect = { x: bounds.height - rect.y - rect.height, y: rect.x, ...rotateSize(rect, 1) };
  return rotateRect(turnedRect, rotateSize(bounds, 1), quarterTurns - 1);
}

/** Whole pixels inside `bounds`: the native crop throws on a rectangle that leaves the image. */
export function roundRect(rect: Rect, bounds: Size): Rect {
  const width = clamp(Math.round(rect.width), 1, bounds.width);
  const height = clamp(Math.round(rect.height), 1, bounds.height);
  return {
    x: clamp(Math.round(rect.x), 0, bounds.width - width),
    y: clamp(Math.round(rect.y), 0, bounds.height - height),
    width,
    height,
  };
}

export function moveCrop(crop: Rect, offset: Offset, bounds: Size): Rect {
  'worklet';
  return {
    ...crop,
    x: clamp(crop.x + offset.x, 0, bounds.width - crop.width),
    y: clamp(crop.y + offset.y, 0, bounds.height - crop.height),
  };
}

/** Drags `corner` by `offset` while the opposite corner stays. A null `aspectRatio` is free. */
export function resizeCrop(
  crop: Rect,
  corner: CropCorner,
  offset: Offset,
  bounds: Size,
  aspectRatio: number | null,
): Rect {
  'worklet';
  const isLeft = corner === 'topLeft' || corner === 'bottomLeft';
  const isTop = corner === 'topLeft' || corner === 'topRight';
  const right = crop.x + crop.width;
  const bottom = crop.y + crop.height;
  const maxWidth = isLeft ? right : bounds.width - crop.x;
  const maxHeight = isTop ? bottom : bounds.height - crop.y;
  const minSide = Math.min(bounds.width, bounds.height) * MIN_CROP_FRACTION;
  const draggedWidth = crop.width + (isLeft ? -offset.x : offset.x);
  const draggedHeight = crop.height + (isTop ? -offset.y : offset.y);

  let width = clamp(draggedWidth, minSide, maxWidth);
  let height = clamp(draggedHeight, minSide, maxHeight);
  if (aspectRatio !== null) {
    width = clamp(
      (draggedWidth + draggedHeight * aspectRatio) / 2,
      minSide * Math.max(1, aspectRatio),
      Math.min(maxWidth, maxHeight * aspectRatio),
    );
    height = width / aspectRatio;
  }
  return { x: isLeft ? right - width : crop.x, y: isTop ? bottom - height : crop.y, width, height };
}
