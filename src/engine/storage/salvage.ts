import type { Write } from '../../core/household';
import { parseJson } from '../../core/json';
import { EventSchema } from '../../core/model';
import type { Connection } from '../ports';

const ROWS_A_READ = 500;
/** Far more events than a lifetime has. A gap this long is the end of the table. */
const LONGEST_GAP = 10_000_000;

/** Every event that a damaged file still gives up. It reads around what it cannot read. */
export async function salvageEvents(db: Connection): Promise<Write[]> {
  const writes: Write[] = [];
  let [after, count, gap] = [0, ROWS_A_READ, 0];
  while (gap < LONGEST_GAP) {
    const rows = await db
      .query('SELECT rowid, json FROM events WHERE rowid > ? ORDER BY rowid LIMIT ?', [
        after,
        count,
      ])
      .catch(() => null);
    if (rows?.length === 0) break;
    if (rows) {
      for (const { rowid, json } of rows) {
        const row = parseJson(EventSchema, String(json));
        if (row) writes.push({ table: 'events', id: row.id, row });
        after = Math.max(after + 1, Number(rowid));
      }
      [count, gap] = [Math.min(count * 2, ROWS_A_READ), 0];
    } else if (count > 1) count = 1;
    else {
      // Strides lengthen with the gap, so they overshoot it by a sixteenth at most.
      const stride = 1 + Math.floor(gap / 16);
      after += stride;
      gap += stride;
    }
  }
  return writes;
}
