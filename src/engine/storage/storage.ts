import { HOUR } from '../../core/calendar';
import { WritableHousehold, type Household, type Write } from '../../core/household';
import type { Instant } from '../../core/model';
import { RECAP_SPAN } from '../../core/recap';
import type { Connection, DatabasePort } from '../ports';
import { journalText, journalWrites } from './journal';
import { prepareDatabase } from './migrations';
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
    }
  }

  /** Notes all that is unsaved in the journal, and says whether it is now safe there. */
  journal(): boolean {
    return this.database.journal?.write(journalText([...this.unsaved.values()])) ?? false;
  }

  save(): Promise<void> {
    return this.inTurn(async () => {
      const rows = [...this.unsaved.values()];
      if (rows.length === 0) return;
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
        if (!this.unsaved.has(keyOf(row))) this.rows.apply(decode(row));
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
      const unsaved = [...this.unsaved.values()];
      // The last version of a row stands, and only `unsaved` knows of deleted history.
      const rows = [...[...history, ...writesOf(this.rows)].map(encode), ...unsaved];
      this.db = await this.database.replace(async (fresh) => {
        await prepareDatabase(fresh);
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
    await prepareDatabase(this.db);
    for (const row of await this.persister.load(TABLES, this.eventsSince)) {
      this.rows.apply(decode(row));
    }
    const { settings, lists, tasks } = this.rows;
    if (settings.onboarded ? !lists.has(settings.activeListId) : lists.size + tasks.size > 0) {
      throw new OpenError('damaged', { code: 'settings' });
    }
    this.write(journalWrites(this.database.journal?.read() ?? null));
  }

  private markSaved(rows: readonly UnsavedRow[]): void {
    for (const row of rows) {
      // A row that changed again meanwhile is another object, and stays.
      if (this.unsaved.get(keyOf(row)) === row) this.unsaved.delete(keyOf(row));
    }
    this.journal();
  }
}
