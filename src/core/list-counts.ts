import type { Household } from './household';
import type { Day } from './model';
import { asOf } from './repeats';

export interface ListCounts {
  open: number;
  total: number;
}

/** A list with no tasks has no entry. */
export function countsByList(household: Household, today: Day): Map<string, ListCounts> {
  const counts = new Map<string, ListCounts>();
  for (const task of household.tasks.values()) {
    const count = counts.get(task.listId) ?? { open: 0, total: 0 };
    count.total++;
    if (!task.tick || !asOf(task, today).tick) count.open++;
    counts.set(task.listId, count);
  }
  return counts;
}
