import { useTranslation } from 'react-i18next';

import { pickImages, type ImageSource } from '@/platform/imagePicker';
import { requestConfirmation, showMenu, showToast, type MenuAction } from '@/stores/overlayStore';
import { deletePickedFiles } from '@/stores/photos/pickedImages';

import { useSession } from '../core/appContexts';
import { useAction } from '../core/useAction';

interface ImagePickerOptions {
  maxCount: number;
  /**
   * Called as the picker opens, since it can return long after it has left the screen. `selection`
   * resolves to its temporary files, which this must delete.
   */
  onLaunch(selection: Promise<string[]>): Promise<void>;
}

/** Returns a function that offers the photo library, the camera, and then `extraActions`. */
export function useImagePicker({
  maxCount,
  onLaunch,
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

  async function selectImages(source: ImageSource): Promise<string[]> {
    const result = await pickImages(source, maxCount);
    if (result.status === 'denied') {
      offerSettings(source).catch(session.dependencies.errorReporter.reportError);
      return [];
    }
    if (result.uris.length > maxCount) showToast(t('photos.tooManyPicked', { count: maxCount }));
    deletePickedFiles(session, result.uris.slice(maxCount));
    return result.uris.slice(0, maxCount);
  }

  const picking = useAction((source: ImageSource) => onLaunch(selectImages(source)), {
    worksOffline: true,
  });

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
