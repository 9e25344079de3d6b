import { registerCleanup } from './cleanup';
import { clearFirestore } from '../../dev/clearFirestore';

let acquiredCount = 0;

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
