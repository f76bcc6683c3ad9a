import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { prepareDatabase } from '../../src/engine/storage/migrations';
import { encode, writesOf } from '../../src/engine/storage/rows';

/** The engine's connection, on a real SQLite file. `before` sees each statement, and may throw. */
export function connectFile(file, before = () => {}) {
  const db = new Database(file);
  return {
    db,
    async query(sql, params = []) {
      await before(sql, db);
      const statement = db.prepare(sql);
      return statement.reader ? statement.all(params) : (statement.run(params), []);
    },
    close: async () => void db.close(),
  };
}

export async function writeDatabase(file, household) {
  mkdirSync(path.dirname(file), { recursive: true });
  const connection = connectFile(file);
  await prepareDatabase(connection);
  connection.db.transaction(() => {
    for (const write of writesOf(household)) {
      const { id, row } = encode(write);
      const values = [id, ...Object.values(row)];
      connection.db
        .prepare(`INSERT INTO ${write.table} VALUES (${values.map(() => '?')})`)
        .run(values);
    }
  })();
  await connection.close();
}

/** Every record of a table, straight from the file. */
export function readTable(file, table) {
  const db = new Database(file, { readonly: true });
  const rows = db.prepare(`SELECT json FROM ${table}`).pluck().all();
  db.close();
  return rows.map((json) => JSON.parse(json));
}
