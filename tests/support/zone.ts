import { onTestFinished } from 'vitest';

/** Moves the test's process to another time zone until the test ends. */
export function moveTo(zone) {
  const before = process.env.TZ;
  process.env.TZ = zone;
  onTestFinished(() => void (process.env.TZ = before));
}
