import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import type { Locale } from '../core/model';

const zoneAtStart = getCalendars()[0].timeZone;

export function readLocale(): Locale {
  const { uses24hourClock, firstWeekday } = getCalendars()[0];
  return {
    tag: getLocales()[0].languageTag,
    hour24: uses24hourClock ?? true,
    // The library counts from 1, for Sunday.
    firstWeekday: (firstWeekday ?? 2) - 1,
  };
}

/**
 * Hermes keeps the time zone that it started in, so a new zone takes a new runtime. On Android,
 * where this must also work with no screen, WidgetClock.java sees to it.
 */
export async function followTimeZone(): Promise<void> {
  if (Platform.OS === 'ios' && getCalendars()[0].timeZone !== zoneAtStart) {
    await reloadAppAsync('The time zone changed');
  }
}
