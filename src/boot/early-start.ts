import { connecting } from '../platform/database.web';
import { openEngine } from './engine';

/** Starts opening the household, and resolves once SQLite's worker can get on by itself. */
export async function startEarly(): Promise<void> {
  // A page that needs the database has started its worker: see build-web.mjs.
  if (!('sqliteWorker' in globalThis)) return;
  // A failure is shown by the screen that asks next.
  await Promise.race([connecting, openEngine().catch(() => undefined)]);
}
