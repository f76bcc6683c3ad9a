import { getCalendars, getLocales } from 'expo-localization';
import type { Locale } from '../core/model';
import { chosenTag } from '../core/words/languages';

export const readTag = (): string => chosenTag(getLocales().map(({ languageTag }) => languageTag));

const zoneAndLanguage = (): string => `${getCalendars()[0].timeZone} ${readTag()}`;
const atStart = zoneAndLanguage();

export function readLocale(): Locale {
  const { uses24hourClock, firstWeekday } = getCalendars()[0];
  return {
    tag: readTag(),
    hour24: uses24hourClock ?? true,
    // The library counts from 1, for Sunday.
    firstWeekday: (firstWeekday ?? 2) - 1,
  };
}

/** Hermes keeps the time zone that it started in, and the screens keep their words. */
export function needsNewRuntime(): boolean {
  return zoneAndLanguage() !== atStart;
}
