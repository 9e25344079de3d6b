import { Directory, File, Paths } from 'expo-file-system';

/** `document` files last until deleted; the system may purge `cache` files at any time. */
export type FileArea = 'document' | 'cache';

/** Files are named by area and relative path, since the app's container path can change. */
export interface FileStore {
  /** The file's current URI, or null if it does not exist. */
  findUri(area: FileArea, path: string): Promise<string | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** The file's UTF-8 text, or undefined if it does not exist. */
  readText(area: FileArea, path: string): Promise<string | undefined>;
  /** Creates or replaces the file. */
  writeText(area: FileArea, path: string, text: string): Promise<void>;
  /** Creates or replaces the file and returns its URI. */
  writeBytes(area: FileArea, path: string, bytes: Uint8Array): Promise<string>;
  /** Appends to a file that `writeBytes` created, and returns its URI. */
  appendBytes(area: FileArea, path: string, bytes: Uint8Array): Promise<string>;
  /** Deletes a file or a whole directory, if it exists. */
  deletePath(area: FileArea, path: string): Promise<void>;
  /** Deletes a file that a native module left in the cache directory; ignores any other `uri`. */
  deleteTemporaryFile(uri: string): Promise<void>;
}

function writeFile(area: FileArea, path: string, content: string | Uint8Array): string {
  const file = new File(Paths[area], path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

export const nativeFileStore: FileStore = {
  async findUri(area, path) {
    const file = new File(Paths[area], path);
    return file.exists ? file.uri : null;
  },

  readBytes: (uri) => new File(uri).bytes(),

  async readText(area, path) {
    const file = new File(Paths[area], path);
    return file.exists ? file.text() : undefined;
  },

  writeText: async (area, path, text) => void writeFile(area, path, text),

  writeBytes: async (area, path, bytes) => writeFile(area, path, bytes),

  async appendBytes(area, path, bytes) {
    const file = new File(Paths[area], path);
    file.write(bytes, { append: true });
    return file.uri;
  },

  async deletePath(area, path) {
    const uri = Paths.join(Paths[area], path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },

  async deleteTemporaryFile(uri) {
    if (uri.startsWith(Paths.cache.uri) && Paths.info(uri).exists) new File(uri).delete();
  },
};
