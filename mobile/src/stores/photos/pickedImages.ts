import type { Photo } from '@streamside/domain/photos/photo';

import { i18n } from '@/i18n/i18n';
import { UnreadableImageError } from '@/platform/imageEncoder';
import { stagePhoto, type PhotoContext } from '@/services/photos/stagedPhotos';

import { showToast } from '../overlayStore';

/** The picker's copies hold the original's location, and would outlast a sign-out. */
export function deletePickedFiles({ dependencies }: PhotoContext, uris: string[]): void {
  Promise.all(uris.map(dependencies.fileStore.deleteTemporaryFile)).catch(
    dependencies.errorReporter.reportError,
  );
}

function reportUnreadableImage(error: unknown): void {
  if (!(error instanceof UnreadableImageError)) throw error;
  showToast(i18n.t('photos.unreadable'));
}

/** Stages the images that can be read, reports the others, and deletes the picker's files. */
export async function stagePickedImages(
  context: PhotoContext,
  uris: string[],
  parentPath: string,
): Promise<Photo[]> {
  const photos: Photo[] = [];
  try {
    for (const uri of uris) {
      const photo = await stagePhoto(context, uri, parentPath).catch(reportUnreadableImage);
      if (photo) photos.push(photo);
    }
    return photos;
  } finally {
    deletePickedFiles(context, uris);
  }
}
