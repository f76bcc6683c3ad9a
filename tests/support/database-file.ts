import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { createTables } from '../../src/engine/storage/migrations';
import { encode, writesOf } from '../../src/engine/storage/rows';
import { DatabaseFiles } from '../../src/platform/database-files';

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

/** The database's port on a rig's folder. `rig.file` and `rig.connection` follow the file in use. */
export function databaseOf(rig) {
  const pathOf = (file) => path.join(rig.folder, file === 0 ? 'chores.db' : `chores-${file}.db`);
  const files = new DatabaseFiles({
    connect: async (file) => connectFile(pathOf(file), (...given) => rig.before.sql(...given)),
    remove: async (file) => rmSync(pathOf(file)),
    isMarked: async (file) => existsSync(`${pathOf(file)}.whole`),
    async mark(file) {
      await rig.before.sql('-- mark');
      writeFileSync(`${pathOf(file)}.whole`, '');
    },
  });
  const follow = (connection) => {
    Object.assign(rig, { connection, file: pathOf(files.inUse) });
    return connection;
  };
  return {
    open: () => files.open().then(follow),
    replace: (fill) => files.replace(fill).then(follow),
  };
}

/** Gives a rig a browser's journal, which starts with this text. Its `notes` are all it has held. */
export function addJournal(rig, text = null) {
  const journal = {
    text,
    notes: [],
    read: () => journal.text,
    write(note) {
      if (note !== null) journal.notes.push(note);
      journal.text = note;
      return true;
    },
  };
  return (rig.ports.database.journal = journal);
}

export async function writeDatabase(file, household) {
  mkdirSync(path.dirname(file), { recursive: true });
  const connection = connectFile(file);
  await createTables(connection);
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
