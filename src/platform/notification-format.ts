import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { AndroidCategory, type Notification } from 'react-native-notify-kit';
import * as v from 'valibot';
import { parseJson } from '../core/json';
import { DaySchema } from '../core/model';
import { PALETTES } from '../core/palette';
import type { Reminder } from '../core/reminders/reminder';
import { wordsFor } from '../core/words/catalogue';
import { readLocale } from './locale';
import { CHANNEL } from './notifications';

/** Each is named after the command that it stands for. */
export const ACTIONS = [
  { id: 'reminderDone', title: wordsFor(readLocale()).reminders.done },
  { id: 'snooze', title: wordsFor(readLocale()).reminders.snooze },
] as const;

export const CATEGORY = 'chore';

const CarriedSchema = v.object({
  id: v.string(),
  fireAt: v.number(),
  title: v.string(),
  body: v.string(),
  occurrence: v.nullable(v.object({ taskId: v.string(), day: DaySchema })),
  isExact: v.boolean(),
});

/** The reminder as it was planned, and whether exact alarms were allowed when it was set. */
export type Carried = v.InferOutput<typeof CarriedSchema>;

/** Android reads a notification's words as HTML. */
function asText(words: string): string {
  return Platform.OS === 'android' ? escapeHtml(words) : words;
}

export function toNotification(reminder: Reminder, isExact: boolean): Notification {
  const { id, title, body, occurrence } = reminder;
  const actions = ACTIONS.map((action) => ({
    title: action.title,
    pressAction: { id: action.id },
  }));
  return {
    id,
    title: asText(title),
    body: asText(body),
    data: { reminder: JSON.stringify({ ...reminder, isExact }) },
    android: {
      channelId: CHANNEL,
      category: AndroidCategory.REMINDER,
      smallIcon: 'notification_icon',
      color: PALETTES.light.accent,
      pressAction: { id: 'default', launchActivity: 'default' },
      ...(occurrence && { actions }),
    },
    ios: { sound: 'default', ...(occurrence && { categoryId: CATEGORY }) },
  };
}

/** Null for a notification that is not one of our reminders. */
export function carriedBy(notification: Notification | undefined): Carried | null {
  const json = notification?.data?.reminder;
  return typeof json === 'string' ? parseJson(CarriedSchema, json) : null;
}
