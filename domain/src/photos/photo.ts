import { z } from 'zod';

/** A reference to stored JPEG bytes. `key` is the MediaStore key. */
export const photoSchema = z.object({
  key: z.string(),
  width: z.number(),
  height: z.number(),
  /** From -100 to 100; drawn as an overlay wherever the photo is shown. */
  brightness: z.number(),
});
export type Photo = z.infer<typeof photoSchema>;

/** A preview has the photo's own shape, from a camera's portrait (3:4) to 16:9. */
export function getPreviewAspectRatio({ width, height }: Photo): number {
  return Math.min(Math.max(width / height, 3 / 4), 16 / 9);
}
