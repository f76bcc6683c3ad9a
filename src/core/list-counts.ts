import type { Household } from './household';
import type { Day } from './model';
import { asOf } from './repeats';
import { dueFrom, sectionOf } from './sections';

export interface ListCounts {
  /** In To do. */
  open: number;
  /** Those of them whose day has come. */
  due: number;
  total: number;
}

export const NO_TASKS: ListCounts = { open: 0, due: 0, total: 0 };

/** A list with no tasks has no entry. */
export function countsByList(household: Household, today: Day): Map<string, ListCounts> {
  const counts = new Map<string, ListCounts>();
  for (const stored of household.tasks.values()) {
    const task = asOf(stored, today);
    const count = counts.get(task.listId) ?? { ...NO_TASKS };
    const day = dueFrom(task);
    count.total++;
    if (sectionOf(task, today) === 'toDo') count.open++;
    if (day !== null && day <= today) count.due++;
    counts.set(task.listId, count);
  }
  return counts;
}
