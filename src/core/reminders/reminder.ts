import { instantOf, MINUTE, plusDays } from '../calendar';
import type { Chore, Day, Instant, ReminderOffset, Rule } from '../model';
import { shortestGap } from '../schedule';

const MINUTES_A_DAY = 24 * 60;

export interface TaskDay {
  taskId: string;
  day: Day;
}

/** A notification. Its title and body are plain text, never markup. */
export interface Reminder {
  id: string;
  fireAt: Instant;
  title: string;
  body: string;
  /** Null for a summed reminder, and for the closing notice, which asks the user to open the app. */
  occurrence: TaskDay | null;
  /** Where it stands for several reminders of one minute that had no room: how many, and the first. */
  summed?: { count: number; parts: Reminder[] };
}

/** A notification that the system holds. */
export interface HeldReminder extends Reminder {
  /** `stale` is pending, but must be set again: say, since exact alarms were allowed. */
  state: 'pending' | 'stale' | 'shown';
}

export function reminderId({ taskId, day }: TaskDay): string {
  return `${taskId}@${day}`;
}

export function fireTime(
  { dueTime, reminderOffsetMin }: Pick<Chore, 'dueTime' | 'reminderOffsetMin'>,
  day: Day,
): Instant | null {
  if (dueTime === null || reminderOffsetMin === null) return null;
  const daysEarly = Math.floor(reminderOffsetMin / MINUTES_A_DAY);
  const minutesEarly = reminderOffsetMin % MINUTES_A_DAY;
  return instantOf(plusDays(day, -daysEarly), dueTime) - minutesEarly * MINUTE;
}

/** A reminder must come after the time before the one that it is for. */
export function fitsRepeat(offset: ReminderOffset, rule: Rule | null | undefined): boolean {
  return !rule || offset < shortestGap(rule) * MINUTES_A_DAY;
}
