import { deleteDatabaseAsync } from 'expo-sqlite';
import type { DatabasePort, Journal } from '../engine/ports';
import { OpenError } from '../engine/storage/open-error';
import { connect } from './connect';
import { DatabaseFiles } from './database-files';

const LOCK = 'chores.database';
/** Long enough for a page that is being reloaded to let go. */
const LOCK_PATIENCE_MS = 1500;
/** The browser's SQLite has room for six files, logs included, so old ones make way in turn. */
const NAMES_IN_TURN = 3;

/** Format 1 noted the name of a file that was started afresh. */
const firstName = (): string => localStorage.getItem('chores.file') ?? 'chores.db';
const nameOf = (file: number): string =>
  file === 0 ? firstName() : `chores-${file % NAMES_IN_TURN}.db`;
const journalKey = (file: number): string => `${file === 0 ? firstName() : file}.unsaved`;

async function markOf(file: number, create: boolean): Promise<unknown> {
  return (await navigator.storage.getDirectory()).getFileHandle(`chores-${file}.whole`, { create });
}

// The marks are not in localStorage, which can be full, and which a crash can set back.
const files = new DatabaseFiles({
  connect: (file) => connect(nameOf(file)),
  remove: (file) => deleteDatabaseAsync(nameOf(file)),
  isMarked: (file) =>
    markOf(file, false).then(
      () => true,
      (error: DOMException) => (error.name === 'NotFoundError' ? false : Promise.reject(error)),
    ),
  async mark(file) {
    await markOf(file, true);
    localStorage.removeItem(journalKey(file - 1));
  },
});

let lock: Promise<boolean> | undefined;

/** Takes the lock for the life of the page. A page that had to wait for it starts over. */
function takeLock(): Promise<boolean> {
  return new Promise((resolve) => {
    let gaveUp = false;
    const timer = setTimeout(() => {
      gaveUp = true;
      resolve(false);
    }, LOCK_PATIENCE_MS);
    void navigator.locks.request(LOCK, () => {
      clearTimeout(timer);
      if (gaveUp) location.reload();
      resolve(true);
      return new Promise(() => undefined);
    });
  });
}

/** A closing tab ends the database's worker at once, but lets a write to localStorage finish. */
const journal: Journal = {
  read: () => localStorage.getItem(journalKey(files.inUse)),
  write(text) {
    const key = journalKey(files.inUse);
    try {
      if (text === null) localStorage.removeItem(key);
      else localStorage.setItem(key, text);
      return true;
    } catch {
      return false;
    }
  },
};

export const database: DatabasePort = {
  async open() {
    if (!isSecureContext) throw new OpenError('insecure');
    if (!(await (lock ??= takeLock()))) throw new OpenError('elsewhere');
    return files.open();
  },
  replace: files.replace,
  journal,
};
