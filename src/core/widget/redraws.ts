import type { Snapshot } from './snapshot';

/** A timeline has six entries: now, these and midnight. So it always lasts a day. */
const MOST_DUE_TIMES = 4;

/** The minutes of the day at which a widget may look different: midnight, and as tasks fall due. */
export function redrawMinutes(snapshot: Snapshot | null): number[] {
  const minutes = new Set([0]);
  for (const { dueTime, tick, repeat } of snapshot?.items ?? []) {
    if (!dueTime || (tick && !repeat) || minutes.size > MOST_DUE_TIMES) continue;
    const [hour = 0, minute = 0] = dueTime.split(':').map(Number);
    minutes.add((hour * 60 + minute + 1) % (24 * 60));
  }
  return [...minutes].sort((a, b) => a - b);
}
