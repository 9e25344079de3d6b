import { useTranslation } from 'react-i18next';

import { pickImages, type ImageSource } from '@/platform/imagePicker';
import type { PhotoContext } from '@/services/photos/stagedPhotos';
import { requestConfirmation, showMenu, showToast, type MenuAction } from '@/stores/overlayStore';

import { useSession } from '../core/appContexts';
import { useAction } from '../core/useAction';

interface ImagePickerOptions {
  getMaxCount(): number;
  /** Receives the picker's temporary files, and must delete them. */
  onPick(uris: string[]): void | Promise<void>;
}

/** The picker's copies hold the original's location, and would outlast a sign-out. */
export function deletePickedFiles({ dependencies }: PhotoContext, uris: string[]): void {
  Promise.all(uris.map(dependencies.fileStore.deleteTemporaryFile)).catch(
    dependencies.errorReporter.reportError,
  );
}

/** Returns a function that offers the photo library, the camera, and then `extraActions`. */
export function useImagePicker({
  getMaxCount,
  onPick,
}: ImagePickerOptions): (extraActions?: MenuAction[]) => void {
  const { t } = useTranslation();
  const session = useSession();

  async function offerSettings(source: ImageSource): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`photos.permission.${source}.title`),
      message: t(`photos.permission.${source}.message`),
      confirmLabel: t('photos.permission.openSettings'),
      cancelLabel: t('photos.permission.notNow'),
    });
    if (isConfirmed) await session.dependencies.systemUi.openAppSettings();
  }

  const picking = useAction(
    async (source: ImageSource) => {
      const maxCount = getMaxCount();
      const result = await pickImages(source, maxCount);
      if (result.status === 'denied') return offerSettings(source);
      if (result.uris.length > maxCount) showToast(t('photos.tooManyPicked', { count: maxCount }));
      deletePickedFiles(session, result.uris.slice(maxCount));
      await onPick(result.uris.slice(0, maxCount));
    },
    { worksOffline: true },
  );

  return (extraActions = []) => {
    if (picking.isPending) return;
    showMenu({
      actions: [
        {
          label: t('photos.chooseFromLibrary'),
          icon: 'images-outline',
          onPress: () => picking.run('library'),
        },
        {
          label: t('photos.takePhoto'),
          icon: 'camera-outline',
          onPress: () => picking.run('camera'),
        },
        ...extraActions,
      ],
    });
  };
}
