import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playHapticTick(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
