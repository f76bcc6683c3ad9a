import type { Locale } from '../core/model';
import { chosenTag } from '../core/words/languages';

interface WeekAware {
  getWeekInfo?(): { firstDay: number };
}

// Read once: a page that is closing can report another language. Some systems report a tag with a
// suffix, such as en-US@posix, which Intl refuses.
const tag = chosenTag(navigator.languages.map((language) => language.replace(/@.*/, '')));

export const readTag = (): string => tag;

let known: Locale | undefined;

export function readLocale(): Locale {
  if (known) return known;
  const { hour12 } = new Intl.DateTimeFormat(tag, { hour: 'numeric' }).resolvedOptions();
  // Firefox does not know the first day of the week.
  const firstDay = (new Intl.Locale(tag) as WeekAware).getWeekInfo?.().firstDay ?? 1;
  return (known = { tag, hour24: !hour12, firstWeekday: firstDay % 7 });
}

/** A browser's `Date` follows the system's zone by itself. */
export function needsNewRuntime(): boolean {
  return false;
}
