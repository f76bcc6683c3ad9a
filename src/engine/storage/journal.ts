import * as v from 'valibot';
import type { Write } from '../../core/household';
import { parseJson } from '../../core/json';
import type { Connection } from '../ports';
import { FORMAT } from './migrations';
import { decode, TABLES, type UnsavedRow } from './rows';

const JournalSchema = v.object({
  format: v.picklist([1, FORMAT]),
  /** Format 1 had none. Its note comes after the migration, and before any save that follows. */
  counter: v.optional(v.number(), 1),
  rows: v.array(v.tuple([v.picklist(TABLES), v.string(), v.nullable(v.string())])),
});

/** What was unsaved when the counter stood at `counter`. */
export interface Note {
  counter: number;
  writes: Write[];
}

export function journalText(unsaved: readonly UnsavedRow[], counter: number): string | null {
  const rows = unsaved.map(({ table, id, row }) => [table, id, row?.json ?? null]);
  return rows.length > 0 ? JSON.stringify({ format: FORMAT, counter, rows }) : null;
}

export function parseJournal(text: string | null): Note | null {
  const note = parseJson(JournalSchema, text);
  if (!note) return null;
  const writes = note.rows.map(([table, id, json]) =>
    json === null ? ({ table, id, row: null } as Write) : decode({ table, id, json }, note.format),
  );
  return { counter: note.counter, writes };
}

/** Goes into the same transaction as the changes that it counts. */
export function counterRow(counter: number): UnsavedRow {
  return { table: 'journal', id: 'counter', row: { json: String(counter) } };
}

export async function savedCounter(db: Connection): Promise<number> {
  const [row] = await db.query('SELECT json FROM journal');
  return Number(row?.json) || 0;
}
