import { registerCleanup } from './cleanup';
import { LOOPBACK_HOST, TEST_ENVIRONMENT } from '../../dev/emulators';

let acquiredCount = 0;

async function clearFirestore(projectId: string) {
  const origin = `http://${LOOPBACK_HOST}:${TEST_ENVIRONMENT.ports.firestore}`;
  const url = `${origin}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  const { ok, status } = await fetch(url, { method: 'DELETE' });
  if (!ok) throw new Error(`Clearing projectId (${projectId}) failed with status ${status}`);
}

/**
 * The id of an empty project with no triggers, until the current test ends. Ids are reused, since
 * the emulator blocks every request while it compiles the rules for a new one.
 */
export function acquireProjectId() {
  const projectId = `demo-${process.pid}-${acquiredCount}`;
  acquiredCount += 1;
  registerCleanup(() => {
    acquiredCount -= 1;
    return clearFirestore(projectId);
  });
  return projectId;
}
