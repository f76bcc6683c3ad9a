import type { Connection, SqlRow, SqlValue } from '../ports';
import { oneAtATime } from './one-at-a-time';

export interface Gate {
  getAllAsync(sql: string, params?: SqlValue[]): Promise<SqlRow[]>;
}

/**
 * What TinyBase's persister gets in place of the database. Left alone, it starts all of a save's
 * statements at once, and those behind a failed one commit outside the transaction. Here they run
 * one at a time, and after a failure nothing passes but ROLLBACK.
 */
export function createGate(db: Connection): Gate {
  const inTurn = oneAtATime();
  let failure: { error: unknown } | null = null;
  let schema: SqlRow[] | undefined;

  async function run(sql: string, params?: SqlValue[]): Promise<SqlRow[]> {
    if (sql === 'BEGIN') failure = null;
    if (failure && sql !== 'ROLLBACK') throw failure.error;
    try {
      // The persister reads the schema before every save, though only migrations change it.
      if (sql.includes('pragma_table_list')) return (schema ??= await db.query(sql, params));
      return await db.query(sql === 'BEGIN' ? 'BEGIN IMMEDIATE' : sql, params);
    } catch (error) {
      failure ??= { error };
      // The persister does not roll back after a failed BEGIN, which may be all that is needed.
      if (sql === 'BEGIN') await db.query('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return { getAllAsync: (sql, params) => inTurn(() => run(sql, params)) };
}
