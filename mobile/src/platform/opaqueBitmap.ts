import { getBrightnessOpacity } from '@streamside/domain/photos/photoEdit';

import { OPAQUE_ALPHA, type Pixels } from './pngPixels';

const WHITE = 255;
const [FILE_HEADER_LENGTH, INFO_HEADER_LENGTH] = [14, 40];
const DATA_OFFSET = FILE_HEADER_LENGTH + INFO_HEADER_LENGTH;
const BITMAP_SIGNATURE = 0x424d;

export function hasTransparency({ rgba }: Pixels): boolean {
  return rgba.some((value, index) => index % 4 === 3 && value < OPAQUE_ALPHA);
}

/** Blends each color as `BrightnessOverlay` does on screen. */
export function applyBrightness(pixels: Pixels, brightness: number): Pixels {
  const overlayValue = brightness > 0 ? WHITE : 0;
  const opacity = getBrightnessOpacity(brightness);
  const rgba = pixels.rgba.map((value, index) =>
    index % 4 === 3 ? value : value + (overlayValue - value) * opacity,
  );
  return { ...pixels, rgba };
}

function writeHeaders(bitmap: Uint8Array, { width, height }: Pixels): void {
  const view = new DataView(bitmap.buffer);
  view.setUint16(0, BITMAP_SIGNATURE);
  view.setUint32(2, bitmap.length, true);
  view.setUint32(10, DATA_OFFSET, true);
  view.setUint32(14, INFO_HEADER_LENGTH, true);
  view.setInt32(18, width, true);
  view.setInt32(22, height, true);
  // One plane of 24 bits a pixel.
  view.setUint16(26, 1, true);
  view.setUint16(28, 24, true);
}

/** `pixels` over white, as a BMP file: rows from the bottom up, in blue, green, red order. */
export function encodeBitmapOverWhite(pixels: Pixels): Uint8Array {
  const { width, height, rgba } = pixels;
  const rowLength = Math.ceil((width * 3) / 4) * 4;
  const bitmap = new Uint8Array(DATA_OFFSET + rowLength * height);
  writeHeaders(bitmap, pixels);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const source = (y * width + x) * 4;
      const target = DATA_OFFSET + (height - 1 - y) * rowLength + x * 3;
      const opacity = (rgba[source + 3] ?? 0) / OPAQUE_ALPHA;
      for (let channel = 0; channel < 3; channel += 1) {
        bitmap[target + 2 - channel] = WHITE + ((rgba[source + channel] ?? 0) - WHITE) * opacity;
      }
    }
  }
  return bitmap;
}
