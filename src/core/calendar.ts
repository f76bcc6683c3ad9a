import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import type { Day, Instant, Time } from './model';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
/** When a task with a date but no time is due. */
export const END_OF_DAY: Time = '23:59';

export interface WallClock {
  day: Day;
  time: Time;
}

/** An instant together with what the wall clock reads at it. */
export interface Moment extends WallClock {
  at: Instant;
  /** Minutes from UTC. It changes with the zone, and with the season. */
  offset: number;
}

export function momentOf(at: Instant): Moment {
  return {
    at,
    day: dayOf(at),
    time: lightFormat(at, 'HH:mm'),
    offset: -new Date(at).getTimezoneOffset(),
  };
}

export function dayOf(date: Instant | Date): Day {
  return formatISO(date, { representation: 'date' });
}

/** A time that a clock change skips falls after the gap; one that it doubles, on the first pass. */
export function instantOf(day: Day, time: Time): Instant {
  return new Date(`${day}T${time}:00`).getTime();
}

/** The day as a local date. It stands at noon, which no clock change touches. */
export function dateOf(day: Day): Date {
  return new Date(instantOf(day, '12:00'));
}

export function dayOfMonth(day: Day): number {
  return dateOf(day).getDate();
}

/** Sunday is 0. */
export function weekdayOf(day: Day): number {
  return dateOf(day).getDay();
}

export function plusDays(day: Day, count: number): Day {
  return dayOf(addDays(dateOf(day), count));
}

export function latestOf(first: Day, ...others: Day[]): Day {
  return others.reduce((latest, day) => (day > latest ? day : latest), first);
}

/** The next full hour today, and the morning on any other day. */
export function suggestedTime(day: Day | null, now: WallClock): Time {
  if (day !== now.day) return '09:00';
  const hour = Number(now.time.slice(0, 2)) + 1;
  return hour > 23 ? END_OF_DAY : `${String(hour).padStart(2, '0')}:00`;
}
