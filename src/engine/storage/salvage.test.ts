import { expect, test } from 'vitest';
import { salvageEvents } from './salvage';

const rowAt = (rowid) => {
  const event = { id: `event ${rowid}`, taskId: 't', listId: 'l', title: 'Bins', assignee: 'A' };
  return { rowid, json: JSON.stringify({ ...event, completedAt: rowid }) };
};

/** A file that answers each read with `rowsAfter`, and counts the reads. */
function fileOf(rowsAfter) {
  const file = { reads: 0 };
  file.query = async (_sql, [after, count]) =>
    ++file.reads > 100 ? [] : rowsAfter(after).slice(0, count);
  return file;
}

test('history with gaps from unticks is read once, many rows at a time', async () => {
  const rows = Array.from({ length: 1200 }, (_, index) => rowAt(10 * (index + 1)));
  const file = fileOf((after) => rows.filter(({ rowid }) => rowid > after));
  expect([(await salvageEvents(file)).length, file.reads]).toEqual([1200, 4]);
});

test('a ruined page that points back at an earlier row does not hide the later ones', async () => {
  const file = fileOf((after) => (after < 6 ? [rowAt(5)] : after < 9 ? [rowAt(9)] : []));
  expect((await salvageEvents(file)).at(-1).id).toBe('event 9');
});
