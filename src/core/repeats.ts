import { laterOf, plusDays } from './calendar';
import type { Chore, Day, Instant, Repeat } from './model';
import { isEveryDay, occurrenceAfter } from './schedule';

/**
 * The chore as it stands on a day. Nothing ever resets a repeat: every read and every command
 * goes through here, so the answer does not depend on when the app last ran.
 */
export function asOf<T extends Chore>(chore: T, day: Day): T {
  const backOn = chore.tick?.backOn;
  if (backOn && backOn <= day) {
    const partner = chore.assignee === 'A' ? 'B' : 'A';
    const assignee = chore.takeTurns ? partner : chore.assignee;
    return asOf({ ...chore, tick: null, dueDate: backOn, assignee }, day);
  }
  const isBehind = !chore.tick && isEveryDay(chore.repeat) && (chore.dueDate ?? '') < day;
  return isBehind ? { ...chore, dueDate: day } : chore;
}

/** The day on which a repeat comes back after a tick that counts for `day`. */
export function dayBack(repeat: Repeat, dueDate: Day, day: Day): Day {
  if (repeat.kind === 'daily' && repeat.every > 1) return plusDays(day, repeat.every);
  // Never before its own date, which a skip or a late start may have put further off.
  return laterOf(dueDate, occurrenceAfter(repeat, dueDate, day));
}

/** Rent paid two days early is paid. Daily and weekly chores only count for the day itself. */
function dayCredited(repeat: Repeat, dueDate: Day, day: Day): Day {
  const canBeEarly = repeat.kind === 'monthly' || (repeat.kind === 'weekly' && repeat.every > 1);
  return canBeEarly ? laterOf(day, dueDate) : day;
}

export interface Ticking {
  done: boolean;
  at: Instant;
  day: Day;
}

/** The chore ticked or unticked on a day, or null where it is that way already. */
export function withDone<T extends Chore>(stored: T, { done, at, day }: Ticking): T | null {
  const chore = asOf(stored, day);
  if (done === (chore.tick !== null)) return null;
  if (!done) return { ...chore, tick: null };

  const { repeat, dueDate } = chore;
  if (!repeat || !dueDate) return { ...chore, tick: { at, day, backOn: null, eventId: null } };
  const credited = dayCredited(repeat, dueDate, day);
  const backOn = dayBack(repeat, dueDate, credited);
  return { ...chore, tick: { at, day: credited, backOn, eventId: null } };
}

/** The first day whose occurrence is still to be done, or null where there is none. */
export function firstOutstandingDay(chore: Chore): Day | null {
  return chore.tick ? chore.tick.backOn : chore.dueDate;
}

export function isOutstanding(chore: Chore, day: Day): boolean {
  const first = firstOutstandingDay(chore);
  return first !== null && first <= day;
}

export function canTakeTurns({ repeat, assignee }: Pick<Chore, 'repeat' | 'assignee'>): boolean {
  return repeat !== null && (assignee === 'A' || assignee === 'B');
}
