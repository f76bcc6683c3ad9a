import { weekdayName, weekdaysInOrder } from './date-labels';
import type { Locale, Repeat } from './model';
import { strings } from './strings';

/** The rule in plain words: "Every 2 weeks on Monday and Thursday". */
export function describeRepeat(repeat: Repeat, locale: Locale): string {
  switch (repeat.kind) {
    case 'daily':
      return strings.rule.daily(repeat.every);
    case 'weekly': {
      const days = weekdaysInOrder(locale)
        .filter((weekday) => repeat.weekdays.includes(weekday))
        .map((weekday) => weekdayName(weekday, 'weekday', locale));
      return strings.rule.weekly(repeat.every, days);
    }
    case 'monthly':
      return strings.rule.monthly(repeat.every, repeat.dayOfMonth);
  }
}
