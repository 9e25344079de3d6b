import { zlibSync } from 'fflate';

import { encodeBitmapOverWhite } from './opaqueBitmap';
import { decodePng } from './pngPixels';

function createChunk(type: string, data: Uint8Array) {
  const length = Buffer.alloc(4);
  length.writeUInt32BE(data.length);
  return Buffer.concat([length, Buffer.from(type), data, Buffer.alloc(4)]);
}

/** Each of `rows` starts with its filter type. The image data is split over two chunks. */
function createPng(width: number, bitDepth: number, colorType: number, rows: number[][]) {
  const header = Buffer.from([0, 0, 0, width, 0, 0, 0, rows.length, bitDepth, colorType, 0, 0, 0]);
  const data = zlibSync(new Uint8Array(rows.flat()));
  return Buffer.concat([
    Buffer.alloc(8),
    createChunk('IHDR', header),
    createChunk('IDAT', data.subarray(0, 3)),
    createChunk('IDAT', data.subarray(3)),
  ]);
}

it.each([
  ['none', [0, 20, 200, 50, 100]],
  ['sub', [1, 20, 200, 30, 156]],
  ['up', [2, 10, 201, 10, 100]],
  ['average', [3, 15, 73, 20, 0]],
  ['Paeth', [4, 10, 201, 10, 100]],
])('reverses the %s filter', (_filter, row) => {
  const { rgba } = decodePng(createPng(2, 8, 4, [[0, 10, 255, 40, 0], row]));

  expect([...rgba.subarray(8)]).toEqual([20, 20, 20, 200, 50, 50, 50, 100]);
});

it('reads the significant byte of 16-bit samples', () => {
  const { rgba } = decodePng(createPng(1, 16, 6, [[0, 1, 9, 2, 9, 3, 9, 4, 9]]));

  expect([...rgba]).toEqual([1, 2, 3, 4]);
});

it('puts white behind transparent pixels and keeps opaque ones', () => {
  const pixels = decodePng(createPng(2, 8, 6, [[0, 0, 0, 0, 0, 10, 20, 30, 255]]));

  expect([...encodeBitmapOverWhite(pixels).subarray(-8)]).toEqual([
    255, 255, 255, 30, 20, 10, 0, 0,
  ]);
});
