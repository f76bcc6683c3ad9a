import { randomUUID } from 'expo-crypto';
import { compactJson } from '../core/json';
import { parseSnapshot } from '../core/widget/snapshot';
import { appendTap, newTap, parseQueue } from '../core/widget/taps';
import type { WidgetPage } from '../engine/device';
import type { WidgetHost } from './widget-host';

const SNAPSHOT = 'chores.widget.snapshot';
const QUEUE = 'chores.widget.queue';
/** Stands in the snapshot's place. It is shorter than any, so there is always room for it. */
const FULL = 'full';

function store(key: string, value: string | null): void {
  if (value === null) localStorage.removeItem(key);
  else localStorage.setItem(key, value);
  // The browser tells only the other tabs.
  dispatchEvent(new StorageEvent('storage', { key }));
}

function watch(keys: readonly string[], listener: () => void): () => void {
  const onStorage = ({ key }: StorageEvent): void => {
    if (key === null || keys.includes(key)) listener();
  };
  addEventListener('storage', onStorage);
  return () => removeEventListener('storage', onStorage);
}

const page: WidgetPage = {
  readSnapshot: () => localStorage.getItem(SNAPSHOT),
  readQueue: () => localStorage.getItem(QUEUE),
  isFull: () => page.readSnapshot() === FULL,
  queueTap({ taskId, done }) {
    const acknowledged = parseSnapshot(page.readSnapshot())?.acknowledged ?? null;
    const tap = newTap(randomUUID(), taskId, done, Date.now());
    const queue = appendTap(parseQueue(page.readQueue()), acknowledged, tap);
    try {
      store(QUEUE, queue);
    } catch {
      // The app can make another snapshot, but not another tap.
      store(SNAPSHOT, FULL);
      store(QUEUE, queue);
    }
  },
  openApp: (path) => location.assign(path),
  subscribe: (listener) => watch([SNAPSHOT, QUEUE], listener),
};

export const widget: WidgetHost = {
  readQueue: async () => page.readQueue(),
  async publish(snapshot) {
    try {
      store(SNAPSHOT, snapshot && compactJson(snapshot));
    } catch (error) {
      // The one that is there would pass for the truth.
      store(SNAPSHOT, FULL);
      throw error;
    }
  },
  onQueued: (listener) => watch([QUEUE], listener),
  page,
};
