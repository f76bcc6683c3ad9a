import { weekdayName, weekdaysInOrder, type DateStyle } from './date-labels';
import type { Locale, Repeat, Rule } from './model';
import { isYearly } from './schedule';
import { glanceWordsFor } from './words/glance';

export function weekdayNames(weekdays: number[], style: DateStyle, locale: Locale): string[] {
  return weekdaysInOrder(locale)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => weekdayName(weekday, style, locale));
}

function ruleLabel(rule: Rule, locale: Locale): string {
  const { rules } = glanceWordsFor(locale);
  if (isYearly(rule)) return rules.yearly;
  if (rule.kind !== 'weekly' || rule.every > 1 || rule.weekdays.length === 1) {
    return rules[rule.kind](rule.every);
  }
  if (rule.weekdays.length === 7) return rules.daily(1);
  const isMondayToFriday = [...rule.weekdays].sort().join('') === '12345';
  return isMondayToFriday
    ? rules.mondayToFriday
    : rules.onDays(weekdayNames(rule.weekdays, 'weekdayShort', locale));
}

/** A repeat in a few words: "Every 2 weeks · turns". */
export function repeatLabel({ rule, takeTurns }: Repeat, locale: Locale): string {
  const label = ruleLabel(rule, locale);
  return takeTurns ? glanceWordsFor(locale).rules.inTurns(label) : label;
}
