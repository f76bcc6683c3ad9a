import { momentOf } from '../calendar';
import type { Chore, Instant, Locale } from '../model';
import { changesTo, stillReminds, type ReminderChanges } from './changes';
import { firingAfter, firstFirings, reminderOf, type Firing, type Wording } from './firings';
import type { HeldReminder, Reminder } from './reminder';
import { countOf, partsOf, sumOf } from './summed';

/** Past this, iOS would drop the latest notification, which may be the rent's. */
const MOST_PENDING = 64;

function nextFirings(chore: Chore, now: Instant, count: number): Firing[] {
  const firings = firstFirings(chore, momentOf(now));
  for (const firing of firings) {
    const next = firings.length < count && firingAfter(firing);
    if (next) firings.push(next);
  }
  return firings;
}

function without(reminder: Reminder, taskId: string, locale: Locale): Reminder[] {
  const parts = partsOf(reminder);
  const rest = parts.filter(({ occurrence }) => occurrence?.taskId !== taskId);
  if (rest.length === parts.length) return [reminder];
  const count = countOf(reminder) - (parts.length - rest.length);
  return count === 0 ? [] : [sumOf(rest, { count, fireAt: reminder.fireAt }, locale)];
}

/** Where there is no slot left, a reminder can still join one of the same minute. */
function including(
  plan: readonly Reminder[],
  added: Reminder,
  locale: Locale,
): readonly Reminder[] {
  if (plan.length < MOST_PENDING) return [...plan, added];
  const { fireAt } = added;
  const sharing = plan.filter((other) => other.fireAt === fireAt && countOf(other) > 0);
  const host = sharing.find(({ summed }) => summed) ?? sharing[0];
  if (!host) return plan;
  const joined = sumOf([added, ...partsOf(host)], { count: countOf(host) + 1, fireAt }, locale);
  return plan.map((other) => (other === host ? joined : other));
}

/**
 * What the iOS widget must change after a press on one of its `chores`. It sees one list, so it
 * plans that chore alone: it takes it out of all that is pending, summed reminders too, and gives it
 * as many of its next reminders as it had.
 */
export function changesAfterPress(
  taskId: string,
  chores: readonly Chore[],
  held: readonly HeldReminder[],
  now: Instant,
  wording: Wording,
): ReminderChanges {
  const choreOf = (id: string): Chore | undefined => chores.find((chore) => chore.id === id);
  const pressed = choreOf(taskId);
  if (!pressed) return { cancel: [], schedule: [] };

  const { locale } = wording;
  const pending = held.filter(({ state }) => state !== 'shown');
  const had = pending.flatMap(partsOf).filter(({ occurrence }) => occurrence?.taskId === taskId);
  let plan: readonly Reminder[] = pending.flatMap((one) => without(one, taskId, locale));
  for (const firing of nextFirings(pressed, now, had.length)) {
    plan = including(plan, reminderOf(firing, wording), locale);
  }
  return changesTo(plan, held, now, (occurrence) => {
    const chore = choreOf(occurrence.taskId);
    return !chore || stillReminds(chore, occurrence.day, now);
  });
}
