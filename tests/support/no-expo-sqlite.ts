/** TinyBase's persister imports this for auto-load, which the app must never start. */
export function addDatabaseChangeListener() {
  throw new Error('Auto-load was started.');
}
