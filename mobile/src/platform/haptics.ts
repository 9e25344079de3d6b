import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playLightHaptic(): void {
  // allSettled: a device without a haptic engine rejects, which is not a fault.
  void Promise.allSettled([impactAsync(ImpactFeedbackStyle.Light)]);
}
