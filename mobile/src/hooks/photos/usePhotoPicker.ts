import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Photo } from '@streamside/domain/photos/photo';

import { UnreadableImageError } from '@/platform/imageEncoder';
import { discardStagedPhotos, stagePhoto } from '@/services/photos/stagedPhotos';
import { showToast, type MenuAction } from '@/stores/overlayStore';

import { deletePickedFiles, useImagePicker } from './useImagePicker';
import { useSession } from '../core/appContexts';

interface PhotoPickerOptions {
  /** The document that will own the photos, such as `posts/{postId}`. */
  parentPath: string;
  maxCount: number;
  /** Receives at least one staged photo. */
  onPick(photos: Photo[]): void;
}

interface PhotoPicker {
  /** Offers the photo library, the camera, and then `extraActions`. */
  openPicker(extraActions?: MenuAction[]): void;
  /** How many picked images are being encoded. */
  pendingCount: number;
}

/** Picks images and encodes them for a screen that stays open meanwhile. */
export function usePhotoPicker(options: PhotoPickerOptions): PhotoPicker {
  const { t } = useTranslation();
  const session = useSession();
  const [pendingCount, setPendingCount] = useState(0);
  // The menu and the encoding outlast the render that started them. Null once the screen is closed.
  const optionsRef = useRef<PhotoPickerOptions | null>(null);
  useEffect(() => {
    optionsRef.current = options;
    return () => {
      optionsRef.current = null;
    };
  });

  async function stageReadableImages(uris: string[]): Promise<Photo[]> {
    const photos: Photo[] = [];
    for (const uri of uris) {
      try {
        photos.push(await stagePhoto(session, uri, options.parentPath));
      } catch (error) {
        if (!(error instanceof UnreadableImageError)) throw error;
        showToast(t('photos.unreadable'));
      }
    }
    return photos;
  }

  const openPicker = useImagePicker({
    getMaxCount: () => (optionsRef.current ?? options).maxCount,
    async onPick(uris) {
      setPendingCount(uris.length);
      const photos = await stageReadableImages(uris).finally(() => {
        setPendingCount(0);
        deletePickedFiles(session, uris);
      });
      if (!optionsRef.current) await discardStagedPhotos(session, photos);
      else if (photos.length > 0) optionsRef.current.onPick(photos);
    },
  });

  return { openPicker, pendingCount };
}
