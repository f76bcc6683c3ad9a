import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { AppState, Platform } from 'react-native';
import { Engine } from '../engine/engine';
import type { Ports } from '../engine/ports';
import { database } from '../platform/database';
import { needsNewRuntime, readLocale } from '../platform/locale';
import { reminders } from '../platform/reminders';
import { widget } from '../platform/widget';

let opening: Promise<Engine> | null = null;
let closing: Promise<void> | null = null;

/** Catches up with whatever happened while the app was away: taps, days, permissions, travel. */
export async function wake(engine: Engine): Promise<void> {
  await engine.refresh();
  // Android cannot reload without a screen. There, Restart.java sees to it.
  const canReload = Platform.OS === 'ios' || AppState.currentState === 'active';
  if (!canReload || !needsNewRuntime()) return;
  await closeForRestart();
  await reloadAppAsync('A new zone or language');
}

const PORTS: Ports = {
  database,
  widget,
  reminders,
  now: () => Date.now(),
  // Wrapped, so that a start does not load expo-crypto.
  newId: () => randomUUID(),
  locale: readLocale,
};

/** The runtime's one engine, shared by screens and background handlers. */
export function openEngine(): Promise<Engine> {
  return (opening ??= Engine.open(PORTS).catch((error: unknown) => {
    // In a browser the failure stands: SQLite's worker does not start twice, so a retry reloads.
    if (Platform.OS !== 'web') opening = null;
    throw error;
  }));
}

/** Starts opening before anything waits for it. A failure is shown by whoever asks next. */
export function openEarly(): void {
  openEngine().catch(() => undefined);
}

/** Leaves a damaged database that would not open, so that the next engine starts empty. */
export async function startAfresh(): Promise<void> {
  const empty = await database.replace(async () => undefined);
  await empty.close();
  opening = null;
}

async function ifOpen(work: (engine: Engine) => Promise<void>): Promise<void> {
  await opening?.then(work, () => undefined);
}

/** Resolves once nothing is left that only this runtime knows, however long the disk is full. */
async function untilSaved(engine: Engine): Promise<void> {
  await engine.settled();
  await new Promise<void>((resolve) => {
    const check = (): void => void (engine.state.saveFailure === null && resolve());
    engine.subscribe(check);
    check();
  });
}

/** Saves and closes, since expo-sqlite leaves a database open when its runtime ends. */
export function closeForRestart(): Promise<void> {
  return (closing ??= ifOpen(untilSaved).then(() => {
    const closed = ifOpen((engine) => engine.close());
    // Nothing may open it again. A widget tap that comes now is retried in the next runtime.
    opening = new Promise(() => undefined);
    return closed.catch(() => undefined);
  }));
}

widget.onQueued?.(() => ifOpen((engine) => engine.refresh()));
// On the way out too: it is the last chance for a save that is waiting to be retried.
AppState.addEventListener('change', (state) =>
  ifOpen(state === 'active' ? wake : (engine) => engine.leave()),
);
