import type { FileStore } from '@/platform/fileStore';

/** Files as blob URLs, which last until the page or the test ends. */
export function createMemoryFileStore(): FileStore {
  const urisByPath = new Map<string, string>();
  return {
    findUri: async (area, path) => urisByPath.get(`${area}/${path}`) ?? null,

    readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),

    async writeBytes(area, path, bytes) {
      const uri = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
      urisByPath.set(`${area}/${path}`, uri);
      return uri;
    },

    async deletePath(area, path) {
      for (const storedPath of urisByPath.keys()) {
        if (`${storedPath}/`.startsWith(`${area}/${path}/`)) urisByPath.delete(storedPath);
      }
    },
  };
}
