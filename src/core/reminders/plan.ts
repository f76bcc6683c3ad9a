import { momentOf } from '../calendar';
import type { Household } from '../household';
import type { Instant, Locale, Task } from '../model';
import { wordsFor } from '../words/catalogue';
import { firingAfter, firstFirings, reminderOf, type Firing } from './firings';
import type { Reminder } from './reminder';
import { MOST_PARTS, sumOf } from './summed';

/** Android holds 50 pending notifications for an app. iOS holds 64, and its widget uses the rest. */
const PLAN_SIZE = 50;

/** Firings of one minute. */
interface Batch {
  fireAt: Instant;
  firings: Firing<Task>[];
}

function byMinute(firings: readonly Firing<Task>[]): Batch[] {
  const batches: Batch[] = [];
  const inOrder = [...firings].sort((a, b) => a.fireAt - b.fireAt || a.chore.seq - b.chore.seq);
  for (const firing of inOrder) {
    const last = batches[batches.length - 1];
    if (last?.fireAt === firing.fireAt) last.firings.push(firing);
    else batches.push({ fireAt: firing.fireAt, firings: [firing] });
  }
  return batches;
}

/** A slot each for as many as have room, and the last slot for all the rest. */
function spread({ fireAt, firings }: Batch, room: number): Batch[] {
  const alone = Math.min(firings.length, room) - 1;
  const singles = firings.slice(0, alone).map((firing) => ({ fireAt, firings: [firing] }));
  return [...singles, { fireAt, firings: firings.slice(alone) }];
}

/** A sum fills the plan, so what follows it only times the closing notice, and its parts will do. */
function following(slots: readonly Batch[]): Firing<Task>[] {
  return slots
    .flatMap(({ firings }) => firings.slice(0, MOST_PARTS))
    .flatMap((firing) => firingAfter(firing) ?? []);
}

/**
 * Fills the slots with each task's next reminder first, so that dailies cannot crowd out the rent,
 * and then with the soonest that follow. `missedAt` is the time of the first that got none.
 */
function filled(firsts: readonly Batch[], size: number): { slots: Batch[]; missedAt: Instant } {
  const kept = firsts.slice(0, size);
  const slots: Batch[] = [];
  kept.forEach((batch, index) => {
    const promised = kept.length - index - 1;
    slots.push(...spread(batch, size - slots.length - promised));
  });

  let waiting = byMinute(following(slots));
  for (let next; slots.length < size && (next = waiting.shift());) {
    const taken = spread(next, size - slots.length);
    slots.push(...taken);
    waiting = byMinute([...waiting.flatMap(({ firings }) => firings), ...following(taken)]);
  }
  const missedAt = Math.min(firsts[size]?.fireAt ?? Infinity, waiting[0]?.fireAt ?? Infinity);
  return { slots, missedAt };
}

/** The notifications that the system should hold, soonest first. */
export function plannedReminders(household: Household, now: Instant, locale: Locale): Reminder[] {
  const { tasks, lists, settings } = household;
  const moment = momentOf(now);
  const firsts = byMinute([...tasks.values()].flatMap((task) => firstFirings(task, moment)));
  const hasRepeat = firsts.some(({ firings }) => firings.some(({ chore }) => chore.repeat));
  const needsNotice = hasRepeat || firsts.length > PLAN_SIZE;
  const { slots, missedAt } = filled(firsts, needsNotice ? PLAN_SIZE - 1 : PLAN_SIZE);

  const worded = (firing: Firing<Task>): Reminder =>
    reminderOf(firing, { ...settings, listTitle: lists.get(firing.chore.listId)?.title, locale });
  const plan = slots.map(({ fireAt, firings }) =>
    sumOf(firings.slice(0, MOST_PARTS).map(worded), { count: firings.length, fireAt }, locale),
  );
  if (missedAt < Infinity) {
    // A notice of its own, because a tick on the widget could cancel one that rode on a reminder.
    const { openApp } = wordsFor(locale).reminders;
    plan.push({ id: 'open-app', fireAt: missedAt, ...openApp, occurrence: null });
  }
  return plan.sort((a, b) => a.fireAt - b.fireAt);
}
