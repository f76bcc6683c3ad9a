import type { Connection } from '../ports';
import { OpenError } from './open-error';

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
];

export const FORMAT = MIGRATIONS.length;

/** Brings the file to today's format. A file that is not known to be ours is only ever read. */
export async function prepareDatabase(db: Connection): Promise<void> {
  await db.query('PRAGMA busy_timeout = 3000');
  const [found] = await db.query(
    `SELECT user_version AS format, (SELECT count(*) FROM sqlite_schema WHERE type = 'table'
       AND name IN ('settings', 'taps', 'lists', 'tasks', 'events')) AS ours,
       (SELECT count(*) FROM sqlite_schema) AS objects FROM pragma_user_version`,
  );
  const format = Number(found?.format);
  if (format > FORMAT)
    throw new OpenError('newer', { code: 'format', found: format, known: FORMAT });
  // The persister would read a missing table as an empty one.
  if (format > 0 ? found?.ours !== 5 : found?.objects !== 0) {
    throw new OpenError('damaged', { code: 'tables' });
  }

  await db.query('PRAGMA synchronous = FULL');
  if (format === FORMAT) return;
  await db.query('PRAGMA journal_mode = WAL');
  await db.query('BEGIN IMMEDIATE');
  for (const statement of MIGRATIONS.slice(format).flat()) await db.query(statement);
  await db.query(`PRAGMA user_version = ${FORMAT}`);
  await db.query('COMMIT');
}
