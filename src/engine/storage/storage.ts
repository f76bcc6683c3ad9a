import { createStore } from 'tinybase/store';
import { HOUR } from '../../core/calendar';
import { WritableHousehold, type Household, type Write } from '../../core/household';
import type { Instant } from '../../core/model';
import { RECAP_SPAN } from '../../core/recap';
import type { Connection, DatabasePort, Journal } from '../ports';
import { journalText, journalWrites, type UnsavedRow } from './journal';
import { prepareDatabase } from './migrations';
import { OpenError } from './open-error';
import { createPersister } from './persister';
import { decode, encode, rowIdOf, TABLES, type StoredRow, type Table } from './rows';

export interface Storage {
  readonly household: Household;
  /** Changes the household at once. The rows count as unsaved until a save has committed them. */
  write(writes: readonly Write[]): void;
  /** Whether the journal holds all that is unsaved, so that none of it can be lost. */
  isJournaled(): boolean;
  save(): Promise<void>;
  close(): Promise<void>;
}

async function load(db: Connection, journal: Journal | undefined, now: Instant): Promise<Storage> {
  await prepareDatabase(db);
  const store = createStore();
  const persister = createPersister(store, db, now - RECAP_SPAN - 24 * HOUR);
  await persister.load();

  const household = new WritableHousehold();
  for (const table of TABLES) {
    for (const id of store.getRowIds(table)) {
      household.apply(decode(table, id, store.getCell(table, id, 'json')));
    }
  }
  const { settings, lists, tasks } = household;
  if (settings.onboarded ? !lists.has(settings.activeListId) : lists.size + tasks.size > 0) {
    throw new OpenError('damaged', 'The settings and the lists do not belong together.');
  }

  // Not from the store's own log, which misses the deletion of an event that is not loaded.
  const unsaved = new Map<string, { table: Table; id: string }>();
  const unsavedRows = (): UnsavedRow[] =>
    [...unsaved.values()].map(({ table, id }) => ({
      table,
      id,
      row: store.hasRow(table, id) ? (store.getRow(table, id) as StoredRow) : null,
    }));
  let isJournaled = false;
  const noteUnsaved = (): void => {
    isJournaled = journal?.write(journalText(unsavedRows())) ?? false;
  };

  const storage: Storage = {
    household,
    write(writes) {
      store.transaction(() => {
        for (const write of writes) {
          const [table, id, row] = [write.table, rowIdOf(write), encode(write)];
          if (row) store.setRow(table, id, row);
          else store.delRow(table, id);
          household.apply(write);
          unsaved.set(`${table}/${id}`, { table, id });
        }
      });
      noteUnsaved();
    },
    isJournaled: () => isJournaled,
    async save() {
      if (unsaved.size === 0) return;
      const marks = [...unsaved];
      await persister.save(unsavedRows());
      // A row that changed again meanwhile has a new mark, and stays.
      for (const [key, mark] of marks) if (unsaved.get(key) === mark) unsaved.delete(key);
      noteUnsaved();
    },
    close: () => db.close(),
  };
  storage.write(journalWrites(journal?.read() ?? null));
  return storage;
}

/** Hands out the whole household or throws an `OpenError`, and never an empty stand-in. */
export async function openStorage(database: DatabasePort, now: Instant): Promise<Storage> {
  let db: Connection | undefined;
  try {
    db = await database.open();
    return await load(db, database.journal, now);
  } catch (error) {
    await db?.close().catch(() => undefined);
    throw OpenError.from(error);
  }
}
