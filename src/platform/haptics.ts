import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function tickFeedback(): void {
  // A phone that cannot vibrate has still ticked the task.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
