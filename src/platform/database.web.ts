import type { DatabasePort, Journal } from '../engine/ports';
import { OpenError } from '../engine/storage/open-error';
import { connect } from './connect';

const LOCK = 'chores.database';
const FILE_KEY = 'chores.file';
/** Long enough for a page that is being reloaded to let go. */
const LOCK_PATIENCE_MS = 1500;

const fileName = (): string => localStorage.getItem(FILE_KEY) ?? 'chores.db';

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
  read: () => localStorage.getItem(`${fileName()}.unsaved`),
  write(text) {
    const key = `${fileName()}.unsaved`;
    try {
      if (text === null) localStorage.removeItem(key);
      else localStorage.setItem(key, text);
      return true;
    } catch {
      // Too large to note. An older note must not outlive the save that follows.
      localStorage.removeItem(key);
      return false;
    }
  },
};

export const database: DatabasePort = {
  async open() {
    if (!isSecureContext) throw new OpenError('insecure');
    if (!(await (lock ??= takeLock()))) throw new OpenError('elsewhere');
    return connect(fileName());
  },
  async setAside() {
    // The browser's SQLite cannot rename a file, so the new one takes the other name.
    localStorage.setItem(FILE_KEY, `chores-${Date.now()}.db`);
  },
  journal,
};
