import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { onNotificationEvent } from '../platform/notification-events';
import { openEarly, openEngine, wake } from './engine';

let hasBeenSeen = false;

function watchAppState(onChange: () => void): () => void {
  const watching = AppState.addEventListener('change', onChange);
  return () => watching.remove();
}

/** Requires are inlined, so a widget tap or a notification action never loads a screen. */
function App(): ReactNode {
  void preventAutoHideAsync();
  openEarly();
  // iOS may mount the app in the background, where the consent form and an ad would load unseen.
  const isSeen = useSyncExternalStore(
    watchAppState,
    () => (hasBeenSeen ||= AppState.currentState === 'active'),
  );
  return isSeen && <ExpoRoot context={require.context('../app')} />;
}

/** What both phones do as their runtime starts, with or without a screen. */
export function startPhone(): void {
  onNotificationEvent(async (command) => {
    // Android would keep a task that threw waiting. The app shows the failure when it is opened.
    const engine = await openEngine().catch(() => null);
    if (!engine) return;
    if (command) engine.dispatch(command);
    await wake(engine);
  });
  registerRootComponent(App);
}
