import { instantOf, MINUTE } from '../calendar';
import type { Chore, Day, Instant } from '../model';

/** One day of one task. */
export interface Occurrence {
  taskId: string;
  day: Day;
}

/** A notification. Its title and body are plain text, never markup. */
export interface Reminder {
  id: string;
  fireAt: Instant;
  title: string;
  body: string;
  /** Null for the closing notice, which asks the user to open the app. */
  occurrence: Occurrence | null;
}

export function reminderId({ taskId, day }: Occurrence): string {
  return `${taskId}@${day}`;
}

export function fireTime(
  { dueTime, reminderOffsetMin }: Pick<Chore, 'dueTime' | 'reminderOffsetMin'>,
  day: Day,
): Instant | null {
  if (dueTime === null || reminderOffsetMin === null) return null;
  return instantOf(day, dueTime) - reminderOffsetMin * MINUTE;
}
