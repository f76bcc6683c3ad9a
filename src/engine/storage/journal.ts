import * as v from 'valibot';
import type { Write } from '../../core/household';
import { parseJson } from '../../core/json';
import { FORMAT } from './migrations';
import { decode, TABLES, type UnsavedRow } from './rows';

const JournalSchema = v.object({
  format: v.literal(FORMAT),
  rows: v.array(v.tuple([v.picklist(TABLES), v.string(), v.nullable(v.string())])),
});

export function journalText(unsaved: readonly UnsavedRow[]): string | null {
  const rows = unsaved.map(({ table, id, row }) => [table, id, row?.json ?? null]);
  return rows.length > 0 ? JSON.stringify({ format: FORMAT, rows }) : null;
}

/** The rows are whole, so it does no harm to replay some that were saved after all. */
export function journalWrites(text: string | null): Write[] {
  const rows = parseJson(JournalSchema, text)?.rows ?? [];
  return rows.map(([table, id, json]) =>
    json === null ? ({ table, id, row: null } as Write) : decode({ table, id, json }),
  );
}
