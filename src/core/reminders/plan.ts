import { dayOf, plusDays } from '../calendar';
import { dueLabel } from '../date-labels';
import type { Household } from '../household';
import type { Day, Instant, Locale, Task } from '../model';
import { firstIndexWhere } from '../order';
import { whoseOf } from '../people';
import { asOf, isOutstanding, occurrences } from '../repeats';
import { wordsFor } from '../words/catalogue';
import { fireTime, reminderId, type Reminder } from './reminder';

/** Android holds 50 pending notifications for an app, and iOS 64. */
const PLAN_SIZE = 50;

interface Firing {
  task: Task;
  day: Day;
  fireAt: Instant;
  isSnooze?: true;
}

function firingFrom(task: Task, from: Day): Firing | null {
  const day = occurrences(task, from).next().value?.day;
  const fireAt = day ? fireTime(task, day) : null;
  return day && fireAt !== null ? { task, day, fireAt } : null;
}

function firingAfter({ task, day }: Firing): Firing | null {
  return firingFrom(task, plusDays(day, 1));
}

function nextFiring(task: Task, now: Instant, today: Day): Firing | null {
  let firing = firingFrom(task, today);
  while (firing && firing.fireAt <= now) firing = firingAfter(firing);
  return firing;
}

function snoozedFiring(task: Task, now: Instant): Firing | null {
  const { snooze } = task;
  if (!snooze || snooze.until <= now || !isOutstanding(task, snooze.day)) return null;
  // With the clock set back, the reminder itself is ahead again, and takes the snooze's place.
  if ((fireTime(task, snooze.day) ?? Infinity) > now) return null;
  return { task, day: snooze.day, fireAt: snooze.until, isSnooze: true };
}

/** The soonest firings of all tasks. A repeat's next one is only worked out if this one is taken. */
function soonestFirings(tasks: Iterable<Task>, now: Instant): Firing[] {
  const today = dayOf(now);
  const soonest: Firing[] = [];
  const offer = (firing: Firing | null): void => {
    if (!firing) return;
    const isLater = (other: Firing): boolean =>
      (other.fireAt - firing.fireAt || other.task.seq - firing.task.seq) > 0;
    soonest.splice(firstIndexWhere(soonest, isLater), 0, firing);
    soonest.length = Math.min(soonest.length, PLAN_SIZE + 1);
  };

  for (const stored of tasks) {
    if (stored.reminderOffsetMin === null) continue;
    const task = asOf(stored, today);
    offer(nextFiring(task, now, today));
    offer(snoozedFiring(task, now));
  }
  // Each offer lands behind the firing that it follows, so the walk comes to it in turn.
  for (const firing of soonest) if (!firing.isSnooze) offer(firingAfter(firing));
  return soonest;
}

function reminderOf({ task, day, fireAt }: Firing, household: Household, locale: Locale): Reminder {
  const occurrence = { taskId: task.id, day };
  const details = [
    household.lists.get(task.listId)?.title,
    whoseOf(asOf(task, day).assignee, household.settings, locale),
    dueLabel(day, task.dueTime, dayOf(fireAt), locale),
  ];
  const body = details.filter(Boolean).join(' · ');
  return { id: reminderId(occurrence), fireAt, title: task.title, body, occurrence };
}

/** The notifications that the system should hold, soonest first. */
export function plannedReminders(household: Household, now: Instant, locale: Locale): Reminder[] {
  const firings = soonestFirings(household.tasks.values(), now);
  const isCutShort = firings.length > PLAN_SIZE;
  return firings.slice(0, PLAN_SIZE).map((firing, index) =>
    // A notice of its own, because a tick on the widget could cancel one that rode on a reminder.
    isCutShort && index === PLAN_SIZE - 1
      ? {
          id: 'open-app',
          fireAt: firing.fireAt,
          ...wordsFor(locale).reminders.openApp,
          occurrence: null,
        }
      : reminderOf(firing, household, locale),
  );
}
