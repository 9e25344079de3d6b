import { LOOPBACK_HOST, TEST_ENVIRONMENT } from './emulators';

/** Deletes every document of a project on the test emulator. No trigger fires. */
export async function clearFirestore(projectId: string): Promise<void> {
  const origin = `http://${LOOPBACK_HOST}:${TEST_ENVIRONMENT.ports.firestore}`;
  const url = `${origin}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const { ok, status } = await fetch(url, { method: 'DELETE' });
  if (!ok) throw new Error(`Clearing projectId (${projectId}) failed with status ${status}`);
}
