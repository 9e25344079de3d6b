import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import { LIMITS } from '@streamside/domain/limits';
import { limitSize, type Size } from '@streamside/domain/photos/cropGeometry';
import type { PhotoTransform } from '@streamside/domain/photos/photoEdit';
import type { PhotoVariant } from '@streamside/domain/photos/photoKeys';

import type { FileStore } from './fileStore';
import { applyBrightness, encodeBitmapOverWhite, hasTransparency } from './opaqueBitmap';
import { decodePng, type Pixels } from './pngPixels';
import { createRandomId } from './randomId';

const JPEG_QUALITIES = [0.8, 0.65, 0.5, 0.35, 0.2, 0.05];

// Enough to show whether an image has transparent areas, and quick to decode in JavaScript.
const TRANSPARENCY_SAMPLE_LONG_EDGE = 64;

interface EncodedImage extends Size {
  bytes: Uint8Array;
}

export class UnreadableImageError extends Error {
  constructor(cause: unknown) {
    super('The image could not be decoded', { cause });
    this.name = 'UnreadableImageError';
  }
}

/** Decoded bitmaps take tens of megabytes each, so they are released without waiting for GC. */
async function withRenderedImage<Result>(
  context: ImageManipulatorContext,
  processImage: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync().catch((error: unknown) => {
      throw new UnreadableImageError(error);
    });
    return await processImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

function encodeJpeg(
  fileStore: FileStore,
  source: ImageRef,
  longEdge: number,
): Promise<EncodedImage> {
  const size = limitSize(source, longEdge);
  return withRenderedImage(ImageManipulator.manipulate(source).resize(size), async (image) => {
    for (const compress of JPEG_QUALITIES) {
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
      const bytes = await fileStore.readBytes(uri);
      await fileStore.deleteTemporaryFile(uri);
      if (bytes.length <= LIMITS.photoBytes) return { ...size, bytes };
    }
    throw new Error(`The JPEG exceeds photoBytes (${LIMITS.photoBytes}) at the lowest quality`);
  });
}

function readPixels(fileStore: FileStore, source: ImageRef, longEdge: number): Promise<Pixels> {
  const context = ImageManipulator.manipulate(source).resize(limitSize(source, longEdge));
  return withRenderedImage(context, async (image) => {
    const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
    const png = await fileStore.readBytes(uri);
    await fileStore.deleteTemporaryFile(uri);
    return decodePng(png);
  });
}

async function withPixelImage<Result>(
  fileStore: FileStore,
  pixels: Pixels,
  processImage: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const path = `${createRandomId()}.bmp`;
  const uri = await fileStore.writeBytes('cache', path, encodeBitmapOverWhite(pixels));
  try {
    return await withRenderedImage(ImageManipulator.manipulate(uri), processImage);
  } finally {
    await fileStore.deletePath('cache', path);
  }
}

/** Android's JPEG encoder makes transparent pixels black, and the manipulator cannot fill them. */
async function withOpaqueImage<Result>(
  fileStore: FileStore,
  image: ImageRef,
  processImage: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const sample = await readPixels(fileStore, image, TRANSPARENCY_SAMPLE_LONG_EDGE);
  if (!hasTransparency(sample)) return processImage(image);
  return withPixelImage(
    fileStore,
    await readPixels(fileStore, image, LIMITS.photoLongEdge),
    processImage,
  );
}

/** A JPEG with `brightness` in its pixels, for use outside the app. The manipulator has no such action. */
export function encodeWithBrightness(
  fileStore: FileStore,
  sourceUri: string,
  brightness: number,
): Promise<EncodedImage> {
  return withRenderedImage(ImageManipulator.manipulate(sourceUri), async (source) => {
    const pixels = applyBrightness(
      await readPixels(fileStore, source, LIMITS.photoLongEdge),
      brightness,
    );
    return withPixelImage(fileStore, pixels, (image) =>
      encodeJpeg(fileStore, image, LIMITS.photoLongEdge),
    );
  });
}

/**
 * Decodes the image upright and encodes its pixels again, which drops all metadata, the location
 * included. Sizes come from the decoded image, since a picker may report them before orientation.
 */
export function encodeImage(
  fileStore: FileStore,
  sourceUri: string,
  transform: PhotoTransform | null,
): Promise<Record<PhotoVariant, EncodedImage>> {
  const context = ImageManipulator.manipulate(sourceUri);
  if (transform) {
    const { x: originX, y: originY, width, height } = transform.crop;
    // The crop comes first, because iOS can round the size of a rotated image down by a pixel.
    context.crop({ originX, originY, width, height }).rotate(transform.quarterTurns * 90);
  }
  return withRenderedImage(context, (decodedImage) =>
    withOpaqueImage(fileStore, decodedImage, async (image) => ({
      full: await encodeJpeg(fileStore, image, LIMITS.photoLongEdge),
      thumbnail: await encodeJpeg(fileStore, image, LIMITS.thumbnailLongEdge),
    })),
  );
}
