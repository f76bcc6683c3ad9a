import { dayOf } from '../calendar';
import type { Chore, Day, Instant } from '../model';
import { asOf, isOutstanding } from '../repeats';
import type { HeldReminder, TaskDay, Reminder } from './reminder';
import { partsOf } from './summed';

export interface ReminderChanges {
  cancel: string[];
  schedule: Reminder[];
}

function contentOf(reminder: Reminder): string {
  const parts = partsOf(reminder).map(({ id, title, body }) => [id, title, body]);
  return JSON.stringify([reminder.fireAt, reminder.title, reminder.body, parts]);
}

export function stillReminds(chore: Chore, day: Day, now: Instant): boolean {
  return chore.reminderOffsetMin !== null && isOutstanding(asOf(chore, dayOf(now)), day);
}

/** What to cancel, and then what to schedule, so that the system holds a plan. */
export function changesTo(
  reminders: readonly Reminder[],
  held: readonly HeldReminder[],
  now: Instant,
  isToDo: (occurrence: TaskDay) => boolean,
): ReminderChanges {
  const plan = new Map(reminders.map((reminder) => [reminder.id, reminder]));

  const isWanted = (reminder: HeldReminder): boolean => {
    const { id, state, fireAt } = reminder;
    const planned = plan.get(id);
    if (planned) return state === 'pending' && contentOf(reminder) === contentOf(planned);
    // One whose time has come, shown or only late, stays for as long as a task of it is not done.
    if (state !== 'shown' && fireAt > now) return false;
    return partsOf(reminder).some(({ occurrence }) => occurrence && isToDo(occurrence));
  };

  const cancel = new Set(held.filter((reminder) => !isWanted(reminder)).map(({ id }) => id));
  const kept = new Set(held.map(({ id }) => id).filter((id) => !cancel.has(id)));
  return { cancel: [...cancel], schedule: [...plan.values()].filter(({ id }) => !kept.has(id)) };
}
