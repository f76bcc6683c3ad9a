import { formatDay } from './date-labels';
import type { Locale, Repeat } from './model';
import { weekdayNames } from './rule-label';
import { isYearly } from './schedule';
import { wordsFor } from './words/catalogue';

/** The rule as a sentence: "Every 2 weeks on Monday and Thursday." */
export function describeRepeat(
  { rule, slot }: Pick<Repeat, 'rule' | 'slot'>,
  locale: Locale,
): string {
  const words = wordsFor(locale).rule;
  switch (rule.kind) {
    case 'daily':
      return words.daily(rule.every);
    case 'weekly':
      return words.weekly(rule.every, weekdayNames(rule.weekdays, 'weekday', locale));
    case 'monthly':
      return isYearly(rule)
        ? words.yearly(formatDay(slot, 'dayAndMonth', locale.tag))
        : words.monthly(rule.every, rule.dayOfMonth);
  }
}
