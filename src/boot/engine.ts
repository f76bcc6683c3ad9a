import { randomUUID } from 'expo-crypto';
import { AppState, Platform } from 'react-native';
import { Engine } from '../engine/engine';
import type { Ports } from '../engine/ports';
import { database } from '../platform/database';
import { followTimeZone, readLocale } from '../platform/locale';
import { reminders } from '../platform/reminders';
import { widget } from '../platform/widget';

let opening: Promise<Engine> | null = null;

/** Catches up with whatever happened while the app was away: taps, days, permissions, travel. */
export async function wake(engine: Engine): Promise<void> {
  await engine.refresh();
  // This may restart the runtime, which would lose what is not yet saved.
  if (engine.state.saveFailure === null) await followTimeZone();
}

const PORTS: Ports = {
  database,
  widget,
  reminders,
  now: () => Date.now(),
  newId: randomUUID,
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

/** Leaves a damaged database that would not open, so that the next engine starts empty. */
export async function startAfresh(): Promise<void> {
  const empty = await database.replace(async () => undefined);
  await empty.close();
  opening = null;
}

async function ifOpen(work: (engine: Engine) => Promise<void>): Promise<void> {
  await opening?.then(work, () => undefined);
}

widget.onQueued?.(() => ifOpen((engine) => engine.refresh()));
// On the way out too: it is the last chance for a save that is waiting to be retried.
AppState.addEventListener('change', (state) =>
  ifOpen(state === 'active' ? wake : (engine) => engine.refresh()),
);
