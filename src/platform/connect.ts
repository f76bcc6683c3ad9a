import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { Connection, SqlRow } from '../engine/ports';

/** The connection takes one query at a time. */
export async function connect(name: string, directory?: string): Promise<Connection> {
  const db = await openDatabaseAsync(name, { useNewConnection: true }, directory);
  // A kept statement costs one trip to the database's thread, where a new one costs three.
  const statements = new Map<string, SQLiteStatement>();

  return {
    async query(sql, params = []) {
      const statement = statements.get(sql) ?? (await db.prepareAsync(sql));
      statements.set(sql, statement);
      try {
        return await (await statement.executeAsync<SqlRow>(params)).getAllAsync();
      } catch (error) {
        statements.delete(sql);
        // Finalising a failed statement only reports the same failure again.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
    async close() {
      for (const statement of statements.values()) await statement.finalizeAsync();
      await db.closeAsync();
    },
  };
}
