import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { AndroidCategory, type Notification } from 'react-native-notify-kit';
import { PALETTES } from '../core/palette';
import {
  notificationOf,
  parseCarried,
  type Carried,
  type Circumstances,
} from '../core/reminders/notification';
import type { Reminder } from '../core/reminders/reminder';
import { wordsFor } from '../core/words/catalogue';
import { CHANNEL } from './notifications';

/** Notifications that are already set carry these ids, so they never change. */
export const DONE = 'reminderDone';
export const SNOOZE = 'snooze';

export function actionsIn(tag: string): { id: string; title: string }[] {
  const { done, snooze } = wordsFor({ tag }).reminders;
  return [
    { id: DONE, title: done },
    { id: SNOOZE, title: snooze },
  ];
}

export function toNotification(reminder: Reminder, when: Circumstances): Notification {
  const plain = notificationOf(reminder, when);
  if (Platform.OS !== 'android') return plain;
  const actions = actionsIn(when.tag).map(({ id, title }) => ({ title, pressAction: { id } }));
  return {
    ...plain,
    // Android reads a notification's words as HTML.
    title: escapeHtml(plain.title),
    body: escapeHtml(plain.body),
    android: {
      channelId: CHANNEL,
      category: AndroidCategory.REMINDER,
      smallIcon: 'notification_icon',
      color: PALETTES.light.accent,
      pressAction: { id: 'default', launchActivity: 'default' },
      ...(reminder.occurrence && { actions }),
    },
  };
}

export function carriedBy(notification: Notification | undefined): Carried | null {
  return parseCarried(notification?.data?.reminder);
}
