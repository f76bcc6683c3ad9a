import { openTask } from '../platform/opened-task';

/** Makes the browser build open offline and keep its data. */
export function install(): void {
  if (__DEV__ || !isSecureContext) return;
  void navigator.storage.persist?.();
  navigator.serviceWorker?.addEventListener('message', ({ data }: MessageEvent<string>) =>
    openTask(data),
  );
  // Where the browser refuses a service worker, the app still runs, though not offline.
  navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
}
