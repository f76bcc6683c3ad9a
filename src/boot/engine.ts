import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { Engine } from '../engine/engine';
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

async function open(): Promise<Engine> {
  const engine = await Engine.open({
    database,
    widget,
    reminders,
    now: () => Date.now(),
    newId: randomUUID,
    locale: readLocale,
  });
  widget.onQueued?.(() => void engine.refresh());
  AppState.addEventListener('change', (state) => {
    // On the way out too: it is the last chance for a save that is waiting to be retried.
    void (state === 'active' ? wake(engine) : engine.refresh());
  });
  return engine;
}

/** The runtime's one engine, shared by screens and background handlers. */
export function openEngine(): Promise<Engine> {
  return (opening ??= open().catch((error: unknown) => {
    opening = null;
    throw error;
  }));
}
