import { isValid } from 'date-fns/isValid';
import { dateOf, plusDays } from '../calendar';
import { formatDay } from '../date-labels';
import { memoized } from '../memoized';
import type { Day, Time } from '../model';
import { fold, plainDigits } from '../text';
import { allDateWords } from '../words/glance';

/** Besides the phone's own, the regions whose dates are read. */
export const REGIONS =
  `ar ar-EG bg bn ca cs da de de-AT de-CH el en-AU en-CA en-GB en-IN en-US en-ZA
  es es-419 es-AR es-CO es-MX es-US et fi fr fr-CA fr-CH he hi hr hu id it ja ko lt lv nb nl pl pt-BR
  pt-PT ro ru sk sl sv th tr uk vi zh-CN zh-TW`.split(/\s+/);

const LONGEST_LABEL = 50;
/** How long ago a message with no year in its dates may have been written. */
const OLDEST_DAYS = 183;
const DAY_NUMBER = /(^|\D)[0-3]?\d(?!\d)/;
const CLOCK = /^(.*?) ?(\d\d?):([0-5]\d) ?(\D*)$/;

export interface Due {
  dueDate: Day;
  dueTime: Time | null;
}

/** One way in which a region writes the days of one month. */
interface Form {
  tag: string;
  style: 'date' | 'dateWithYear';
  month: string;
  monthIsNumber: boolean;
}

/** Commas and invisible marks come and go between versions of a phone's system. */
function plain(label: string): string {
  return fold(plainDigits(label).replaceAll(',', ' '));
}

const shapeOf = (label: string): string => label.replace(/\d+/g, '0');

/** The forms by their shape. They are learnt from the phone's own formatter, when first needed. */
const formsOf = memoized((joinedTags: string): Map<string, Form[]> => {
  const forms = new Map<string, Form[]>();
  for (const tag of joinedTags.split(',')) {
    for (let number = 1; number <= 12; number++) {
      const month = String(number).padStart(2, '0');
      const learn = (style: Form['style'], day: number): void => {
        const label = plain(formatDay(`2001-${month}-${day}`, style, tag));
        const monthIsNumber = !!label.match(/\d+/g)?.some((n) => Number(n) === number);
        const alike = forms.get(shapeOf(label)) ?? [];
        forms.set(shapeOf(label), [...alike, { tag, style, month, monthIsNumber }]);
      };
      learn('dateWithYear', 20);
      for (let day = 20; day < 27; day++) learn('date', day);
    }
  }
  return forms;
});

/** The days that one of the regions writes as this very label. */
function daysWritten(label: string, tags: readonly string[], today: Day): Day[] {
  const forms = formsOf(tags.join()).get(shapeOf(label));
  if (!forms) return [];
  const numbers: string[] = label.match(/\d+/g) ?? [];
  const small = numbers.filter((n) => n.length <= 2).map((n) => n.padStart(2, '0'));
  const oldest = plusDays(today, -OLDEST_DAYS);
  const years = {
    date: [...new Set([today, oldest].map((day) => day.slice(0, 4)))],
    dateWithYear: numbers.filter((n) => /^[12]\d{3}$/.test(n)),
  };
  const days = forms
    .filter(({ month, monthIsNumber }) => !monthIsNumber || small.includes(month))
    .flatMap(({ tag, style, month }) =>
      years[style]
        .flatMap((year) => small.map((day) => `${year}-${month}-${day}`))
        .filter((day) => style !== 'date' || day >= oldest || day.startsWith(today.slice(0, 4)))
        .filter((day) => isValid(dateOf(day)))
        .filter((day) => plain(formatDay(day, style, tag)) === label),
    );
  return [...new Set(days)];
}

function readDay(label: string, today: Day, tag: string): Day | null {
  for (const dates of allDateWords()) {
    if (label === plain(dates.today)) return today;
    if (label === plain(dates.tomorrow)) return plusDays(today, 1);
  }
  if (!DAY_NUMBER.test(label)) return null;
  const [own] = daysWritten(label, [tag], today);
  if (own) return own;
  const [day = null, another] = daysWritten(label, REGIONS, today);
  return another ? null : day;
}

function hourOf(hour: number, period: string): number | null {
  if (period === '') return hour < 24 ? hour : null;
  const said = (half: 'am' | 'pm'): boolean =>
    allDateWords().some((dates) => plain(dates[half]) === period);
  if (hour < 1 || hour > 12) return null;
  return said('am') ? hour % 12 : said('pm') ? (hour % 12) + 12 : null;
}

/** The date and time of a label that the app could have written, on this phone or another. */
export function readDueLabel(text: string, today: Day, tag: string): Due | null {
  if (text.length > LONGEST_LABEL) return null;
  const label = plain(text);
  const [, head, hours, minutes, tail = ''] = CLOCK.exec(label) ?? [];
  if (head === undefined) {
    const dueDate = readDay(label, today, tag);
    return dueDate === null ? null : { dueDate, dueTime: null };
  }

  // Japanese puts the half of the day before the time, and counts its hours from 0.
  const periods = allDateWords().flatMap((dates) => [dates.am, dates.pm].map(plain));
  const before = periods.find((period) => head.endsWith(` ${period}`)) ?? '';
  const hour = hourOf(before ? Number(hours) || 12 : Number(hours), before + tail);
  const day = readDay(head.slice(0, head.length - before.length).trim(), today, tag);
  if (hour === null || day === null) return null;
  return { dueDate: day, dueTime: `${String(hour).padStart(2, '0')}:${minutes}` };
}
