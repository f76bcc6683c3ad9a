export function tickFeedback(): void {
  navigator.vibrate?.(8);
}
