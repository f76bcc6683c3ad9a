import type { Connection, DatabasePort } from '../engine/ports';

/** Where a platform keeps database files, by number, and a mark for each that was written whole. */
export interface Shelf {
  connect(file: number): Promise<Connection>;
  remove(file: number): Promise<void>;
  isMarked(file: number): Promise<boolean>;
  mark(file: number): Promise<void>;
}

/**
 * The household starts in file 0, and moves to the next when one is damaged. Nothing is renamed:
 * making the mark is the one step that moves it, so a kill leaves either file in use, and whole.
 */
export class DatabaseFiles implements DatabasePort {
  inUse = 0;
  private readonly shelf: Shelf;

  constructor(shelf: Shelf) {
    this.shelf = shelf;
  }

  readonly open = async (): Promise<Connection> => {
    while (await this.shelf.isMarked(this.inUse + 1)) this.inUse++;
    return this.shelf.connect(this.inUse);
  };

  readonly replace: DatabasePort['replace'] = async (fill) => {
    const { shelf } = this;
    const next = this.inUse + 1;
    // Clears what an interrupted move left. Removing a file that is not there would throw.
    await (await shelf.connect(next)).close();
    await shelf.remove(next);

    const fresh = await shelf.connect(next);
    try {
      await fill(fresh);
      await shelf.mark(next);
    } catch (error) {
      await fresh.close().catch(() => undefined);
      throw error;
    }
    this.inUse = next;
    return fresh;
  };
}
