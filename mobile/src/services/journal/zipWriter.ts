import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { FileStore } from '@/platform/fileStore';

/** Writes each entry to the file as it is added, so that one photo at a time is in memory. */
export interface ZipWriter {
  addText(name: string, text: string): Promise<void>;
  /** Without compression, which gains nothing on a JPEG. */
  addBytes(name: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to the file's URI. */
  finish(): Promise<string>;
}

/** `path` is in the cache area. */
export async function createZipWriter(fileStore: FileStore, path: string): Promise<ZipWriter> {
  let uri = await fileStore.writeBytes('cache', path, new Uint8Array());
  const chunks: Uint8Array[] = [];
  // These streams are synchronous, so an error is thrown to the caller of `push` or `end`.
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });

  async function writeChunks(): Promise<void> {
    for (const chunk of chunks.splice(0)) uri = await fileStore.appendBytes('cache', path, chunk);
  }

  function addEntry(entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array): Promise<void> {
    zip.add(entry);
    entry.push(bytes, true);
    return writeChunks();
  }

  return {
    addText: (name, text) => addEntry(new ZipDeflate(name), strToU8(text)),
    addBytes: (name, bytes) => addEntry(new ZipPassThrough(name), bytes),
    async finish() {
      zip.end();
      await writeChunks();
      return uri;
    },
  };
}
