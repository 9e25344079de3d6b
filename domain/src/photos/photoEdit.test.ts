import fc from 'fast-check';

import {
  CROP_CORNERS,
  limitSize,
  moveCrop,
  resizeCrop,
  rotateRect,
  rotateSize,
  type Rect,
  type Size,
} from './cropGeometry';
import {
  ASPECT_RATIOS,
  changeCropShape,
  createPhotoEdit,
  CROP_SHAPES,
  getPhotoTransform,
  rotatePhotoEdit,
  type PhotoEdit,
} from './photoEdit';

const TOLERANCE = 1e-6;

const createPhoto = (size: Size) => ({ key: 'posts/post/photos/photo', brightness: 0, ...size });

const sideArbitrary = fc.integer({ min: 1, max: 4096 });
const sizeArbitrary = fc.record({ width: sideArbitrary, height: sideArbitrary });
const distanceArbitrary = fc.double({ min: -5000, max: 5000, noNaN: true });
const offsetArbitrary = fc.record({ x: distanceArbitrary, y: distanceArbitrary });
const stepArbitrary = fc.record({
  type: fc.constantFrom('move', 'resize', 'rotate', 'shape'),
  offset: offsetArbitrary,
  corner: fc.constantFrom(...CROP_CORNERS),
  shape: fc.constantFrom(...CROP_SHAPES),
});

function applyStep(edit: PhotoEdit, size: Size, { type, offset, corner, shape }): PhotoEdit {
  const bounds = rotateSize(size, edit.quarterTurns);
  if (type === 'rotate') return rotatePhotoEdit(edit, size);
  if (type === 'shape') return changeCropShape(edit, size, shape);
  if (type === 'move') return { ...edit, crop: moveCrop(edit.crop, offset, bounds) };
  return {
    ...edit,
    crop: resizeCrop(edit.crop, corner, offset, bounds, ASPECT_RATIOS[edit.shape]),
  };
}

/** A photo of any size after any sequence of the editor's actions. */
const editedPhotoArbitrary = fc
  .tuple(sizeArbitrary, fc.array(stepArbitrary))
  .map(([size, steps]) => ({
    size,
    edit: steps.reduce(
      (edit, step) => applyStep(edit, size, step),
      createPhotoEdit(createPhoto(size), 'free'),
    ),
  }));

function assertForEveryEdit(assertion: (edit: PhotoEdit, size: Size) => void) {
  const property = fc.property(editedPhotoArbitrary, ({ edit, size }) => assertion(edit, size));
  fc.assert(property, { numRuns: 500 });
}

function expectInside(rect: Rect, bounds: Size, tolerance: number) {
  expect(Math.min(rect.width, rect.height)).toBeGreaterThan(0);
  expect(Math.min(rect.x, rect.y) + tolerance).toBeGreaterThanOrEqual(0);
  expect(rect.x + rect.width).toBeLessThanOrEqual(bounds.width + tolerance);
  expect(rect.y + rect.height).toBeLessThanOrEqual(bounds.height + tolerance);
}

function expectNear(rect: Rect, expectedRect: Rect, tolerance: number) {
  for (const field of ['x', 'y', 'width', 'height']) {
    expect(Math.abs(rect[field] - expectedRect[field])).toBeLessThanOrEqual(tolerance);
  }
}

describe('after any sequence of edits', () => {
  it('keeps the crop inside the rotated photo', () => {
    assertForEveryEdit((edit, size) =>
      expectInside(edit.crop, rotateSize(size, edit.quarterTurns), TOLERANCE),
    );
  });

  it('keeps the aspect ratio of a fixed shape', () => {
    assertForEveryEdit(({ crop, shape }) => {
      fc.pre(shape !== 'free');
      expect(crop.width / crop.height).toBeCloseTo(ASPECT_RATIOS[shape], 5);
    });
  });

  it('crops whole pixels inside the source photo', () => {
    assertForEveryEdit((edit, size) => {
      const transform = getPhotoTransform(edit, size);
      fc.pre(transform !== null);
      expect(Object.values(transform.crop).every(Number.isInteger)).toBe(true);
      expectInside(transform.crop, size, 0);
    });
  });

  it('outputs the area that the editor shows, within a pixel', () => {
    assertForEveryEdit((edit, size) => {
      const transform = getPhotoTransform(edit, size);
      fc.pre(transform !== null);
      expectNear(rotateRect(transform.crop, size, transform.quarterTurns), edit.crop, 1.5);
    });
  });

  it('restores a free crop with four rotations', () => {
    assertForEveryEdit((edit, size) => {
      let rotatedEdit = changeCropShape(edit, size, 'free');
      for (let turnIndex = 0; turnIndex < 4; turnIndex++) {
        rotatedEdit = rotatePhotoEdit(rotatedEdit, size);
      }
      expect(rotatedEdit.quarterTurns).toBe(edit.quarterTurns);
      expectNear(rotatedEdit.crop, edit.crop, TOLERANCE);
    });
  });
});

it('moves the top left corner to the top right with a clockwise turn', () => {
  const rect = rotateRect({ x: 0, y: 0, width: 20, height: 10 }, { width: 400, height: 300 }, 1);
  expect(rect).toEqual({ x: 290, y: 0, width: 10, height: 20 });
});

it('leaves the opposite corner where it is during a resize', () => {
  const crop = { x: 100, y: 100, width: 200, height: 100 };
  const bounds = { width: 400, height: 300 };
  const resizedCrop = resizeCrop(crop, 'topLeft', { x: 50, y: -20 }, bounds, null);
  expect(resizedCrop).toEqual({ x: 150, y: 80, width: 150, height: 120 });
});

it('has no transform when only the brightness changes', () => {
  const photo = createPhoto({ width: 800, height: 600 });
  expect(
    getPhotoTransform({ ...createPhotoEdit(photo, 'free'), brightness: 40 }, photo),
  ).toBeNull();
});

it.each([
  [
    { width: 3024, height: 4032 },
    { width: 1536, height: 2048 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
  [
    { width: 10_000, height: 1 },
    { width: 2048, height: 1 },
  ],
])('limits %j to %j', (size, expectedSize) => {
  expect(limitSize(size, 2048)).toEqual(expectedSize);
});
