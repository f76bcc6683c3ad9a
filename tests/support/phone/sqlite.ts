import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';

/** expo-sqlite's native half, on real SQLite files. `watch` sees each statement twice, and may throw. */
export function sqliteModule({ folder, watch, opened }) {
  class NativeStatement {
    async runAsync(_database, named) {
      await watch('beforeSql', this.statement.source);
      const params = Object.values(named);
      if (this.statement.reader) this.rows = this.statement.raw().all(params);
      else this.statement.run(params);
      await watch('afterSql', this.statement.source);
      return { lastInsertRowId: 0, changes: 0, firstRowValues: this.rows?.[0] ?? [] };
    }
    getAllAsync = async () => this.rows.slice(1);
    getColumnNamesAsync = async () => this.statement.columns().map(({ name }) => name);
    finalizeAsync = async () => {};
  }
  class NativeDatabase {
    constructor(file) {
      this.file = file;
    }
    async initAsync() {
      this.db = new Database(this.file);
      opened.push(this.db);
    }
    async prepareAsync(native, sql) {
      native.statement = this.db.prepare(sql);
    }
    closeAsync = async () => void this.db.close();
  }
  return {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: path.join(folder, 'SQLite'),
    deleteDatabaseAsync: async (file) => rmSync(file),
    ensureDatabasePathExistsAsync: async (file) =>
      mkdirSync(path.dirname(file), { recursive: true }),
  };
}
