import * as v from 'valibot';
import { dayOf } from '../calendar';
import { parseJson } from '../json';
import { DaySchema, type Instant } from '../model';

/** Two taps on one place within this time are one double tap. */
export const DOUBLE_TAP_MS = 450;

const TapSchema = v.object({
  id: v.string(),
  taskId: v.string(),
  done: v.boolean(),
  at: v.pipe(v.number(), v.safeInteger()),
  /** Noted at the tap, since the phone may be in another zone when the app reads it. */
  day: DaySchema,
});
export type Tap = v.InferOutput<typeof TapSchema>;

const QUEUE_FORMAT = 1;
const QueueSchema = v.object({ version: v.literal(QUEUE_FORMAT), taps: v.array(v.unknown()) });

export function newTap(id: string, taskId: string, done: boolean, at: Instant): Tap {
  return { id, taskId, done, at, day: dayOf(at) };
}

/** The readable taps of a stored queue, in order. One bad entry does not cost the others. */
export function parseQueue(json: string | null | undefined): Tap[] {
  const entries = parseJson(QueueSchema, json)?.taps ?? [];
  return entries.filter((entry) => v.is(TapSchema, entry));
}

/** The queue only grows at its end, so the id of one tap stands for all taps up to it. */
export function tapsAfter(taps: readonly Tap[], lastTapId: string | null): Tap[] {
  return taps.slice(taps.findIndex((tap) => tap.id === lastTapId) + 1);
}

/** The queue to store after a tap: what the app has not acknowledged, and the new one. */
export function appendTap(taps: readonly Tap[], acknowledged: string | null, tap: Tap): string {
  return JSON.stringify({ version: QUEUE_FORMAT, taps: [...tapsAfter(taps, acknowledged), tap] });
}

/** What a checkbox stands for. It names the state wanted, so a stale drawing cannot undo a tick. */
export interface TapTarget {
  taskId: string;
  done: boolean;
  row: number;
}

/** The `row` of the heading's Undo, which is no row's place. */
export const HEADING_ROW = -1;

/** Where and when a finger came down. `row` counts places from the top of the widget. */
export interface Touch {
  row: number;
  at: Instant;
}

/** The second half of a double tap, which would land on the row that just moved up. */
export function isDoubleTap(previous: Touch | null | undefined, touch: Touch): boolean {
  return previous?.row === touch.row && Math.abs(touch.at - previous.at) < DOUBLE_TAP_MS;
}
