import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Photo } from '@streamside/domain/photos/photo';

import { UnreadableImageError } from '@/platform/imageEncoder';
import { pickImages, type ImageSource } from '@/platform/imagePicker';
import { discardStagedPhotos, stagePhoto } from '@/services/photos/stagedPhotos';
import { requestConfirmation, showMenu, showToast, type MenuAction } from '@/stores/overlayStore';

import { useSession } from '../core/appContexts';
import { useAction } from '../core/useAction';

interface PhotoPickerOptions {
  /** The document that will own the photos, such as `conversations/{conversationId}`. */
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

  async function offerSettings(source: ImageSource): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`photos.permission.${source}.title`),
      message: t(`photos.permission.${source}.message`),
      confirmLabel: t('photos.permission.openSettings'),
      cancelLabel: t('photos.permission.notNow'),
    });
    if (isConfirmed) await session.dependencies.systemUi.openAppSettings();
  }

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

  // The picker's copies hold the original's location, and would outlast a sign-out.
  function deletePickedFiles(uris: string[]): void {
    const { fileStore, errorReporter } = session.dependencies;
    Promise.all(uris.map(fileStore.deleteTemporaryFile)).catch(errorReporter.reportError);
  }

  const pickPhotos = useAction(
    async (source: ImageSource) => {
      const { maxCount } = optionsRef.current ?? options;
      const result = await pickImages(source, maxCount);
      if (result.status === 'denied') return offerSettings(source);
      if (result.uris.length > maxCount) showToast(t('photos.tooManyPicked', { count: maxCount }));

      const uris = result.uris.slice(0, maxCount);
      setPendingCount(uris.length);
      const photos = await stageReadableImages(uris).finally(() => {
        setPendingCount(0);
        deletePickedFiles(result.uris);
      });
      if (!optionsRef.current) await discardStagedPhotos(session, photos);
      else if (photos.length > 0) optionsRef.current.onPick(photos);
    },
    { worksOffline: true },
  );

  function openPicker(extraActions: MenuAction[] = []): void {
    if (pickPhotos.isPending) return;
    showMenu({
      actions: [
        {
          label: t('photos.chooseFromLibrary'),
          icon: 'images-outline',
          onPress: () => pickPhotos.run('library'),
        },
        {
          label: t('photos.takePhoto'),
          icon: 'camera-outline',
          onPress: () => pickPhotos.run('camera'),
        },
        ...extraActions,
      ],
    });
  }

  return { openPicker, pendingCount };
}
