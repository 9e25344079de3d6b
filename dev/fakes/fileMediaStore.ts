import type { FileStore } from '@/platform/fileStore';
import { MediaNotFoundError, type MediaStore } from '@/platform/mediaStore';

/** Keeps media in the document directory, so no other device can see it. */
export function createFileMediaStore(fileStore: FileStore): MediaStore {
  const getPath = (key: string): string => `media/${key}.jpg`;
  return {
    async put(localUri, key) {
      await fileStore.writeBytes('document', getPath(key), await fileStore.readBytes(localUri));
    },

    async urlFor(key) {
      const uri = await fileStore.findUri('document', getPath(key));
      if (!uri) throw new MediaNotFoundError(key);
      return uri;
    },

    remove: (key) => fileStore.deletePath('document', getPath(key)),
  };
}
