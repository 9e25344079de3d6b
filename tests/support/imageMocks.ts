/** What the mocked image modules know about an image file. */
export interface TestImage {
  width: number;
  height: number;
  format?: 'jpeg';
  /** The encoded size at quality 1. The size falls in proportion to the quality. */
  bytesPerPixel?: number;
  /** From 0 to 255, once the app has changed the pixels, which start white. */
  grayLevel?: number;
  isTransparent?: boolean;
}

/** The file is the description as JSON, padded with spaces to `byteCount`. */
export function createImageUri(image: TestImage = { width: 800, height: 600 }, byteCount = 0) {
  return `data:image/jpeg;base64,${btoa(JSON.stringify(image).padEnd(byteCount))}`;
}

export const UNREADABLE_IMAGE_URI = `data:image/jpeg;base64,${btoa('not an image')}`;

// One white pixel, with no alpha channel.
const OPAQUE_PNG_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGP4//8/AAX+Av4N70a4AAAAAElFTkSuQmCC';

// One black pixel, fully transparent.
const TRANSPARENT_PNG_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAAC0lEQVR4nGNgAAIAAAUAAXpeqz8AAAAASUVORK5CYII=';

export function parseTestImage(bytes: Uint8Array): TestImage {
  return JSON.parse(new TextDecoder().decode(bytes));
}

async function decodeImage(uri: string): Promise<TestImage> {
  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  const isBitmap = String.fromCharCode(bytes[0], bytes[1]) === 'BM';
  // The only bitmaps here are made from the one pixel of those PNGs.
  return isBitmap ? { width: 1, height: 1, grayLevel: bytes.at(-2) } : parseTestImage(bytes);
}

function cropImage(image: TestImage, { originX, originY, width, height }) {
  const isInside =
    Math.min(originX, originY) >= 0 &&
    originX + width <= image.width &&
    originY + height <= image.height;
  if (!isInside) throw new Error('The crop rectangle is outside the image');
  return { ...image, width, height };
}

function createImageRef({ width, height, grayLevel, isTransparent, bytesPerPixel = 0 }: TestImage) {
  const pngUri = isTransparent ? TRANSPARENT_PNG_URI : OPAQUE_PNG_URI;
  return {
    width,
    height,
    grayLevel,
    isTransparent,
    bytesPerPixel,
    release() {},
    saveAsync: async ({ format, compress }) => ({
      uri:
        format === 'png'
          ? pngUri
          : createImageUri(
              { width, height, format, grayLevel },
              width * height * bytesPerPixel * compress,
            ),
    }),
  };
}

export const imageManipulatorMock = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate(source: string | TestImage) {
      let task = typeof source === 'string' ? decodeImage(source) : Promise.resolve(source);
      function addStep(step: (image: TestImage) => TestImage) {
        task = task.then(step);
        return context;
      }
      const context = {
        crop: (rect) => addStep((image) => cropImage(image, rect)),
        resize: (size) => addStep((image) => ({ ...image, ...size })),
        rotate: (degrees) =>
          addStep((image) =>
            degrees % 180 === 0 ? image : { ...image, width: image.height, height: image.width },
          ),
        renderAsync: () => task.then(createImageRef),
        release() {},
      };
      return context;
    },
  },
};

const CANCELED_RESULT = { canceled: true, assets: null };

export const imagePickerMock = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => CANCELED_RESULT),
  launchImageLibraryAsync: jest.fn(async () => CANCELED_RESULT),
};

/** What the user selects the next time that the photo library opens. */
export function selectLibraryImages(uris: string[]) {
  const assets = uris.map((uri) => ({ uri }));
  imagePickerMock.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
}

/** Holds the next encoded image before it is written, until the returned function is called. */
export function pauseEncoding({ fakes: { fileStore } }) {
  const { writeBytes } = fileStore;
  let resumeEncoding: () => void;
  const pause = new Promise<void>((resolve) => (resumeEncoding = resolve));
  jest
    .spyOn(fileStore, 'writeBytes')
    .mockImplementationOnce((...args) => pause.then(() => writeBytes(...args)));
  return resumeEncoding;
}
