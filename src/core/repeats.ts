import { latestOf, plusDays } from './calendar';
import type { Assignee, Chore, Day, Repeat } from './model';
import { countsFromTick, fittingDay, isEveryDay } from './schedule';

export type Repeating<T extends Chore = Chore> = T & { repeat: Repeat; dueDate: Day };

/** A repeat always has a date. */
export function repeats<T extends Chore>(chore: T): chore is Repeating<T> {
  return chore.repeat !== null;
}

export function canTakeTurns(whose: Assignee): boolean {
  return whose === 'A' || whose === 'B';
}

/** Whose it is after one more tick, which is also whose it was before the last. */
export function turnAfter({ whose, takeTurns }: Pick<Repeat, 'whose' | 'takeTurns'>): Assignee {
  if (!takeTurns) return whose;
  return whose === 'A' ? 'B' : 'A';
}

/** The repeat due on a day of its schedule, as the rota has it. */
export function onSlot<T extends Chore>(chore: Repeating<T>, slot: Day, today: Day): Repeating<T> {
  const repeat = { ...chore.repeat, slot, setOn: today };
  return { ...chore, dueDate: slot, assignee: repeat.whose, repeat };
}

export function withoutTick<T extends Chore>(chore: T): T {
  const { repeat, tick } = chore;
  if (!repeat || !tick?.was) return { ...chore, tick: null };
  const { dueDate, assignee, slot, setOn } = tick.was;
  const series = { ...repeat, slot, setOn, whose: turnAfter(repeat) };
  return { ...chore, dueDate, assignee, repeat: series, tick: null };
}

/** The first day on which a repeat can be due. A tick that stands has used up its own time. */
function earliestDay({ tick, repeat }: Repeating, today: Day): Day {
  if (!tick) return today;
  const slot = countsFromTick(repeat.rule) ? null : tick.was?.slot;
  return latestOf(today, plusDays(latestOf(tick.day, slot ?? tick.day), 1));
}

/** The chore less whatever was done to its dates under a clock that was ahead of `today`. */
export function rewound<T extends Chore>(stored: T, today: Day): T {
  if (!repeats(stored) || stored.repeat.setOn <= today) return stored;
  const chore = stored.tick && stored.tick.day > today ? withoutTick(stored) : stored;
  const { rule, slot, setOn } = chore.repeat;
  const first = fittingDay(rule, slot, earliestDay(chore, today));
  if (setOn <= today || chore.dueDate <= first) return chore;
  return onSlot({ ...chore, repeat: { ...chore.repeat, rest: null } }, first, today);
}

/**
 * The chore as it stands on a day. Nothing ever resets a repeat: every read and every command
 * goes through here, so the answer does not depend on when the app last ran.
 */
export function asOf<T extends Chore>(stored: T, today: Day): T {
  const chore = rewound(stored, today);
  if (!repeats(chore) || chore.dueDate > today) return chore;
  if (chore.dueDate < today && isEveryDay(chore.repeat.rule)) {
    // The slot stays behind, so that yesterday can still be ticked. Its cover is over.
    return { ...chore, dueDate: today, assignee: chore.repeat.whose, tick: null };
  }
  return chore.tick ? { ...chore, tick: null } : chore;
}

/** The repeats among some chores, as they stand today. */
export function repeatsAmong<T extends Chore>(chores: Iterable<T>, today: Day): Repeating<T>[] {
  return [...chores].map((chore) => asOf(chore, today)).filter(repeats);
}

/** The rest that a repeat is taking while the household is away, if it is. */
export function restOf({ repeat }: Chore, today: Day): Repeat['rest'] {
  return repeat?.rest && repeat.rest.until > today ? repeat.rest : null;
}

/** Whether the time that fell on `day` is still to be done. */
export function isOutstanding(chore: Chore, day: Day): boolean {
  if (!repeats(chore)) return !chore.tick && chore.dueDate !== null && chore.dueDate <= day;
  return (isEveryDay(chore.repeat.rule) ? chore.repeat.slot : chore.dueDate) <= day;
}

/** The first day of the schedule after this time's slot, and after all of `days`. */
export function slotAfter({ rule, slot }: Repeat, ...days: Day[]): Day {
  return fittingDay(rule, slot, plusDays(latestOf(slot, ...days), 1));
}

export interface Occurrence {
  day: Day;
  assignee: Assignee;
}

/** The times that a chore is due from a day on, and whose each will be if all are ticked. */
export function* occurrences(chore: Chore, from: Day): Generator<Occurrence, void> {
  const { dueDate, assignee, repeat } = chore;
  const isAhead = dueDate !== null && dueDate >= from && isOutstanding(chore, dueDate);
  if (isAhead) yield { day: dueDate, assignee };
  if (!repeat || !dueDate) return;

  // A miss keeps the turn.
  let whose = isAhead ? turnAfter(repeat) : repeat.whose;
  for (let day = slotAfter(repeat, dueDate, plusDays(from, -1)); ; day = slotAfter(repeat, day)) {
    yield { day, assignee: whose };
    whose = turnAfter({ ...repeat, whose });
  }
}
