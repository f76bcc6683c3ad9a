import { plusDays } from '../calendar';
import type { Chore, Day } from '../model';
import { occurrences, withoutTick } from '../repeats';
import { reminderId } from './reminder';

/** How far back a missed occurrence's notification is looked for. */
const DAYS_BACK = 7;

/**
 * The ids of the reminders that a chore's tick has made pointless, shown or pending. It is for a
 * widget that cannot run the engine, and so cannot reconcile.
 */
export function remindersEndedBy(chore: Chore): string[] {
  const { id, tick, dueDate, reminderOffsetMin } = chore;
  if (!tick || !dueDate || reminderOffsetMin === null) return [];
  const days = new Set<Day>([tick.was?.dueDate ?? dueDate]);
  for (const { day } of occurrences(withoutTick(chore), plusDays(tick.day, -DAYS_BACK))) {
    if (day >= dueDate) break;
    days.add(day);
  }
  return [...days].map((day) => reminderId({ taskId: id, day }));
}
