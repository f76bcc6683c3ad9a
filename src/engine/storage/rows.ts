import * as v from 'valibot';
import { Format1TaskSchema } from '../../core/format-1';
import type { Household, Write } from '../../core/household';
import { compactJson, parseJson } from '../../core/json';
import { EventSchema, ListSchema, SettingsSchema, TaskSchema } from '../../core/model';
import { OpenError } from './open-error';

const SCHEMAS = {
  settings: SettingsSchema,
  taps: v.array(v.string()),
  lists: ListSchema,
  tasks: TaskSchema,
  events: EventSchema,
};

const FORMAT_1_SCHEMAS = { ...SCHEMAS, tasks: Format1TaskSchema };

export type Table = Write['table'];
export const TABLES = Object.keys(SCHEMAS) as Table[];

/**
 * A record is one JSON cell. TinyBase then never sees a boolean, an array or a user's text, each
 * of which it can alter on the way to SQLite, and it loads one cell a task in place of thirteen.
 */
export type StoredRow = { json: string; completedAt?: number };

/** A row as the file has it, not yet checked. */
export interface LoadedRow {
  table: Table;
  id: string;
  json: unknown;
}

/** A row that is changed but not yet saved. Null stands for a deleted one. */
export interface UnsavedRow {
  table: Table | 'journal';
  id: string;
  row: StoredRow | null;
}

/** The settings and the applied taps are one row each, which is named after its table. */
function rowIdOf(write: Write): string {
  return 'id' in write ? write.id : write.table;
}

function rowOf(write: Write): StoredRow | null {
  if (write.row === null) return null;
  const json = compactJson(write.row);
  return write.table === 'events' ? { json, completedAt: write.row.completedAt } : { json };
}

export function encode(write: Write): UnsavedRow {
  return { table: write.table, id: rowIdOf(write), row: rowOf(write) };
}

export function decode({ table, id, json }: LoadedRow, format: number): Write {
  const schema = (format === 1 ? FORMAT_1_SCHEMAS : SCHEMAS)[table];
  const row = typeof json === 'string' ? parseJson(schema, json) : null;
  if (row === null) throw new OpenError('damaged', { code: 'record', table });
  return { table, id, row } as Write;
}

/** The writes that make a household from nothing. */
export function writesOf({ settings, appliedTaps, lists, tasks, events }: Household): Write[] {
  return [
    { table: 'settings', row: settings },
    { table: 'taps', row: appliedTaps },
    ...[...lists].map(([id, row]): Write => ({ table: 'lists', id, row })),
    ...[...tasks].map(([id, row]): Write => ({ table: 'tasks', id, row })),
    ...[...events].map(([id, row]): Write => ({ table: 'events', id, row })),
  ];
}
