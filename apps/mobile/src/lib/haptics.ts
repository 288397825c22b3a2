import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function tapHaptic(): void {
  // Some phones have no haptic engine.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
