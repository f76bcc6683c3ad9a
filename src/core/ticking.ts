import { END_OF_DAY, instantOf, plusDays } from './calendar';
import type { Assignee, Chore, Day, Instant, Tick } from './model';
import { asOf, isOutstanding, onSlot, repeats, rewound, slotAfter } from './repeats';
import { turnAfter, withoutTick, type Repeating } from './repeats';
import { countsFromTick, isEveryDay } from './schedule';

export interface TickDetails {
  /** The time of a repeat that the tick is for. Left out, it is the one that an open row shows. */
  countsFor?: Day;
  /** The day on which it was done, where that is not today. */
  on?: Day;
  /** Who is credited, where that is not whose it was. */
  by?: Assignee;
}

export interface Ticking extends TickDetails {
  done: boolean;
  at: Instant;
  /** Today. */
  day: Day;
}

function newTick(chore: Chore, { at, day: today }: Ticking, day: Day, by: Assignee): Tick {
  const when = day === today ? at : instantOf(day, chore.dueTime ?? END_OF_DAY);
  return { at: when, day, by, eventId: null, was: null };
}

function tickedRepeat<T extends Chore>(chore: Repeating<T>, time: Day, ticking: Ticking): T | null {
  const { dueDate, assignee, repeat } = chore;
  const { rule, slot, setOn, whose } = repeat;
  const { day: today, countsFor } = ticking;
  // Done on last night's reminder is last night's tick, once the next time has come round.
  const isOvertaken = countsFor !== undefined && slotAfter(repeat, countsFor) <= today;
  const day = ticking.on ?? (isOvertaken ? countsFor : today);
  if (countsFromTick(rule) && chore.tick?.day === day) return null;

  // A daily's cover is for one day, and the time that is ticked may be another.
  const isOtherDay = isEveryDay(rule) && time !== dueDate;
  const by = ticking.by ?? (isOtherDay ? whose : assignee);
  const tick = { ...newTick(chore, ticking, day, by), was: { dueDate, assignee, slot, setOn } };
  const next = countsFromTick(rule) ? plusDays(day, rule.every) : slotAfter(repeat, time, day);
  const passed = { ...chore, tick, repeat: { ...repeat, whose: turnAfter(repeat) } };
  const keepsCover = time < dueDate && assignee !== whose;
  return { ...onSlot(passed, next, today), ...(keepsCover && { dueDate, assignee }) };
}

/** The chore ticked or unticked, or null where it is that way already. */
export function withDone<T extends Chore>(stored: T, ticking: Ticking): T | null {
  const { done, day: today, countsFor, on = today } = ticking;
  const chore = rewound(stored, today);
  const shown = asOf(chore, today);
  if (!done) return shown.tick && withoutTick(chore);

  if (!repeats(chore) || !repeats(shown)) {
    const by = ticking.by ?? chore.assignee;
    return chore.tick ? null : { ...chore, tick: newTick(chore, ticking, on, by) };
  }
  const isOpen = countsFor ? isOutstanding(chore, countsFor) : !shown.tick;
  return isOpen ? tickedRepeat(chore, countsFor ?? shown.dueDate, ticking) : null;
}
