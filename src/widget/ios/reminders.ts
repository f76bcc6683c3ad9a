import type { Chore, Instant } from '../../core/model';
import { changesAfterPress } from '../../core/reminders/after-press';
import { notificationOf, parseCarried } from '../../core/reminders/notification';
import type { HeldReminder, Reminder } from '../../core/reminders/reminder';
import type { Snapshot } from '../../core/widget/snapshot';

/** What the system's notifications carry, as the patched intent hands it over. */
export type Held = Record<'pending' | 'shown', string[]>;

/** The patched intent makes a UNNotificationRequest of this. */
interface Request extends Pick<Reminder, 'id' | 'title' | 'body' | 'fireAt'> {
  category: string;
  userInfo: object;
}

/** Read by the patched intent, which removes the first and adds the second. */
export interface ReminderResult {
  endedReminders: string[];
  addedReminders: Request[];
}

function requestFor(reminder: Reminder, tag: string): Request {
  const { id, title, body, fireAt } = reminder;
  const notification = notificationOf(reminder, { isExact: true, tag });
  // react-native-notify-kit knows a notification by these two. The trigger is one at a timestamp.
  const userInfo = {
    ...notification.data,
    __notifee_notification: notification,
    __notifee_trigger: { type: 0, timestamp: fireAt, repeatFrequency: -1 },
  };
  return { id, title, body, fireAt, category: notification.ios.categoryId ?? '', userInfo };
}

export function remindersAfterPress(
  { taskId, at }: { taskId: string; at: Instant },
  chores: readonly Chore[],
  snapshot: Snapshot,
  held: Held,
): ReminderResult {
  const reminders = (['pending', 'shown'] as const).flatMap((state) =>
    held[state].flatMap((json): HeldReminder[] => {
      const carried = parseCarried(json);
      return carried ? [{ ...carried, state }] : [];
    }),
  );
  const { cancel, schedule } = changesAfterPress(taskId, chores, reminders, at, snapshot);
  return {
    // Adding replaces a request of the same id, and a removal that ran late would take the new one.
    endedReminders: cancel.filter((id) => !schedule.some((added) => added.id === id)),
    addedReminders: schedule.map((reminder) => requestFor(reminder, snapshot.locale.tag)),
  };
}
