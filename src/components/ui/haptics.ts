import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Marks a mode change or a save. */
export function playLightHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
