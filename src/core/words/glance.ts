import type { Locale } from '../model';
import { glance } from './en/glance';

export type GlanceWords = typeof glance;

/** The part of the catalogue that a widget needs. */
export function glanceWordsFor(_locale: Pick<Locale, 'tag'>): GlanceWords {
  return glance;
}
