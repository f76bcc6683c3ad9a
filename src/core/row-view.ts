import type { Moment } from './calendar';
import { dueLabel } from './date-labels';
import type { Chore, Locale, Names } from './model';
import { badgesOf, whoseOf, type Badge } from './people';
import { glanceWordsFor } from './words/glance';

/** A chore as the list and every widget draw it. */
export interface RowView {
  id: string;
  title: string;
  done: boolean;
  badges: Badge[];
  due: string | null;
  overdue: boolean;
  repeats: boolean;
  /** The checkbox's name for screen readers. It starts with the title. */
  label: string;
}

export function isOverdue({ tick, dueDate, dueTime }: Chore, now: Moment): boolean {
  if (tick || !dueDate) return false;
  return dueDate < now.day || (dueDate === now.day && dueTime !== null && dueTime < now.time);
}

export function rowView(chore: Chore, names: Names, now: Moment, locale: Locale): RowView {
  const { id, title, assignee, dueDate, dueTime } = chore;
  const due = dueDate && dueLabel(dueDate, dueTime, now.day, locale);
  const overdue = isOverdue(chore, now);
  const repeats = chore.repeat !== null;
  const spoken = [
    title,
    whoseOf(assignee, names, locale),
    due,
    overdue && glanceWordsFor(locale).row.overdue,
    repeats && glanceWordsFor(locale).row.repeats,
  ];
  return {
    id,
    title,
    done: chore.tick !== null,
    badges: badgesOf(assignee, names),
    due,
    overdue,
    repeats,
    label: spoken.filter(Boolean).join(', '),
  };
}
