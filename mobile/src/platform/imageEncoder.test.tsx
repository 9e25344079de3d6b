import { LIMITS } from '@streamside/domain/limits';

import { encodeImage, UnreadableImageError } from './imageEncoder';
import { createMemoryFileStore } from '../../../dev/fakes/memoryFileStore';
import {
  createImageUri,
  parseTestImage,
  UNREADABLE_IMAGE_URI,
  type TestImage,
} from '../../../tests/support/imageMocks';

const SIDEWAYS_IMAGE: TestImage = { width: 4032, height: 3024, exifOrientation: 6 };

const encodeTestImage = (image: TestImage, transform = null) =>
  encodeImage(createMemoryFileStore(), createImageUri(image), transform);

it('stores a 4032×3024 image with orientation 6 upright', async () => {
  expect(await encodeTestImage(SIDEWAYS_IMAGE)).toMatchObject({
    full: { width: 1536, height: 2048 },
    thumbnail: { width: 540, height: 720 },
  });
});

it('crops the upright image, then rotates it', async () => {
  const transform = { crop: { x: 0, y: 3032, width: 2000, height: 1000 }, quarterTurns: 1 };
  expect((await encodeTestImage(SIDEWAYS_IMAGE, transform)).full).toMatchObject({
    width: 1000,
    height: 2000,
  });
});

it.each([{ format: 'jpeg', hasLocation: true }, { format: 'heic' }] as const)(
  'encodes an unedited 800×600 image with %j again, at its own size',
  async (fields) => {
    const { full } = await encodeTestImage({ width: 800, height: 600, ...fields });
    expect(parseTestImage(full.bytes)).toEqual({ width: 800, height: 600, format: 'jpeg' });
  },
);

it('lowers the quality only until the photo fits photoBytes', async () => {
  const { full } = await encodeTestImage({ width: 2000, height: 1000, bytesPerPixel: 0.7 });
  expect(full.bytes.length).toBeLessThanOrEqual(LIMITS.photoBytes);
  expect(full.bytes.length).toBeGreaterThan(LIMITS.photoBytes * 0.8);
});

it('rejects a file that is not an image', async () => {
  await expect(encodeImage(createMemoryFileStore(), UNREADABLE_IMAGE_URI, null)).rejects.toThrow(
    UnreadableImageError,
  );
});
