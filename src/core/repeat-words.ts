import { weekdayName, weekdaysInOrder } from './date-labels';
import type { Locale, Repeat } from './model';
import { wordsFor } from './words/catalogue';

/** The rule in plain words: "Every 2 weeks on Monday and Thursday". */
export function describeRepeat(repeat: Repeat, locale: Locale): string {
  switch (repeat.kind) {
    case 'daily':
      return wordsFor(locale).rule.daily(repeat.every);
    case 'weekly': {
      const days = weekdaysInOrder(locale)
        .filter((weekday) => repeat.weekdays.includes(weekday))
        .map((weekday) => weekdayName(weekday, 'weekday', locale));
      return wordsFor(locale).rule.weekly(repeat.every, days);
    }
    case 'monthly':
      return wordsFor(locale).rule.monthly(repeat.every, repeat.dayOfMonth);
  }
}
