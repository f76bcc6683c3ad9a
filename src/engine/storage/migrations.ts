import type { Connection } from '../ports';
import { OpenError } from './open-error';
import type { UnsavedRow } from './rows';

/** Entry n takes a database from format n to n + 1. A released entry never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    'CREATE TABLE settings (_id PRIMARY KEY, json) WITHOUT ROWID',
    'CREATE TABLE taps (_id PRIMARY KEY, json) WITHOUT ROWID',
    'CREATE TABLE lists (_id PRIMARY KEY, json) WITHOUT ROWID',
    'CREATE TABLE tasks (_id PRIMARY KEY, json) WITHOUT ROWID',
    'CREATE TABLE events (_id PRIMARY KEY, json, completedAt)',
    'CREATE INDEX events_by_time ON events (completedAt)',
  ],
  ['CREATE TABLE journal (_id PRIMARY KEY, json) WITHOUT ROWID'],
];

export const FORMAT = MIGRATIONS.length;

/** How many of our tables a file of each format has. */
const TABLE_COUNTS = [0, 5, 6];

/** Sets up a connection, and finds its file's format. A file that is not ours is only ever read. */
export async function readFormat(db: Connection): Promise<number> {
  await db.query('PRAGMA busy_timeout = 3000');
  const [found] = await db.query(
    `SELECT user_version AS format, (SELECT count(*) FROM sqlite_schema WHERE type = 'table'
       AND name IN ('settings', 'taps', 'lists', 'tasks', 'events', 'journal')) AS ours,
       (SELECT count(*) FROM sqlite_schema) AS objects FROM pragma_user_version`,
  );
  const format = Number(found?.format);
  if (format > FORMAT) {
    throw new OpenError('newer', { code: 'format', found: format, known: FORMAT });
  }
  // The persister would read a missing table as an empty one.
  if ((format > 0 ? found?.ours : found?.objects) !== TABLE_COUNTS[format]) {
    throw new OpenError('damaged', { code: 'tables' });
  }
  await db.query('PRAGMA synchronous = FULL');
  return format;
}

/** Raises a file to today's format in one transaction, with its records as they now read. */
export async function migrate(
  db: Connection,
  from: number,
  records: readonly UnsavedRow[] = [],
): Promise<void> {
  await db.query('PRAGMA journal_mode = WAL');
  await db.query('BEGIN IMMEDIATE');
  for (const statement of MIGRATIONS.slice(from).flat()) await db.query(statement);
  for (const { table, id, row } of records) {
    await db.query(`UPDATE ${table} SET json = ? WHERE _id = ?`, [row?.json ?? null, id]);
  }
  await db.query(`PRAGMA user_version = ${FORMAT}`);
  await db.query('COMMIT');
}

export async function createTables(empty: Connection): Promise<void> {
  await migrate(empty, await readFormat(empty));
}
