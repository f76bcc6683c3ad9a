import type { Household } from '../household';
import type { Instant, Locale } from '../model';
import { changesTo, stillReminds, type ReminderChanges } from './changes';
import { plannedReminders } from './plan';
import type { HeldReminder } from './reminder';

/** What the app must change, so that the system holds the whole household's plan. */
export function reminderChanges(
  household: Household,
  held: readonly HeldReminder[],
  now: Instant,
  locale: Locale,
): ReminderChanges {
  return changesTo(plannedReminders(household, now, locale), held, now, ({ taskId, day }) => {
    const task = household.tasks.get(taskId);
    return !!task && stillReminds(task, day, now);
  });
}
