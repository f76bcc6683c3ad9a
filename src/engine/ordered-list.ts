import { tasksOf, type Household, type Write } from '../core/household';
import type { Day, Task } from '../core/model';
import { indexInOrder, inListOrder } from '../core/order';
import { asOf } from '../core/repeats';

/** Past this many changed rows, sorting afresh is quicker than moving each. */
const MOST_MOVES = 16;

/** The active list as it stands on a day, in order. A row that has not changed keeps its identity. */
export class OrderedList {
  private key = '';
  private rows: readonly Task[] = [];

  update(household: Household, today: Day, writes: readonly Write[]): readonly Task[] {
    const { activeListId, sortMode } = household.settings;
    const key = `${activeListId} ${sortMode} ${today}`;

    if (key !== this.key || writes.length > MOST_MOVES) {
      this.key = key;
      const tasks = tasksOf(household, activeListId).map((task) => asOf(task, today));
      return (this.rows = inListOrder(tasks, sortMode, today));
    }

    for (const write of writes) {
      if (write.table !== 'tasks') continue;
      const rows = this.rows.filter((row) => row.id !== write.id);
      if (write.row?.listId === activeListId) {
        const task = asOf(write.row, today);
        rows.splice(indexInOrder(rows, task, sortMode, today), 0, task);
      }
      this.rows = rows;
    }
    return this.rows;
  }
}
