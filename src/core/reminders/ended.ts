import { laterOf, plusDays } from '../calendar';
import type { Chore, Day } from '../model';
import { occurrenceFrom } from '../schedule';
import { reminderId } from './reminder';

/** How far back a missed occurrence's notification is looked for. */
const DAYS_BACK = 7;

/**
 * The ids of the reminders that a chore's tick has made pointless, shown or pending. It is for a
 * widget that cannot run the engine, and so cannot reconcile.
 */
export function remindersEndedBy({
  id,
  tick,
  repeat,
  dueDate,
  reminderOffsetMin,
}: Chore): string[] {
  if (!tick || !dueDate || reminderOffsetMin === null) return [];
  const days = new Set<Day>(tick.backOn && dueDate >= tick.backOn ? [] : [dueDate]);
  if (repeat && tick.backOn) {
    const after = (from: Day): Day => occurrenceFrom(repeat, dueDate, from);
    const earliest = plusDays(tick.day, -DAYS_BACK);
    const start = repeat.kind === 'daily' ? earliest : laterOf(earliest, dueDate);
    for (let day = after(start); day < tick.backOn; day = after(plusDays(day, 1))) days.add(day);
  }
  return [...days].map((day) => reminderId({ taskId: id, day }));
}
