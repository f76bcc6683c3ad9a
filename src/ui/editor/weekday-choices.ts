import { weekdayName, weekdaysInOrder } from '../../core/date-labels';
import type { Locale, Rule } from '../../core/model';
import type { Choice } from '../parts/choices';

export function weekdayChoices(locale: Locale): Choice<number>[] {
  return weekdaysInOrder(locale).map((value) => ({
    value,
    label: weekdayName(value, 'weekdayLetter', locale),
    name: weekdayName(value, 'weekday', locale),
  }));
}

export function withWeekdayToggled(rule: Rule & { kind: 'weekly' }, day: number): Rule {
  const others = rule.weekdays.filter((other) => other !== day);
  return { ...rule, weekdays: rule.weekdays.includes(day) ? others : [...others, day].sort() };
}
