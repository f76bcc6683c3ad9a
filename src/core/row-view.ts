import type { WallClock } from './calendar';
import { dueLabel } from './date-labels';
import type { Chore, Locale, Names } from './model';
import { badgesOf, whoseOf, type Badge } from './people';
import { repeatLabel } from './rule-label';
import { sectionOf, shownAs } from './sections';
import { glanceWordsFor } from './words/glance';

/** A chore as the list and every widget draw it. */
export interface RowView {
  id: string;
  title: string;
  done: boolean;
  /** A repeat that was ticked on an earlier day. Its circle asks: Done early, or Untick. */
  asks: boolean;
  badges: Badge[];
  /** When it is due. For a ticked repeat, when it comes back and for whom. */
  due: string | null;
  overdue: boolean;
  /** Its repeat in a few words. */
  rule: string | null;
  /** The checkbox's name for screen readers. It starts with the title. */
  label: string;
}

export function isOverdue({ tick, dueDate, dueTime }: Chore, now: WallClock): boolean {
  if (tick || !dueDate) return false;
  return dueDate < now.day || (dueDate === now.day && dueTime !== null && dueTime < now.time);
}

function dueWords(chore: Chore, names: Names, now: WallClock, locale: Locale): string | null {
  const { dueDate, dueTime, assignee, tick, repeat } = chore;
  if (!dueDate) return null;
  if (!tick || !repeat) return dueLabel(dueDate, dueTime, now.day, locale);
  const when = dueLabel(dueDate, dueTime, now.day, locale, 'inSentence');
  const { next, nextFor } = glanceWordsFor(locale).row;
  const whose = whoseOf(assignee, names, locale);
  return whose ? nextFor(when, whose) : next(when);
}

export function rowView(chore: Chore, names: Names, now: WallClock, locale: Locale): RowView {
  const { id, title, tick, repeat } = chore;
  const { assignee } = shownAs(chore, now.day);
  const asks = tick !== null && sectionOf(chore, now.day) === 'comingUp';
  const due = dueWords(chore, names, now, locale);
  const overdue = isOverdue(chore, now);
  const rule = repeat && repeatLabel(repeat, locale);
  const spoken = [
    title,
    !asks && whoseOf(assignee, names, locale),
    due,
    overdue && glanceWordsFor(locale).row.overdue,
    rule,
  ];
  return {
    id,
    title,
    done: tick !== null,
    asks,
    badges: badgesOf(assignee, names),
    due,
    overdue,
    rule,
    label: spoken.filter(Boolean).join(', '),
  };
}
