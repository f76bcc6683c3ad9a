import { createExpoSqlitePersister } from 'tinybase/persisters/persister-expo-sqlite';
import { createStore } from 'tinybase/store';
import type { Instant } from '../../core/model';
import type { Connection } from '../ports';
import { createGate } from './gate';
import { TABLES, type LoadedRow, type StoredRow, type Table, type UnsavedRow } from './rows';

/** TinyBase's persister, made to throw. On its own it resolves whether or not it worked. */
export interface GuardedPersister {
  /** Reads these tables, and of the events those from `since` on. */
  load(tables: readonly Table[], since: Instant): Promise<LoadedRow[]>;
  /** Writes these rows, and no others, in one transaction. */
  save(rows: readonly UnsavedRow[]): Promise<void>;
}

type Persister = ReturnType<typeof createExpoSqlitePersister>;
type Database = Parameters<typeof createExpoSqlitePersister>[1];
type Config = Extract<Parameters<typeof createExpoSqlitePersister>[2], { mode: 'tabular' }>;
type TableChanges = Record<string, Record<string, StoredRow | undefined>>;

export function createPersister(db: Connection): GuardedPersister {
  const errors: unknown[] = [];
  const persisterFor = (tables: Config['tables'], store = createStore()): Persister =>
    createExpoSqlitePersister(
      store,
      createGate(db) as unknown as Database,
      { mode: 'tabular', tables },
      undefined,
      (error) => errors.push(error),
    );

  async function orThrow(work: Promise<unknown>): Promise<void> {
    await work;
    if (errors.length > 0) throw errors.splice(0)[0];
  }

  // The argument is how TinyBase's own auto-save passes changes. It is missing from the types.
  const saveChanges: (changes: [TableChanges, object, 1]) => Promise<unknown> = persisterFor({
    save: Object.fromEntries([...TABLES, 'journal'].map((table) => [table, table])),
  }).save;

  return {
    async load(tables, since) {
      const recent = `$tableName.completedAt >= ${Math.floor(since)}` as const;
      const sources = tables.map((tableId) => [
        tableId,
        tableId === 'events' ? { tableId, condition: recent } : tableId,
      ]);
      // A store of its own, since letting go of one is quicker than emptying it.
      const store = createStore();
      const loader = persisterFor({ load: Object.fromEntries(sources) }, store);
      await orThrow(loader.load().finally(loader.destroy));
      return tables.flatMap((table) =>
        store.getRowIds(table).map((id) => ({ table, id, json: store.getCell(table, id, 'json') })),
      );
    },
    save(rows) {
      const tables: TableChanges = {};
      for (const { table, id, row } of rows) (tables[table] ??= {})[id] = row ?? undefined;
      return orThrow(saveChanges([tables, {}, 1]));
    },
  };
}
