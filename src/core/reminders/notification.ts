import * as v from 'valibot';
import { parseJson } from '../json';
import { DaySchema } from '../model';
import type { Reminder } from './reminder';

/** What iOS knows Done and Snooze by. */
export const CATEGORY = 'chore';

const PART = {
  id: v.string(),
  fireAt: v.number(),
  title: v.string(),
  body: v.string(),
  occurrence: v.nullable(v.object({ taskId: v.string(), day: DaySchema })),
};

const CarriedSchema = v.object({
  ...PART,
  summed: v.optional(v.object({ count: v.number(), parts: v.array(v.object(PART)) })),
  /** Whether exact alarms were allowed. */
  isExact: v.boolean(),
  /** The language of its actions. Format 1 did not record it. */
  tag: v.optional(v.string()),
});

/** The reminder as it was planned, and how things stood when it was set. */
export type Carried = v.InferOutput<typeof CarriedSchema>;
export type Circumstances = Required<Pick<Carried, 'isExact' | 'tag'>>;

/** Null for anything but one of our reminders. */
export function parseCarried(json: unknown): Carried | null {
  return typeof json === 'string' ? parseJson(CarriedSchema, json) : null;
}

export interface PlainNotification extends Pick<Reminder, 'id' | 'title' | 'body'> {
  data: { reminder: string };
  ios: {
    sound: string;
    categoryId?: string;
    foregroundPresentationOptions: Record<'banner' | 'list' | 'sound', boolean>;
  };
}

/** A reminder in react-native-notify-kit's terms, whether the app sets it or the iOS widget does. */
export function notificationOf(reminder: Reminder, when: Circumstances): PlainNotification {
  const { id, fireAt, title, body, occurrence, summed } = reminder;
  const carried: Carried = { id, fireAt, title, body, occurrence, summed, ...when };
  return {
    id,
    title,
    body,
    data: { reminder: JSON.stringify(carried) },
    ios: {
      sound: 'default',
      foregroundPresentationOptions: { banner: true, list: true, sound: true },
      ...(occurrence && { categoryId: CATEGORY }),
    },
  };
}
