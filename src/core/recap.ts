import { dayOf, HOUR, instantOf, momentOf, plusDays } from './calendar';
import type { ChoreList, CompletionEvent, Day, Instant, Locale, Names, Time } from './model';
import { assigneeLabel } from './people';
import { creditsOf, titlesOf, type Credit, type RecapTitle } from './recap-titles';
import { isolateIfRightToLeft } from './sharing/isolate';
import { wordsFor } from './words/catalogue';

export const RECAP_SPAN = 7 * 24 * HOUR;

export interface Recap {
  total: number;
  /** The two people always; Both and Unassigned where they have a share. They add up to `total`. */
  rows: (Credit & { label: string })[];
  /** Oldest first. */
  days: { day: Day; credits: Credit[]; total: number }[];
  /** The span starts partway through an eighth day, which is in `days` if it has any ticks. */
  partDay: { day: Day; from: Time } | null;
  /** Newest first. */
  titles: RecapTitle[];
}

function daysOf(events: readonly CompletionEvent[], now: Instant): Recap['days'] {
  const today = dayOf(now);
  const days: Recap['days'] = [];
  for (let day = dayOf(now - RECAP_SPAN); day <= today; day = plusDays(day, 1)) {
    const [start, end] = [instantOf(day, '00:00'), instantOf(plusDays(day, 1), '00:00')];
    const ofDay = events.filter(({ completedAt }) => completedAt >= start && completedAt < end);
    if (days.length > 0 || ofDay.length > 0 || day >= plusDays(today, -6)) {
      days.push({ day, credits: creditsOf(ofDay), total: ofDay.length });
    }
  }
  return days;
}

function partDayOf(days: Recap['days'], now: Instant): Recap['partDay'] {
  const [first] = days;
  if (!first || days.length <= 7) return null;
  const { day, time } = momentOf(Math.max(now - RECAP_SPAN, instantOf(first.day, '00:00')));
  return { day, from: time };
}

export function recapOf(
  all: Iterable<CompletionEvent>,
  names: Names,
  now: Instant,
  locale: Locale,
  lists: readonly ChoreList[],
): Recap {
  const events = [...all]
    .filter(({ completedAt }) => completedAt > now - RECAP_SPAN && completedAt <= now)
    .reverse()
    .sort((a, b) => b.completedAt - a.completedAt);
  const rows = creditsOf(events)
    .filter(({ assignee, count }) => assignee === 'A' || assignee === 'B' || count > 0)
    .map((credit) => ({ ...credit, label: assigneeLabel(credit.assignee, names, locale) }));
  const days = daysOf(events, now);
  const titles = titlesOf(events, lists);
  return { total: events.length, rows, days, partDay: partDayOf(days, now), titles };
}

/** "Dishes ×7", or "Groceries: 22 items". */
export function titleLabel(done: RecapTitle, locale: Locale): string {
  const words = wordsFor(locale).recap;
  if (done.kind === 'chore') return words.times(isolateIfRightToLeft(done.title), done.count);
  return done.listTitle === null
    ? words.shopOfDeletedList(done.items.length)
    : words.shop(isolateIfRightToLeft(done.listTitle), done.items.length);
}

/** The label with who did it: "Bins ×2 (Kai)", or "Dishes ×7 (Sam 4, Kai 3)". */
export function creditedLabel(done: RecapTitle, names: Names, locale: Locale): string {
  const words = wordsFor(locale).recap;
  const label = titleLabel(done, locale);
  const shares = (done.kind === 'chore' ? done.credits : [])
    .filter(({ assignee }) => assignee !== 'none')
    .map(({ assignee, count }) => ({
      name: isolateIfRightToLeft(assigneeLabel(assignee, names, locale)),
      count,
    }));
  const [first] = shares;
  if (done.kind === 'shop' || !first) return label;
  return first.count === done.count
    ? words.doneBy(label, first.name)
    : words.sharedBy(label, shares);
}

export function recapText({ total, rows, titles }: Recap, names: Names, locale: Locale): string {
  const words = wordsFor(locale).recap;
  return [
    words.summary(total),
    ...rows.map(({ label, count }) => words.countFor(isolateIfRightToLeft(label), count)),
    '',
    ...titles.map((done) => `☑ ${creditedLabel(done, names, locale)}`),
  ].join('\n');
}
