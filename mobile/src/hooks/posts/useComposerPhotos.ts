import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LIMITS } from '@streamside/domain/limits';
import type { Photo } from '@streamside/domain/photos/photo';
import {
  createPhotoEdit,
  getPhotoTransform,
  type PhotoEdit,
} from '@streamside/domain/photos/photoEdit';
import { getPostPath } from '@streamside/domain/photos/photoKeys';

import { stageEditedPhoto } from '@/services/photos/stagedPhotos';
import { showToast } from '@/stores/overlayStore';
import type { Composer } from '@/stores/posts/composerStore';

import { usePendingPhotoCount } from './useComposer';
import { useSession } from '../core/appContexts';
import { useImagePicker } from '../photos/useImagePicker';

/** The photo before any edit in this composer, so that a second edit can undo a crop. */
interface PhotoOrigin {
  source: Photo;
  edit: PhotoEdit;
}

export interface ComposerPhotosState {
  photos: Photo[];
  /** Undefined unless photos are being picked or encoded. */
  pendingCount: number | undefined;
  addPhotos(): void;
  removePhoto(photo: Photo): void;
  getOrigin(photo: Photo): PhotoOrigin;
  applyEdit(photo: Photo, edit: PhotoEdit): Promise<void>;
}

export function useComposerPhotos(composer: Composer): ComposerPhotosState {
  const { t } = useTranslation();
  const session = useSession();
  const photos = useStore(composer.state, ({ content }) => content.photos);
  const parentPath = useStore(composer.state, ({ version }) => getPostPath(version.id));
  const [originsByKey, setOriginsByKey] = useState<Record<string, PhotoOrigin>>({});
  const pendingCount = usePendingPhotoCount(composer);
  const remainingCount = LIMITS.photosPerPost - photos.length;

  function updatePhotos(update: (currentPhotos: Photo[]) => Photo[]): void {
    composer.updateContent({ photos: update(composer.state.getState().content.photos) });
  }

  const openPicker = useImagePicker({ maxCount: remainingCount, onLaunch: composer.addPhotos });

  function getOrigin(photo: Photo): PhotoOrigin {
    return originsByKey[photo.key] ?? { source: photo, edit: createPhotoEdit(photo, 'free') };
  }

  async function applyEdit(photo: Photo, edit: PhotoEdit): Promise<void> {
    const { source, edit: previousEdit } = getOrigin(photo);
    const previousTransform = getPhotoTransform(previousEdit, source);
    const hasSamePixels =
      replaceEqualDeep(previousTransform, getPhotoTransform(edit, source)) === previousTransform;
    const editedPhoto = hasSamePixels
      ? { ...photo, brightness: edit.brightness }
      : await stageEditedPhoto(session, source, edit, parentPath);
    setOriginsByKey((origins) => ({ ...origins, [editedPhoto.key]: { source, edit } }));
    updatePhotos((current) =>
      current.map((other) => (other.key === photo.key ? editedPhoto : other)),
    );
  }

  return {
    photos,
    pendingCount,
    getOrigin,
    applyEdit,
    removePhoto: (photo) =>
      updatePhotos((current) => current.filter(({ key }) => key !== photo.key)),
    addPhotos() {
      if (remainingCount > 0) openPicker();
      else showToast(t('photos.limitReached', { maxCount: LIMITS.photosPerPost }));
    },
  };
}
