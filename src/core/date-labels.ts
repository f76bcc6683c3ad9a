import { plusDays } from './calendar';
import { memoized } from './memoized';
import type { Day, Locale, Time } from './model';
import { glanceWordsFor } from './words/glance';
import { grammarFor } from './words/grammar';

const DATE_STYLES = {
  date: { weekday: 'short', day: 'numeric', month: 'short' },
  dateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayLetter: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Intl is slow to set up and to use, and a list has the same few days over and over. */
const formatterFor = memoized((tag: string) =>
  memoized((style: DateStyle) => {
    // In UTC, because a kept formatter would hold on to the zone that the phone has since left.
    const options = { ...DATE_STYLES[style], calendar: 'gregory', timeZone: 'UTC' };
    const formatter = new Intl.DateTimeFormat(tag, options);
    return memoized((day: Day) => formatter.format(new Date(`${day}T12:00:00Z`)));
  }),
);

export function formatDay(day: Day, style: DateStyle, tag: string): string {
  return formatterFor(tag)(style)(day);
}

const digitsIn = memoized((tag: string) => [0, 1, 2, 3, 4, 5, 6, 7, 8, 9].map(grammarFor(tag).n));

export function formatTime(time: Time, locale: Locale): string {
  const digits = digitsIn(locale.tag);
  const written = (clock: string): string =>
    clock.replace(/\d/g, (digit) => digits[Number(digit)] ?? digit);
  if (locale.hour24) return written(time);
  const { am, pm, twelveHour } = glanceWordsFor(locale).dates;
  const hour = Number(time.slice(0, 2));
  return written(twelveHour(`${hour % 12 || 12}${time.slice(2)}`, hour < 12 ? am : pm));
}

/** "Tomorrow" by itself, and "tomorrow" inside a sentence. */
type Place = 'alone' | 'inSentence';

export function dayLabel(day: Day, today: Day, locale: Locale, place: Place = 'alone'): string {
  const { dates } = glanceWordsFor(locale);
  const words = place === 'alone' ? dates : dates.inSentence;
  if (day === today) return words.today;
  if (day > today && day === plusDays(today, 1)) return words.tomorrow;
  return formatDay(
    day,
    day.slice(0, 4) === today.slice(0, 4) ? 'date' : 'dateWithYear',
    locale.tag,
  );
}

export function dueLabel(
  day: Day,
  time: Time | null,
  today: Day,
  locale: Locale,
  place?: Place,
): string {
  const label = dayLabel(day, today, locale, place);
  return time ? `${label} ${formatTime(time, locale)}` : label;
}

const A_SUNDAY: Day = '2023-01-01';

export function weekdayName(weekday: number, style: DateStyle, locale: Locale): string {
  return formatDay(plusDays(A_SUNDAY, weekday), style, locale.tag);
}

export function weekdaysInOrder(locale: Locale): number[] {
  return [0, 1, 2, 3, 4, 5, 6].map((offset) => (locale.firstWeekday + offset) % 7);
}
