import { acquireProjectId } from './projectPool';
import { connectAdminFirestore } from '../../dev/adminFirestore';
import { TEST_ENVIRONMENT } from '../../dev/emulators';

/** The Admin SDK on the project that the functions and their triggers run on. Node tests only. */
export function getAdminFirestore() {
  return connectAdminFirestore(TEST_ENVIRONMENT);
}

/** An empty project with no triggers, for bulk data and for calling a handler directly. */
export function createIsolatedFirestore() {
  getAdminFirestore();
  return connectAdminFirestore({ ...TEST_ENVIRONMENT, projectId: acquireProjectId() });
}
