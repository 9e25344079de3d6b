import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  writeBatch,
  type DocumentData,
  type Firestore,
  type QueryFieldFilterConstraint,
} from 'firebase/firestore/lite';

import { registerCleanup } from './cleanup';
import { LOOPBACK_HOST, TEST_ENVIRONMENT, TEST_INBOX_PORT } from '../../dev/emulators';

export { where } from 'firebase/firestore/lite';

const MAX_BATCH_SIZE = 500;
const clientsByProject = new Map<string, Firestore>();

/** Bypasses the rules, to arrange and inspect stored data. Write times as `Date`. */
function getOwnerFirestore(projectId = TEST_ENVIRONMENT.projectId) {
  if (!clientsByProject.has(projectId)) {
    const app = initializeApp({ projectId }, randomUUID());
    const firestore = getFirestore(app);
    connectFirestoreEmulator(firestore, LOOPBACK_HOST, TEST_ENVIRONMENT.ports.firestore, {
      mockUserToken: 'owner',
    });
    clientsByProject.set(projectId, firestore);
    registerCleanup(() => {
      clientsByProject.delete(projectId);
      return deleteApp(app);
    });
  }
  return clientsByProject.get(projectId);
}

export async function readDocument(path: string) {
  return (await getDoc(doc(getOwnerFirestore(), path))).data();
}

export async function readDocuments(path: string, ...filters: QueryFieldFilterConstraint[]) {
  const { docs } = await getDocs(query(collection(getOwnerFirestore(), path), ...filters));
  return docs.map((snapshot): DocumentData => ({ ...snapshot.data(), id: snapshot.id }));
}

/** Merges each value into the document at its path; null deletes the document. */
export async function writeDocuments(
  dataByPath: Record<string, DocumentData | null>,
  projectId?: string,
) {
  const firestore = getOwnerFirestore(projectId);
  const entries = Object.entries(dataByPath);
  while (entries.length > 0) {
    const batch = writeBatch(firestore);
    for (const [path, data] of entries.splice(0, MAX_BATCH_SIZE)) {
      if (data) batch.set(doc(firestore, path), data, { merge: true });
      else batch.delete(doc(firestore, path));
    }
    await batch.commit();
  }
}

export async function readEmails(address: string): Promise<{ subject: string; text: string }[]> {
  const url = `http://${LOOPBACK_HOST}:${TEST_INBOX_PORT}/${encodeURIComponent(address)}`;
  return (await fetch(url)).json();
}

export async function readEmailCode(address: string) {
  const code = (await readEmails(address)).at(-1)?.subject.match(/\d{8}/)?.[0];
  if (!code) throw new Error(`address (${address}) has received no code`);
  return code;
}
