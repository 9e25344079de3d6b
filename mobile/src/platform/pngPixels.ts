import { unzlibSync } from 'fflate';

import type { Size } from '@streamside/domain/photos/cropGeometry';

export interface Pixels extends Size {
  /** Four bytes a pixel, from the top row down. */
  rgba: Uint8Array;
}

export const OPAQUE_ALPHA = 255;

const SIGNATURE_LENGTH = 8;
// The length and type before a chunk's data, and the checksum after it.
const [CHUNK_HEADER_LENGTH, CHUNK_CHECKSUM_LENGTH] = [8, 4];
const HEADER_OFFSETS = { width: 16, height: 20, bitDepth: 24, colorType: 25 };
const IMAGE_DATA_CHUNK_TYPE = 0x49444154;
// The indexes of the red, green, blue and, if there is one, alpha samples of each color type.
const CHANNELS_BY_COLOR_TYPE: Record<number, number[]> = {
  0: [0, 0, 0],
  2: [0, 1, 2],
  4: [0, 0, 0, 1],
  6: [0, 1, 2, 3],
};

function inflateImageData(png: Uint8Array, view: DataView): Uint8Array {
  const compressed = new Uint8Array(png.length);
  let compressedLength = 0;
  for (let offset = SIGNATURE_LENGTH; offset < png.length;) {
    const start = offset + CHUNK_HEADER_LENGTH;
    const end = start + view.getUint32(offset);
    if (view.getUint32(offset + 4) === IMAGE_DATA_CHUNK_TYPE) {
      compressed.set(png.subarray(start, end), compressedLength);
      compressedLength += end - start;
    }
    offset = end + CHUNK_CHECKSUM_LENGTH;
  }
  return unzlibSync(compressed.subarray(0, compressedLength));
}

/** The filters of https://www.w3.org/TR/png-3/#9Filter-types. */
function predictByte(filterType: number, left: number, above: number, aboveLeft: number): number {
  if (filterType === 1) return left;
  if (filterType === 2) return above;
  if (filterType === 3) return (left + above) >> 1;
  const leftDistance = Math.abs(above - aboveLeft);
  const aboveDistance = Math.abs(left - aboveLeft);
  const cornerDistance = Math.abs(left + above - 2 * aboveLeft);
  if (leftDistance <= aboveDistance && leftDistance <= cornerDistance) return left;
  return aboveDistance <= cornerDistance ? above : aboveLeft;
}

function unfilterRow(
  filterType: number,
  row: Uint8Array,
  rowAbove: Uint8Array,
  pixelLength: number,
): void {
  if (filterType === 0) return;
  for (let index = 0; index < row.length; index += 1) {
    const left = row[index - pixelLength] ?? 0;
    const aboveLeft = rowAbove[index - pixelLength] ?? 0;
    row[index] = (row[index] ?? 0) + predictByte(filterType, left, rowAbove[index] ?? 0, aboveLeft);
  }
}

/** Decodes a PNG as the system's encoder writes it, with no palette and no interlacing. */
export function decodePng(png: Uint8Array): Pixels {
  const view = new DataView(png.buffer, png.byteOffset, png.length);
  const colorType = view.getUint8(HEADER_OFFSETS.colorType);
  const channels = CHANNELS_BY_COLOR_TYPE[colorType];
  if (!channels) throw new Error(`colorType (${colorType}) is not supported`);
  const width = view.getUint32(HEADER_OFFSETS.width);
  const height = view.getUint32(HEADER_OFFSETS.height);
  // iOS writes 16 bits a sample for a wide-color image; the first byte is the significant one.
  const sampleLength = view.getUint8(HEADER_OFFSETS.bitDepth) / 8;
  const pixelLength = new Set(channels).size * sampleLength;
  const rowLength = 1 + width * pixelLength;

  const data = inflateImageData(png, view);
  const rgba = new Uint8Array(width * height * 4).fill(OPAQUE_ALPHA);
  let rowAbove: Uint8Array = new Uint8Array(rowLength);
  for (let y = 0; y < height; y += 1) {
    const row = data.subarray(y * rowLength + 1, (y + 1) * rowLength);
    unfilterRow(data[y * rowLength] ?? 0, row, rowAbove, pixelLength);
    for (let index = 0; index < width * 4; index += 1) {
      const channel = channels[index % 4];
      if (channel === undefined) continue;
      rgba[y * width * 4 + index] = row[(index >> 2) * pixelLength + channel * sampleLength] ?? 0;
    }
    rowAbove = row;
  }
  return { width, height, rgba };
}
