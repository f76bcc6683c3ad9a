import { latestOf } from './calendar';
import type { Household } from './household';
import type { Day } from './model';
import { asOf, restOf } from './repeats';
import { dueFrom, sectionOf } from './sections';

export interface ListCounts {
  /** In To do. */
  open: number;
  /** Those of them whose day has come. */
  due: number;
  total: number;
}

export const NO_TASKS: ListCounts = { open: 0, due: 0, total: 0 };

/** What the screens need to know of all lists together. */
export interface Overview {
  /** A list with no tasks has no entry. */
  counts: Map<string, ListCounts>;
  reminders: number;
  repeats: number;
  /** The day of return, for as long as some repeat is resting. */
  awayUntil: Day | null;
}

export function overviewOf(household: Household, today: Day): Overview {
  const overview: Overview = { counts: new Map(), reminders: 0, repeats: 0, awayUntil: null };
  for (const stored of household.tasks.values()) {
    const task = asOf(stored, today);
    const counts = overview.counts.get(task.listId) ?? { ...NO_TASKS };
    const day = dueFrom(task);
    const rest = restOf(task, today);
    overview.counts.set(task.listId, counts);
    counts.total++;
    if (sectionOf(task, today) === 'toDo') counts.open++;
    if (day !== null && day <= today) counts.due++;
    if (task.reminderOffsetMin !== null) overview.reminders++;
    if (task.repeat) overview.repeats++;
    if (rest) overview.awayUntil = latestOf(rest.until, overview.awayUntil ?? today);
  }
  return overview;
}
