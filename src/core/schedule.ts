import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { differenceInCalendarWeeks } from 'date-fns/differenceInCalendarWeeks';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { Day as Weekday } from 'date-fns';
import { dateOf, dayOf, dayOfMonth, weekdayOf } from './calendar';
import type { Day, Rule } from './model';

/** The first day from `from` on that fits the rule. `beat` is any day that the rule falls on. */
export function fittingDay(rule: Rule, beat: Day, from: Day): Day {
  const start = dateOf(beat);
  const toNextBeat = (elapsed: number): number =>
    Math.ceil(elapsed / rule.every) * rule.every - elapsed;
  let date = dateOf(from);

  switch (rule.kind) {
    case 'daily':
      return dayOf(addDays(date, toNextBeat(differenceInCalendarDays(date, start))));

    case 'weekly': {
      const weeks = { weekStartsOn: rule.weekStart as Weekday };
      for (;;) {
        const weeksOff = toNextBeat(differenceInCalendarWeeks(date, start, weeks));
        if (weeksOff) date = addDays(startOfWeek(date, weeks), weeksOff * 7);
        else if (rule.weekdays.includes(date.getDay())) return dayOf(date);
        else date = addDays(date, 1);
      }
    }

    case 'monthly': {
      const inMonth = (months: number): Day => {
        const month = addMonths(date, months);
        return dayOf(setDate(month, Math.min(rule.dayOfMonth, getDaysInMonth(month))));
      };
      const months = toNextBeat(differenceInCalendarMonths(date, start));
      const day = inMonth(months);
      return day >= from ? day : inMonth(months + rule.every);
    }
  }
}

/** Where a new rule starts: its first possible day, which then sets the rhythm. */
export function firstFittingDay(rule: Rule, from: Day): Day {
  return fittingDay({ ...rule, every: 1 }, from, from);
}

export function isEveryDay({ kind, every }: Rule): boolean {
  return kind === 'daily' && every === 1;
}

/** "Every 3 days" has no fixed rhythm: it counts from the last tick. */
export function countsFromTick({ kind, every }: Rule): boolean {
  return kind === 'daily' && every > 1;
}

export function isYearly({ kind, every }: Rule): boolean {
  return kind === 'monthly' && every === 12;
}

/** Whether two rules fall on the same weekdays or day of the month, however often. */
export function fallsAlike(a: Rule, b: Rule): boolean {
  const daysOf = (rule: Rule): string =>
    rule.kind === 'weekly'
      ? [...rule.weekdays].sort().join()
      : `${rule.kind} ${rule.kind === 'monthly' && rule.dayOfMonth}`;
  return daysOf(a) === daysOf(b);
}

export function isSameRule(a: Rule, b: Rule): boolean {
  return a.every === b.every && fallsAlike(a, b);
}

/** The fewest days that can lie between two of a rule's days. */
export function shortestGap(rule: Rule): number {
  if (rule.kind !== 'weekly') return rule.every * (rule.kind === 'daily' ? 1 : 28);
  const days = rule.weekdays.map((weekday) => (weekday + 7 - rule.weekStart) % 7).sort();
  const again = Math.min(...days) + 7 * rule.every;
  return Math.min(...days.map((day, index) => (days[index + 1] ?? again) - day));
}

/** The rule whose days lie as far from this one's as `to` lies from `from`. */
export function shiftedRule(rule: Rule, from: Day, to: Day): Rule {
  if (rule.kind === 'daily') return rule;
  if (rule.kind === 'monthly') return { ...rule, dayOfMonth: dayOfMonth(to) };
  const shift = (weekday: number): number => (weekday + 7 + weekdayOf(to) - weekdayOf(from)) % 7;
  // The week moves with its days, so that those which shared a week still do.
  return { ...rule, weekdays: rule.weekdays.map(shift).sort(), weekStart: shift(rule.weekStart) };
}
