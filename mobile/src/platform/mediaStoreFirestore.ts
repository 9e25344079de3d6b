import {
  Bytes,
  doc,
  getDocFromServer,
  runTransaction,
  serverTimestamp,
  type Transaction,
} from 'firebase/firestore';

import type { FileStore } from './fileStore';
import type { FirebaseClient } from './firebaseClient';
import { getMediaCachePath, MediaNotFoundError, type MediaStore } from './mediaStore';

/**
 * A key is the path of the document that holds the bytes, so the rules of its parent decide who
 * reads it. Each file is downloaded once, into the signed-in user's cache directory.
 */
export function createFirestoreMediaStore(
  { auth, firestore }: Pick<FirebaseClient, 'auth' | 'firestore'>,
  fileStore: FileStore,
): MediaStore {
  async function getUserId(): Promise<string> {
    await auth.authStateReady();
    if (!auth.currentUser) throw new Error('auth.currentUser is null');
    return auth.currentUser.uid;
  }

  const getCachePath = (userId: string, key: string): string =>
    `${getMediaCachePath(userId, key)}.jpg`;

  // Unlike setDoc, a transaction fails offline, which leaves retries to the write queue.
  async function commitWriteOnce(write: (transaction: Transaction) => void): Promise<void> {
    await runTransaction(firestore, async (transaction) => write(transaction), { maxAttempts: 1 });
  }

  return {
    async put(localUri, key) {
      const [ownerId, bytes] = await Promise.all([getUserId(), fileStore.readBytes(localUri)]);
      const data = { ownerId, bytes: Bytes.fromUint8Array(bytes), createdAt: serverTimestamp() };
      await commitWriteOnce((transaction) => transaction.set(doc(firestore, key), data));
      await fileStore.writeBytes('cache', getCachePath(ownerId, key), bytes);
    },

    async urlFor(key) {
      const cachePath = getCachePath(await getUserId(), key);
      const cachedUri = await fileStore.findUri('cache', cachePath);
      if (cachedUri) return cachedUri;

      const bytes: unknown = (await getDocFromServer(doc(firestore, key))).get('bytes');
      if (!(bytes instanceof Bytes)) throw new MediaNotFoundError(key);
      return fileStore.writeBytes('cache', cachePath, bytes.toUint8Array());
    },

    async remove(key) {
      await commitWriteOnce((transaction) => transaction.delete(doc(firestore, key)));
      await fileStore.deletePath('cache', getCachePath(await getUserId(), key));
    },
  };
}
