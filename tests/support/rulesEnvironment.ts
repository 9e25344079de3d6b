import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import {
  doc,
  setLogLevel,
  writeBatch,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore';

import { LOOPBACK_HOST, TEST_ENVIRONMENT } from '../../dev/emulators';

export const GROUP_ID = 'tuesday';

/**
 * `owner`, `member` and `leader` belong to GROUP_ID. `outsider` has an account in no group.
 * `deleted` has a valid token and no account. Each role is also that user's id.
 */
export const ROLES = ['owner', 'member', 'leader', 'outsider', 'deleted', 'signedOut'] as const;
export type Role = (typeof ROLES)[number];

const MEMBER_IDS = ['leader', 'owner', 'member'];

const BASE_DOCUMENTS = {
  ...Object.fromEntries(
    MEMBER_IDS.map((id) => [`accessLists/${id}`, { groupIds: [`personal_${id}`, GROUP_ID] }]),
  ),
  'accessLists/outsider': { groupIds: ['personal_outsider'] },
  [`groups/${GROUP_ID}`]: { memberIds: MEMBER_IDS, leaderIds: ['leader'] },
};

/** Gives a test file its own project, with no triggers, reset to the roles before each test. */
export function setUpRulesEnvironment() {
  let environment: RulesTestEnvironment;
  const clients = new Map<Role, Firestore>();

  function getClient(role: Role): Firestore {
    if (!clients.has(role)) {
      const context =
        role === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(role);
      clients.set(role, context.firestore());
    }
    return clients.get(role);
  }

  function seedDocuments(dataByPath: Record<string, DocumentData>) {
    return environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      const batch = writeBatch(firestore);
      for (const [path, data] of Object.entries(dataByPath)) batch.set(doc(firestore, path), data);
      await batch.commit();
    });
  }

  /** Resolves to false on `permission-denied`; any other error fails the test. */
  async function isAllowed(role: Role, operation: (firestore: Firestore) => Promise<unknown>) {
    try {
      await operation(getClient(role));
      return true;
    } catch (error) {
      if (error.code === 'permission-denied') return false;
      throw error;
    }
  }

  /** Tries `operation` as every role, `owner` last, and returns the allowed ones in ROLES order. */
  async function findAllowedRoles(
    operation: (firestore: Firestore, role: Role) => Promise<unknown>,
  ) {
    const allowedRoles: Role[] = [];
    for (const role of [...ROLES].reverse()) {
      if (await isAllowed(role, (firestore) => operation(firestore, role)))
        allowedRoles.unshift(role);
    }
    return allowedRoles;
  }

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID()}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: TEST_ENVIRONMENT.ports.firestore,
        rules: readFileSync('firestore/firestore.rules', 'utf8'),
      },
    });
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await seedDocuments(BASE_DOCUMENTS);
  });
  afterAll(() => environment.cleanup());

  return { seedDocuments, isAllowed, findAllowedRoles };
}
