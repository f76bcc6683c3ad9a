import * as v from 'valibot';
import { DaySchema, type Day } from '../model';

/** A count that grows with the days, for tasks that a snapshot does not hold. */
export const TallySchema = v.object({
  /** How many join on each day. */
  days: v.record(DaySchema, v.number()),
  /** The first day that there was no room for. */
  until: v.nullish(DaySchema, null),
});
export type Tally = v.InferOutput<typeof TallySchema>;

/** Tallies the days on which tasks join, of which it keeps the `most` soonest. */
export function tallyOf(joinings: readonly Day[], today: Day, most: number): Tally {
  const counts = new Map<Day, number>();
  for (const joining of joinings) {
    const day = joining > today ? joining : today;
    counts.set(day, (counts.get(day) ?? 0) + 1);
  }
  const days = [...counts].sort(([a], [b]) => (a < b ? -1 : 1));
  return { days: Object.fromEntries(days.slice(0, most)), until: days[most]?.[0] ?? null };
}

/** Null on a day that the tally does not reach, or that lies before the day it was taken. */
export function countOn({ days, until }: Tally, takenOn: Day, day: Day): number | null {
  const counts = Object.entries(days);
  const isUnknown = (until !== null && day >= until) || (day < takenOn && counts.length > 0);
  if (isUnknown) return null;
  return counts.reduce((sum, [joining, count]) => (joining <= day ? sum + count : sum), 0);
}

/** The day on which the first task joins, or null where none does. */
export function firstDayOf({ days, until }: Tally): Day | null {
  return Object.keys(days)[0] ?? until;
}
