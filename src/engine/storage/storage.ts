import { HOUR } from '../../core/calendar';
import { WritableHousehold, type Household, type Write } from '../../core/household';
import type { Instant } from '../../core/model';
import { RECAP_SPAN } from '../../core/recap';
import type { Connection, DatabasePort } from '../ports';
import { counterRow, journalText, parseJournal, savedCounter } from './journal';
import { createTables, FORMAT, migrate, readFormat } from './migrations';
import { oneAtATime } from './one-at-a-time';
import { OpenError } from './open-error';
import { createPersister, type GuardedPersister } from './persister';
import { decode, encode, TABLES, writesOf, type UnsavedRow } from './rows';
import { salvageEvents } from './salvage';

/** Events are loaded this far past the recap's span, so that a small change of clock needs none. */
const SPARE_SPAN = 24 * HOUR;

const keyOf = ({ table, id }: Pick<UnsavedRow, 'table' | 'id'>): string => `${table}/${id}`;

/** The household, which is the only copy in memory, and the file that it is kept in. */
export class Storage {
  private readonly rows = new WritableHousehold();
  private readonly unsaved = new Map<string, UnsavedRow>();
  private readonly inTurn = oneAtATime();
  private readonly database: DatabasePort;
  private db: Connection;
  private persister: GuardedPersister;
  private eventsSince: Instant;
  /** Rises with every change, so that the journal and the file can tell which is the later. */
  private counter = 0;

  /** Hands out the whole household or throws an `OpenError`, and never an empty stand-in. */
  static async open(database: DatabasePort, now: Instant): Promise<Storage> {
    let db: Connection | undefined;
    try {
      db = await database.open();
      const storage = new Storage(database, db, now);
      await storage.load();
      return storage;
    } catch (error) {
      await db?.close().catch(() => undefined);
      throw OpenError.from(error);
    }
  }

  private constructor(database: DatabasePort, db: Connection, now: Instant) {
    this.database = database;
    this.db = db;
    this.persister = createPersister(db);
    this.eventsSince = now - RECAP_SPAN - SPARE_SPAN;
  }

  get household(): Household {
    return this.rows;
  }

  /** Changes the household at once. The rows count as unsaved until a save has committed them. */
  write(writes: readonly Write[]): void {
    for (const write of writes) {
      const row = encode(write);
      this.rows.apply(write);
      this.unsaved.set(keyOf(row), row);
      this.counter++;
    }
  }

  /** Notes all that is unsaved in the journal, and says whether it is now safe there. */
  journal(): boolean {
    const { database, unsaved, counter } = this;
    return database.journal?.write(journalText([...unsaved.values()], counter)) ?? false;
  }

  save(): Promise<void> {
    return this.inTurn(async () => {
      if (this.unsaved.size === 0) return;
      const rows = this.rowsToSave();
      await this.persister.save(rows);
      this.markSaved(rows);
    });
  }

  /** Loads the events that the recap needs at this time, and says whether any were lacking. */
  loadEventsFor(now: Instant): Promise<boolean> {
    return this.inTurn(async () => {
      if (now - RECAP_SPAN >= this.eventsSince) return false;
      const since = now - RECAP_SPAN - SPARE_SPAN;
      for (const row of await this.persister.load(['events'], since)) {
        if (!this.unsaved.has(keyOf(row))) this.rows.apply(decode(row, FORMAT));
      }
      this.eventsSince = since;
      return true;
    });
  }

  /** Writes the household, and what history can still be read, to a fresh file. */
  rescue(): Promise<void> {
    return this.inTurn(async () => {
      const damaged = this.db;
      const history = await salvageEvents(damaged);
      const unsaved = this.rowsToSave();
      // The last version of a row stands, and only `unsaved` knows of deleted history.
      const rows = [...[...history, ...writesOf(this.rows)].map(encode), ...unsaved];
      this.db = await this.database.replace(async (fresh) => {
        await createTables(fresh);
        await createPersister(fresh).save(rows);
      });
      this.persister = createPersister(this.db);
      this.markSaved(unsaved);
      await damaged.close().catch(() => undefined);
    });
  }

  close(): Promise<void> {
    return this.inTurn(() => this.db.close());
  }

  private async load(): Promise<void> {
    const { db, database } = this;
    const format = await readFormat(db);
    const loaded = await this.persister.load(TABLES, this.eventsSince);
    const records = loaded.map((row) => decode(row, format));
    for (const record of records) this.rows.apply(record);
    const { settings, lists, tasks } = this.rows;
    if (settings.onboarded ? !lists.has(settings.activeListId) : lists.size + tasks.size > 0) {
      throw new OpenError('damaged', { code: 'settings' });
    }
    const note = parseJournal(database.journal?.read() ?? null);

    // Only now that all has decoded, so that a file which is refused is left as it was.
    if (format < FORMAT) {
      await migrate(db, format, records.filter(({ table }) => table === 'tasks').map(encode));
    }
    if (database.journal) this.counter = await savedCounter(db);
    // A browser that crashes can bring back a note that later saves have overtaken.
    if (note && note.counter > this.counter) {
      this.counter = note.counter;
      this.write(note.writes);
    }
  }

  private rowsToSave(): UnsavedRow[] {
    const rows = [...this.unsaved.values()];
    return this.database.journal ? [...rows, counterRow(this.counter)] : rows;
  }

  private markSaved(rows: readonly UnsavedRow[]): void {
    for (const row of rows) {
      // A row that changed again meanwhile is another object, and stays.
      if (this.unsaved.get(keyOf(row)) === row) this.unsaved.delete(keyOf(row));
    }
    this.journal();
  }
}
