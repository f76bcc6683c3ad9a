import { tasksOf, type Household, type Write } from '../core/household';
import type { Day, Task } from '../core/model';
import { firstIndexWhere, listOrder } from '../core/order';
import { asOf } from '../core/repeats';

/** Past this many changed rows, sorting afresh is quicker than moving each. */
const MOST_MOVES = 16;

/** The active list as it stands on a day, in order. A row that has not changed keeps its identity. */
export class OrderedList {
  private key = '';
  private rows: readonly Task[] = [];

  update(household: Household, today: Day, writes: readonly Write[]): readonly Task[] {
    const { activeListId, sortMode } = household.settings;
    const order = listOrder(sortMode, today);
    const key = `${activeListId} ${sortMode} ${today}`;

    if (key !== this.key || writes.length > MOST_MOVES) {
      this.key = key;
      const tasks = tasksOf(household, activeListId);
      return (this.rows = tasks.map((task) => asOf(task, today)).sort(order));
    }

    for (const write of writes) {
      if (write.table !== 'tasks') continue;
      const rows = this.rows.filter((row) => row.id !== write.id);
      if (write.row?.listId === activeListId) {
        const task = asOf(write.row, today);
        const place = firstIndexWhere(rows, (row) => order(row, task) > 0);
        rows.splice(place, 0, task);
      }
      this.rows = rows;
    }
    return this.rows;
  }
}
