import { createExpoSqlitePersister } from 'tinybase/persisters/persister-expo-sqlite';
import type { Store } from 'tinybase/store';
import type { Instant } from '../../core/model';
import type { Connection } from '../ports';
import { createGate } from './gate';
import type { UnsavedRow } from './journal';
import { TABLES, type StoredRow } from './rows';

/** TinyBase's persister, made to throw. On its own it resolves whether or not it worked. */
export interface GuardedPersister {
  load(): Promise<void>;
  /** Writes these rows, and no others, in one transaction. */
  save(rows: readonly UnsavedRow[]): Promise<void>;
}

type Database = Parameters<typeof createExpoSqlitePersister>[1];
type TableChanges = Record<string, Record<string, StoredRow | undefined>>;

export function createPersister(store: Store, db: Connection, since: Instant): GuardedPersister {
  const errors: unknown[] = [];
  const sameNames = Object.fromEntries(TABLES.map((table) => [table, table]));
  const recent = `$tableName.completedAt >= ${Math.floor(since)}` as const;
  const persister = createExpoSqlitePersister(
    store,
    createGate(db) as unknown as Database,
    {
      mode: 'tabular',
      tables: {
        load: { ...sameNames, events: { tableId: 'events', condition: recent } },
        // Saving would otherwise take on that condition, and an old event could not be deleted.
        save: { ...sameNames, events: { tableName: 'events', condition: 'true' } },
      },
    },
    undefined,
    (error) => errors.push(error),
  );

  async function orThrow(work: Promise<unknown>): Promise<void> {
    await work;
    if (errors.length > 0) throw errors.splice(0)[0];
  }

  // The argument is how TinyBase's own auto-save passes changes. It is missing from the types.
  const saveChanges: (changes: [TableChanges, object, 1]) => Promise<unknown> = persister.save;

  return {
    load: () => orThrow(persister.load()),
    save(rows) {
      const tables: TableChanges = {};
      for (const { table, id, row } of rows) (tables[table] ??= {})[id] = row ?? undefined;
      return orThrow(saveChanges([tables, {}, 1]));
    },
  };
}
