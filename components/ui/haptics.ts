import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export function playPressHaptic(): void {
  // Rejects on devices without a vibration motor, where the press still has visual feedback.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
