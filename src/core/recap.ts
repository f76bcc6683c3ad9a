import { dayOf, HOUR, instantOf, plusDays } from './calendar';
import { ASSIGNEES, type Assignee, type CompletionEvent, type Day } from './model';
import type { Instant, Locale, Names } from './model';
import { assigneeLabel } from './people';
import { isolateIfRightToLeft } from './sharing/isolate';
import { wordsFor } from './words/catalogue';

export const RECAP_SPAN = 7 * 24 * HOUR;

export type Counts = Record<Assignee, number>;

export interface Recap {
  total: number;
  /** The two people always; Both and Unassigned where they have a share. They add up to `total`. */
  rows: { assignee: Assignee; label: string; count: number }[];
  /** Oldest first. The span starts partway through a day, which is listed if it has any ticks. */
  days: { day: Day; counts: Counts; total: number }[];
  /** Newest first, with repeats grouped: "Dishes ×7". */
  titles: string[];
}

function countByAssignee(events: readonly CompletionEvent[]): Counts {
  const counts: Counts = { A: 0, B: 0, both: 0, none: 0 };
  for (const { assignee } of events) counts[assignee]++;
  return counts;
}

export function recapOf(
  all: Iterable<CompletionEvent>,
  names: Names,
  now: Instant,
  locale: Locale,
): Recap {
  const events = [...all]
    .filter(({ completedAt }) => completedAt > now - RECAP_SPAN && completedAt <= now)
    .reverse()
    .sort((a, b) => b.completedAt - a.completedAt);

  const counts = countByAssignee(events);
  const rows = ASSIGNEES.filter((who) => who === 'A' || who === 'B' || counts[who] > 0).map(
    (assignee) => ({
      assignee,
      label: assigneeLabel(assignee, names, locale),
      count: counts[assignee],
    }),
  );

  const today = dayOf(now);
  const days: Recap['days'] = [];
  for (let day = dayOf(now - RECAP_SPAN); day <= today; day = plusDays(day, 1)) {
    const [start, end] = [instantOf(day, '00:00'), instantOf(plusDays(day, 1), '00:00')];
    const ofDay = events.filter(({ completedAt }) => completedAt >= start && completedAt < end);
    if (days.length > 0 || ofDay.length > 0 || day >= plusDays(today, -6)) {
      days.push({ day, counts: countByAssignee(ofDay), total: ofDay.length });
    }
  }

  const times = new Map<string, number>();
  for (const { title } of events) {
    const key = title.normalize();
    times.set(key, (times.get(key) ?? 0) + 1);
  }
  const titles = [...times].map(([title, count]) =>
    wordsFor(locale).recap.times(isolateIfRightToLeft(title), count),
  );
  return { total: events.length, rows, days, titles };
}

export function recapText({ total, rows, titles }: Recap, locale: Locale): string {
  return [
    wordsFor(locale).recap.summary(total),
    ...rows.map(({ label, count }) => `${isolateIfRightToLeft(label)}: ${count}`),
    '',
    ...titles.map((title) => `☑ ${title}`),
  ].join('\n');
}
