/** Stores JPEG files by key. A key is never reused for other bytes, so its file can be cached. */
export interface MediaStore {
  put(localUri: string, key: string): Promise<void>;
  /** Rejects with MediaNotFoundError when nothing is stored under `key`. */
  urlFor(key: string): Promise<string>;
  /** Succeeds when nothing is stored under `key`. */
  remove(key: string): Promise<void>;
}

export class MediaNotFoundError extends Error {
  constructor(readonly key: string) {
    super(`No media is stored under key (${key})`);
    this.name = 'MediaNotFoundError';
  }
}

/** Where a MediaStore keeps its downloads, relative to the cache directory. */
export function getMediaCachePath(userId: string, keyPrefix: string): string {
  return `${userId}/media/${keyPrefix}`;
}
