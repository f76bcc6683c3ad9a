import { MINUTE } from '../core/calendar';
import type { HeldReminder, Reminder } from '../core/reminders/reminder';
import type { RemindersPort } from '../engine/ports';
import { openTask } from './opened-task';

const held = new Map<string, HeldReminder>();
const shown = new Map<string, Notification>();
let timer: ReturnType<typeof setTimeout> | undefined;

async function show({ id, title, body, occurrence }: Reminder): Promise<void> {
  if (globalThis.Notification?.permission !== 'granted') return;
  const options = { body, tag: id, icon: '/icon-192.png', data: occurrence?.taskId };
  let notification: Notification | undefined;
  try {
    notification = new Notification(title, options);
    notification.onclick = (): void => {
      focus();
      if (occurrence) openTask(occurrence.taskId);
    };
  } catch {
    // Chrome on Android shows notifications only through the service worker.
    const worker = await navigator.serviceWorker.ready;
    worker.showNotification(title, options).catch(() => undefined);
    [notification] = await worker.getNotifications({ tag: id });
  }
  if (notification) shown.set(id, notification);
}

/** Looks at the clock at least once a minute, since timers stand still while a computer sleeps. */
function fireWhatIsDue(): void {
  const now = Date.now();
  let wait = Infinity;
  for (const reminder of held.values()) {
    if (reminder.state === 'shown') continue;
    if (reminder.fireAt > now) wait = Math.min(wait, reminder.fireAt - now, MINUTE);
    else {
      reminder.state = 'shown';
      void show(reminder);
    }
  }
  clearTimeout(timer);
  if (wait < Infinity) timer = setTimeout(fireWhatIsDue, wait);
}

/** Reminders for as long as the page is open. */
export const reminders: RemindersPort = {
  held: async () => [...held.values()],
  async schedule(reminder) {
    held.set(reminder.id, { ...reminder, state: 'pending' });
    fireWhatIsDue();
  },
  async cancel(id) {
    held.delete(id);
    shown.get(id)?.close();
    shown.delete(id);
  },
};
