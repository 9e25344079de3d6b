import jsQR from 'jsqr';
import { Path, Svg } from 'react-native-svg';

const PIXELS_PER_MODULE = 4;

/** Draws the modules of a rendered `QrCode` into a bitmap, and reads it as a camera would. */
export function decodeQrCode(element): string | undefined {
  const size = Number(element.findByType(Svg).props.viewBox.split(' ')[2]) * PIXELS_PER_MODULE;
  const pixels = new Uint8ClampedArray(size * size * 4).fill(255);
  for (const [, column, row] of element.findByType(Path).props.d.matchAll(/M(\d+) (\d+)/g)) {
    for (let y = row * PIXELS_PER_MODULE; y < (Number(row) + 1) * PIXELS_PER_MODULE; y++) {
      const start = (y * size + column * PIXELS_PER_MODULE) * 4;
      pixels.fill(0, start, start + PIXELS_PER_MODULE * 4);
    }
  }
  return jsQR(pixels, size, size, { inversionAttempts: 'dontInvert' })?.data;
}
