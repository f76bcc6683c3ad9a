import { memoized } from '../memoized';
import { languageOf, PLURAL_RULES, type PluralRule } from './languages';

type Forms = Partial<Record<ReturnType<PluralRule>, string>> & { other: string };

/** What a catalogue is told of the phone that it speaks on. */
export interface Grammar {
  /** Such as `BR` or `419`, for what differs between the countries of one language. */
  region: string | undefined;
  /** A number in the phone's digits. */
  n(count: number): string;
  /** The form that goes with a count. */
  plural(count: number, forms: Forms): string;
  /** The count, and then its form. */
  counted(count: number, forms: Forms): string;
}

/** These write small numbers as JavaScript does, which spares a widget's tap a formatter. */
const PLAIN_DIGITS = /^(de|en|es|fr|ja|pt)(-[A-Z]{2})?$/;

export const grammarFor = memoized((tag: string): Grammar => {
  const rule: PluralRule = PLURAL_RULES[languageOf(tag)];
  const isPlain = PLAIN_DIGITS.test(tag);
  let numbers: Intl.NumberFormat | undefined;
  const n: Grammar['n'] = (count) =>
    isPlain && count < 1000
      ? String(count)
      : (numbers ??= new Intl.NumberFormat(tag)).format(count);
  const plural: Grammar['plural'] = (count, forms) => forms[rule(count)] ?? forms.other;
  return {
    region: /-([A-Z]{2}|\d{3})\b/.exec(tag)?.[1],
    n,
    plural,
    counted: (count, forms) => `${n(count)} ${plural(count, forms)}`,
  };
});

/** "a, b and c". */
export function listed(items: readonly string[], and: string): string {
  return [items.slice(0, -1).join(', '), items[items.length - 1]].filter(Boolean).join(` ${and} `);
}

/** Ends a sentence whose last word may bring its own full stop, as "14. Jan." does. */
export function ended(sentence: string): string {
  return sentence.endsWith('.') ? sentence : `${sentence}.`;
}
