import { FUNCTIONS_REGION } from '@streamside/domain/callable';

import developmentConfig from '../firebase.json';
import testConfig from '../firebase.test.json';

export interface EmulatorEnvironment {
  projectId: string;
  ports: { auth: number; firestore: number; functions: number; smtp: number };
}

function getEmulatorPorts({ emulators }: typeof developmentConfig | typeof testConfig) {
  const { auth, firestore, functions } = emulators;
  return { auth: auth.port, firestore: firestore.port, functions: functions.port };
}

export const DEVELOPMENT_ENVIRONMENT: EmulatorEnvironment = {
  projectId: 'demo-streamside',
  ports: { ...getEmulatorPorts(developmentConfig), smtp: 2525 },
};

export const TEST_ENVIRONMENT: EmulatorEnvironment = {
  projectId: 'demo-streamside-test',
  ports: { ...getEmulatorPorts(testConfig), smtp: 12525 },
};

/** Where tests read the mail that the test SMTP server received. */
export const TEST_INBOX_PORT = 12580;

export const LOOPBACK_HOST = '127.0.0.1';
export const DEVELOPMENT_SUPPORT_EMAIL = 'support@streamside.example';

/** Where the Functions emulator on `host` serves `publicPages`. */
export function getPagesUrl(
  { projectId, ports }: EmulatorEnvironment,
  host: string = LOOPBACK_HOST,
): string {
  return `http://${host}:${ports.functions}/${projectId}/${FUNCTIONS_REGION}/publicPages`;
}
