import type { Instant, Locale } from '../core/model';
import type { HeldReminder, Reminder } from '../core/reminders/reminder';
import type { Snapshot } from '../core/widget/snapshot';

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface Connection {
  query(sql: string, params?: SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

/** A note that can be written without waiting, for a platform that may not wait for a save. */
export interface Journal {
  read(): string | null;
  /** False where the note could not be kept. */
  write(text: string | null): boolean;
}

export interface DatabasePort {
  open(): Promise<Connection>;
  /**
   * Has `fill` write an empty file, which only then becomes the one that `open` opens. The old
   * file is kept. Resolves to the connection that `fill` was given.
   */
  replace(fill: (fresh: Connection) => Promise<void>): Promise<Connection>;
  journal?: Journal;
}

export interface WidgetPort {
  /** The tap queue as the widget stored it. */
  readQueue(): Promise<string | null>;
  /** `top` takes the same snapshot with no more than so many tasks in it. */
  publish(snapshot: Snapshot | null, top: (mostItems: number) => Snapshot | null): Promise<void>;
}

export interface RemindersPort {
  held(): Promise<HeldReminder[]>;
  schedule(reminder: Reminder): Promise<void>;
  /** Removes it whether it is pending or shown. */
  cancel(id: string): Promise<void>;
}

export interface Ports {
  database: DatabasePort;
  widget: WidgetPort;
  reminders: RemindersPort;
  now(): Instant;
  newId(): string;
  locale(): Locale;
}
