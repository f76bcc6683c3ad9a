let lastControl = '';

/**
 * Whether a press is the second half of a double tap, on a control that acts once, or that the
 * first half brought under the finger.
 */
export function isStray(control: string, once: boolean, isSecond: boolean): boolean {
  if (isSecond && (once || control !== lastControl)) return true;
  lastControl = control;
  return false;
}
