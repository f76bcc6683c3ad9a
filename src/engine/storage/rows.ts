import * as v from 'valibot';
import type { Write } from '../../core/household';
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

export type Table = Write['table'];
export const TABLES = Object.keys(SCHEMAS) as Table[];

/**
 * A record is one JSON cell. TinyBase then never sees a boolean, an array or a user's text, each
 * of which it can alter on the way to SQLite, and it loads one cell a task in place of thirteen.
 */
export type StoredRow = { json: string; completedAt?: number };

/** The settings and the applied taps are one row each, which is named after its table. */
export function rowIdOf(write: Write): string {
  return 'id' in write ? write.id : write.table;
}

export function encode(write: Write): StoredRow | null {
  if (write.row === null) return null;
  const json = compactJson(write.row);
  return write.table === 'events' ? { json, completedAt: write.row.completedAt } : { json };
}

export function decode(table: Table, id: string, json: unknown): Write {
  const row = typeof json === 'string' ? parseJson(SCHEMAS[table], json) : null;
  if (row === null) throw new OpenError('damaged', `A record in “${table}” cannot be read.`);
  return { table, id, row } as Write;
}
