import { latestOf } from './calendar';
import type { Chore, Day } from './model';
import { isEveryDay } from './schedule';

// Everything here takes a chore as it stands today.

export const SECTIONS = ['toDo', 'comingUp', 'done'] as const;
export type Section = (typeof SECTIONS)[number];

export function sectionOf({ repeat, tick, dueDate }: Chore, today: Day): Section {
  if (tick && (!repeat || tick.day === today)) return 'done';
  return repeat && dueDate && dueDate > today ? 'comingUp' : 'toDo';
}

/** The day from which a chore counts as due, if it has one. */
export function dueFrom({ repeat, tick, dueDate }: Chore): Day | null {
  return tick && !repeat ? null : dueDate;
}

/** Whose a row is, and for when. In Done that is the time which was ticked, and not the next. */
export function shownAs(chore: Chore, today: Day): Pick<Chore, 'assignee' | 'dueDate'> {
  const { tick, repeat } = chore;
  if (!tick || sectionOf(chore, today) !== 'done') return chore;
  if (!repeat) return { assignee: tick.by, dueDate: chore.dueDate };
  const dueDate = tick.was?.dueDate ?? today;
  return {
    assignee: tick.by,
    dueDate: isEveryDay(repeat.rule) ? latestOf(dueDate, today) : dueDate,
  };
}
