import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { setDate } from 'date-fns/setDate';
import { dateOf, dayOf, plusDays } from './calendar';
import type { Day, Repeat } from './model';

/** The first day from `from` on that fits the schedule. `beat` is any day that it falls on. */
export function occurrenceFrom(repeat: Repeat, beat: Day, from: Day): Day {
  const start = dateOf(beat);
  const toNextBeat = (elapsed: number): number =>
    Math.ceil(elapsed / repeat.every) * repeat.every - elapsed;
  let date = dateOf(from);

  switch (repeat.kind) {
    case 'daily':
      return dayOf(addDays(date, toNextBeat(differenceInCalendarDays(date, start))));

    case 'weekly':
      // Weeks run from Monday on every phone, so that a change of region keeps the rhythm.
      for (;;) {
        const weeksOff = repeat.every > 1 && toNextBeat(differenceInCalendarISOWeeks(date, start));
        if (weeksOff) date = addDays(date, weeksOff * 7 + 1 - getISODay(date));
        else if (repeat.weekdays.includes(date.getDay())) return dayOf(date);
        else date = addDays(date, 1);
      }

    case 'monthly': {
      const inMonth = (months: number): Day => {
        const month = addMonths(date, months);
        return dayOf(setDate(month, Math.min(repeat.dayOfMonth, getDaysInMonth(month))));
      };
      const months = toNextBeat(differenceInCalendarMonths(date, start));
      const day = inMonth(months);
      return day >= from ? day : inMonth(months + repeat.every);
    }
  }
}

export function occurrenceAfter(repeat: Repeat, beat: Day, day: Day): Day {
  return occurrenceFrom(repeat, beat, plusDays(day, 1));
}

/** Where a new schedule starts: its first possible day, which then sets the rhythm. */
export function firstOccurrence(repeat: Repeat, from: Day): Day {
  return occurrenceFrom({ ...repeat, every: 1 }, from, from);
}

export function isEveryDay(repeat: Repeat | null): boolean {
  return repeat?.kind === 'daily' && repeat.every === 1;
}
