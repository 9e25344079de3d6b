import type { FileArea, FileStore } from '@/platform/fileStore';

/** Files as blob URLs, which last until the page or the test ends. */
export function createMemoryFileStore(): FileStore {
  const filesByPath = new Map<string, { blob: Blob; uri: string }>();

  function storeFile(area: FileArea, path: string, parts: BlobPart[]): string {
    const blob = new Blob(parts);
    const uri = URL.createObjectURL(blob);
    filesByPath.set(`${area}/${path}`, { blob, uri });
    return uri;
  }

  return {
    findUri: async (area, path) => filesByPath.get(`${area}/${path}`)?.uri ?? null,

    readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),

    readText: async (area, path) => filesByPath.get(`${area}/${path}`)?.blob.text(),

    writeText: async (area, path, text) => void storeFile(area, path, [text]),

    writeBytes: async (area, path, bytes) => storeFile(area, path, [new Uint8Array(bytes)]),

    appendBytes: async (area, path, bytes) =>
      storeFile(area, path, [
        filesByPath.get(`${area}/${path}`)?.blob ?? '',
        new Uint8Array(bytes),
      ]),

    async deletePath(area, path) {
      for (const storedPath of filesByPath.keys()) {
        if (`${storedPath}/`.startsWith(`${area}/${path}/`)) filesByPath.delete(storedPath);
      }
    },

    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  };
}
