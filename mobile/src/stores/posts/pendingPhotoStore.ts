import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Photo } from '@streamside/domain/photos/photo';
import { getPostPath } from '@streamside/domain/photos/photoKeys';
import { createRecords, type Records } from '@streamside/domain/records';

import type { PhotoContext } from '@/services/photos/stagedPhotos';

import { setRecord } from '../core/recordStore';
import { stagePickedImages } from '../photos/pickedImages';

type PhotoHandler = (photos: Photo[]) => void;

/** Photos between the picker and a post's content. They outlast the composer that picked them. */
export interface PendingPhotoStore {
  /** By post id, how many images are being encoded; 0 while the picker has yet to return them. */
  imageCounts: StoreApi<Records<number>>;
  /** Encodes `selection`, and calls the post's handler if that gives at least one photo. */
  stageSelection(
    postId: string,
    selection: Promise<string[]>,
    onStaged: PhotoHandler,
  ): Promise<void>;
  /** For a composer that opens the post in the meantime, and so has its latest text. */
  replaceHandler(postId: string, onStaged: PhotoHandler): void;
}

export function createPendingPhotoStore(context: PhotoContext): PendingPhotoStore {
  const imageCounts = createStore<Records<number>>(() => createRecords());
  const handlersByPostId = new Map<string, PhotoHandler>();

  return {
    imageCounts,

    async stageSelection(postId, selection, onStaged) {
      handlersByPostId.set(postId, onStaged);
      setRecord(imageCounts, postId, 0);
      try {
        const uris = await selection;
        setRecord(imageCounts, postId, uris.length);
        const photos = await stagePickedImages(context, uris, getPostPath(postId));
        if (photos.length > 0) handlersByPostId.get(postId)?.(photos);
      } finally {
        handlersByPostId.delete(postId);
        setRecord(imageCounts, postId, undefined);
      }
    },

    replaceHandler(postId, onStaged) {
      if (handlersByPostId.has(postId)) handlersByPostId.set(postId, onStaged);
    },
  };
}
