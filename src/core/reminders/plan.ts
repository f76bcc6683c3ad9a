import { dayOf, laterOf } from '../calendar';
import { dueLabel } from '../date-labels';
import type { Household } from '../household';
import type { Day, Instant, Locale, Task } from '../model';
import { firstIndexWhere } from '../order';
import { whoseOf } from '../people';
import { asOf, firstOutstandingDay, isOutstanding } from '../repeats';
import { isEveryDay, occurrenceAfter, occurrenceFrom } from '../schedule';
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

function firingAfter({ task, day }: Firing): Firing | null {
  return task.repeat && firingOn(task, occurrenceAfter(task.repeat, day, day));
}

function firingOn(task: Task, day: Day): Firing | null {
  const fireAt = fireTime(task, day);
  return fireAt === null ? null : { task, day, fireAt };
}

function nextFiring(task: Task, now: Instant, today: Day): Firing | null {
  const first = firstOutstandingDay(task);
  if (first === null || (first < today && !task.repeat)) return null;
  const needsSearch = task.repeat && first < today && !isEveryDay(task.repeat);
  const day =
    task.repeat && needsSearch ? occurrenceFrom(task.repeat, first, today) : laterOf(first, today);
  let firing = firingOn(task, day);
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

  for (const task of tasks) {
    if (task.reminderOffsetMin === null) continue;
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
