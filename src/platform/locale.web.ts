import type { Locale } from '../core/model';

interface WeekAware {
  getWeekInfo?(): { firstDay: number };
}

let known: Locale | undefined;

export function readLocale(): Locale {
  // Some systems report a tag with a suffix, such as en-US@posix, which Intl refuses.
  const [tag = 'en'] = navigator.language.split('@');
  if (known?.tag === tag) return known;
  const { hour12 } = new Intl.DateTimeFormat(tag, { hour: 'numeric' }).resolvedOptions();
  // Firefox does not know the first day of the week.
  const firstDay = (new Intl.Locale(tag) as WeekAware).getWeekInfo?.().firstDay ?? 1;
  return (known = { tag, hour24: !hour12, firstWeekday: firstDay % 7 });
}

/** A browser's `Date` follows the system's zone by itself. */
export async function followTimeZone(): Promise<void> {}
