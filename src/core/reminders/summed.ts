import type { Instant, Locale } from '../model';
import { glanceWordsFor } from '../words/glance';
import type { Reminder } from './reminder';

/** How many of its parts a summed reminder carries. The system limits a notification's size. */
export const MOST_PARTS = 25;
const TITLES_SHOWN = 5;

/** The reminders of single chores that a notification stands for. */
export function partsOf(reminder: Reminder): Reminder[] {
  return reminder.summed?.parts ?? (reminder.occurrence ? [reminder] : []);
}

export function countOf(reminder: Reminder): number {
  return reminder.summed?.count ?? partsOf(reminder).length;
}

/** One notification for the `count` reminders of a minute, of which `parts` are the first. */
export function sumOf(
  parts: readonly Reminder[],
  { count, fireAt }: { count: number; fireAt: Instant },
  locale: Locale,
): Reminder {
  if (count === 1 && parts[0]) return parts[0];
  const words = glanceWordsFor(locale);
  const titles = parts.slice(0, TITLES_SHOWN).map(({ title }) => title);
  const more = count > titles.length ? [words.more(count - titles.length)] : [];
  return {
    id: `several@${fireAt}`,
    fireAt,
    title: words.severalReminders(count),
    body: [...titles, ...more].join(' · '),
    occurrence: null,
    summed: { count, parts: parts.slice(0, MOST_PARTS) },
  };
}
