import { dayOf } from '../calendar';
import type { Household } from '../household';
import type { Instant, Locale } from '../model';
import { asOf, isOutstanding } from '../repeats';
import { plannedReminders } from './plan';
import type { Reminder } from './reminder';

/** A notification that the system holds. */
export interface HeldReminder extends Reminder {
  /** `stale` is pending, but must be set again: say, since exact alarms were allowed. */
  state: 'pending' | 'stale' | 'shown';
}

export interface ReminderChanges {
  cancel: string[];
  schedule: Reminder[];
}

function isSame(held: HeldReminder, planned: Reminder): boolean {
  const { state, fireAt, title, body } = held;
  return (
    state === 'pending' &&
    fireAt === planned.fireAt &&
    title === planned.title &&
    body === planned.body
  );
}

/** What to cancel, and then what to schedule, so that the system holds the plan. */
export function reminderChanges(
  household: Household,
  held: readonly HeldReminder[],
  now: Instant,
  locale: Locale,
): ReminderChanges {
  const plan = new Map(plannedReminders(household, now, locale).map((r) => [r.id, r]));

  const isWanted = (reminder: HeldReminder): boolean => {
    const planned = plan.get(reminder.id);
    if (planned) return isSame(reminder, planned);
    // One whose time has come, shown or only late, stays for as long as its task is not done.
    const { occurrence, state, fireAt } = reminder;
    if (!occurrence || (state !== 'shown' && fireAt > now)) return false;
    const task = household.tasks.get(occurrence.taskId);
    if (!task || task.reminderOffsetMin === null) return false;
    return isOutstanding(asOf(task, dayOf(now)), occurrence.day);
  };

  const cancel = new Set(held.filter((reminder) => !isWanted(reminder)).map(({ id }) => id));
  const kept = new Set(held.map(({ id }) => id).filter((id) => !cancel.has(id)));
  return { cancel: [...cancel], schedule: [...plan.values()].filter(({ id }) => !kept.has(id)) };
}
