import { LIMITS } from '@streamside/domain/limits';

import { encodeImage, UnreadableImageError } from './imageEncoder';
import { createMemoryFileStore } from '../../../dev/fakes/memoryFileStore';
import {
  createImageUri,
  parseTestImage,
  UNREADABLE_IMAGE_URI,
  type TestImage,
} from '../../../tests/support/imageMocks';

const PORTRAIT_IMAGE: TestImage = { width: 3024, height: 4032 };

const encodeTestImage = (image: TestImage, transform = null) =>
  encodeImage(createMemoryFileStore(), createImageUri(image), transform);

it('limits the long edge of the photo and of its thumbnail', async () => {
  expect(await encodeTestImage(PORTRAIT_IMAGE)).toMatchObject({
    full: { width: 1536, height: 2048 },
    thumbnail: { width: 540, height: 720 },
  });
});

it('crops the image, then rotates it', async () => {
  const transform = { crop: { x: 0, y: 3032, width: 2000, height: 1000 }, quarterTurns: 1 };
  expect((await encodeTestImage(PORTRAIT_IMAGE, transform)).full).toMatchObject({
    width: 1000,
    height: 2000,
  });
});

it('encodes a small unedited image as a JPEG at its own size', async () => {
  const { full } = await encodeTestImage({ width: 800, height: 600 });
  expect(parseTestImage(full.bytes)).toEqual({ width: 800, height: 600, format: 'jpeg' });
});

it('lowers the quality only until the photo fits photoBytes', async () => {
  const { full } = await encodeTestImage({ width: 2000, height: 1000, bytesPerPixel: 0.7 });
  expect(full.bytes.length).toBeLessThanOrEqual(LIMITS.photoBytes);
  expect(full.bytes.length).toBeGreaterThan(LIMITS.photoBytes * 0.8);
});

it('puts white behind a transparent image', async () => {
  const { full } = await encodeTestImage({ width: 1, height: 1, isTransparent: true });

  expect(parseTestImage(full.bytes).grayLevel).toBe(255);
});

it('rejects a file that is not an image', async () => {
  await expect(encodeImage(createMemoryFileStore(), UNREADABLE_IMAGE_URI, null)).rejects.toThrow(
    UnreadableImageError,
  );
});
