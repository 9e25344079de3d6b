import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export function playLightHaptic(): void {
  // allSettled: a phone without a haptic engine rejects, which is not a fault.
  void Promise.allSettled([impactAsync(ImpactFeedbackStyle.Light)]);
}
