import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

export type BiometricType = 'face' | 'fingerprint';

export interface Biometrics {
  /** Null when the device has no strong biometric enrolled. */
  getEnrolledType(): Promise<BiometricType | null>;
  authenticate(labels: { promptMessage: string; cancelLabel: string }): Promise<boolean>;
}

export const nativeBiometrics: Biometrics = {
  async getEnrolledType() {
    if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },

  async authenticate(labels) {
    const { success } = await authenticateAsync({
      ...labels,
      biometricsSecurityLevel: 'strong',
      // The device's own passcode must not open the app: the user's family may know it.
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return success;
  },
};
