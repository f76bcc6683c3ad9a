import { dayOf, plusDays, type Moment } from '../calendar';
import { dueLabel } from '../date-labels';
import type { Chore, Day, Instant, Locale, Names } from '../model';
import { whoseOf } from '../people';
import { asOf, isOutstanding, occurrences } from '../repeats';
import { fireTime, reminderId, type Reminder } from './reminder';

/** When one day of a chore is to remind. */
export interface Firing<T extends Chore = Chore> {
  chore: T;
  day: Day;
  fireAt: Instant;
  isSnooze?: true;
}

function firingFrom<T extends Chore>(chore: T, from: Day): Firing<T> | null {
  const day = occurrences(chore, from).next().value?.day;
  const fireAt = day ? fireTime(chore, day) : null;
  return day && fireAt !== null ? { chore, day, fireAt } : null;
}

/** A repeat's next firing. Nothing follows a snooze. */
export function firingAfter<T extends Chore>({
  chore,
  day,
  isSnooze,
}: Firing<T>): Firing<T> | null {
  return isSnooze ? null : firingFrom(chore, plusDays(day, 1));
}

function snoozedFiring<T extends Chore>(chore: T, now: Instant): Firing<T> | null {
  const { snooze } = chore;
  if (!snooze || snooze.until <= now || !isOutstanding(chore, snooze.day)) return null;
  // With the clock set back, the reminder itself is ahead again, and takes the snooze's place.
  if ((fireTime(chore, snooze.day) ?? Infinity) > now) return null;
  return { chore, day: snooze.day, fireAt: snooze.until, isSnooze: true };
}

/** What a chore must not go without: its snooze, and then its next reminder. */
export function firstFirings<T extends Chore>(stored: T, { at, day }: Moment): Firing<T>[] {
  if (stored.reminderOffsetMin === null) return [];
  const chore = asOf(stored, day);
  let next = firingFrom(chore, day);
  while (next && next.fireAt <= at) next = firingAfter(next);
  return [snoozedFiring(chore, at), next].filter((firing) => firing !== null);
}

export interface Wording extends Names {
  listTitle: string | undefined;
  locale: Locale;
}

export function reminderOf({ chore, day, fireAt }: Firing, wording: Wording): Reminder {
  const { listTitle, locale } = wording;
  const occurrence = { taskId: chore.id, day };
  const details = [
    listTitle,
    whoseOf(asOf(chore, day).assignee, wording, locale),
    dueLabel(day, chore.dueTime, dayOf(fireAt), locale),
  ];
  const body = details.filter(Boolean).join(' · ');
  return { id: reminderId(occurrence), fireAt, title: chore.title, body, occurrence };
}
