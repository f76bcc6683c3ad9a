import { dayOfMonth, plusDays, weekdayOf } from './calendar';
import type { Chore, Day, Locale, Rule } from './model';
import { isEveryDay } from './schedule';
import type { SeriesEdit } from './series-edit';

/** Common chores, and how often each is done. Their titles are in the catalogue. */
export const SUGGESTIONS = {
  dishes: ['daily', 1],
  dinner: ['daily', 1],
  worktops: ['daily', 1],
  tidy: ['daily', 1],
  pet: ['daily', 1],
  plants: ['daily', 4],
  bins: ['weekly', 1],
  laundry: ['weekly', 1],
  vacuum: ['weekly', 1],
  mop: ['weekly', 1],
  bathroom: ['weekly', 1],
  shop: ['weekly', 1],
  meals: ['weekly', 1],
  towels: ['weekly', 1],
  recycling: ['weekly', 2],
  sheets: ['weekly', 2],
  dust: ['weekly', 2],
  fridge: ['monthly', 1],
  oven: ['monthly', 3],
  alarms: ['monthly', 3],
} as const satisfies Record<string, readonly [Rule['kind'], number]>;

export type Suggestion = keyof typeof SUGGESTIONS;

/** The soonest of the next seven days that has the least on it, dailies aside. */
function quietestDay(chores: readonly Chore[], today: Day): Day {
  const others = chores.filter(({ repeat }) => !repeat || !isEveryDay(repeat.rule));
  const loadOn = (day: Day): number => others.filter(({ dueDate }) => dueDate === day).length;
  return [1, 2, 3, 4, 5, 6]
    .map((days) => plusDays(today, days))
    .reduce((quietest, day) => (loadOn(day) < loadOn(quietest) ? day : quietest), today);
}

/** A suggestion's repeat, started so that a list's first days are spread over the week. */
export function seriesFor(
  suggestion: Suggestion,
  chores: readonly Chore[],
  today: Day,
  locale: Locale,
): SeriesEdit {
  const [kind, every] = SUGGESTIONS[suggestion];
  const from = kind === 'daily' && every === 1 ? today : quietestDay(chores, today);
  const weekdays = [weekdayOf(from)];
  const rules: Record<Rule['kind'], Rule> = {
    daily: { kind: 'daily', every },
    weekly: { kind: 'weekly', every, weekdays, weekStart: locale.firstWeekday },
    monthly: { kind: 'monthly', every, dayOfMonth: dayOfMonth(from) },
  };
  return { rule: rules[kind], from };
}
