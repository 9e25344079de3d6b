import type { Biometrics } from '@/platform/biometrics';

/** A fingerprint reader. Set `isRecognized` to choose its answer. */
export function createFakeBiometrics(): Biometrics & { state: { isRecognized: boolean } } {
  const state = { isRecognized: true };
  return {
    state,
    getEnrolledType: async () => 'fingerprint',
    authenticate: async () => state.isRecognized,
  };
}
