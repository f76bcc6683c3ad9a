import { memoized } from '../memoized';
import type { Locale } from '../model';
import { glance as de } from './de/glance';
import { glance as en } from './en/glance';
import { glance as es } from './es/glance';
import { glance as fr } from './fr/glance';
import { grammarFor, type Grammar } from './grammar';
import { glance as ja } from './ja/glance';
import { languageOf, LANGUAGES, type Language } from './languages';
import { glance as pt } from './pt/glance';

export type GlanceWords = ReturnType<typeof en>;

export type GlanceCatalogue = (grammar: Grammar) => GlanceWords;

// Behind functions, so that Metro runs only the file that is asked for.
const CATALOGUES: Record<Language, () => GlanceCatalogue> = {
  en: () => en,
  de: () => de,
  es: () => es,
  fr: () => fr,
  pt: () => pt,
  ja: () => ja,
};

const wordsIn = memoized((tag: string) => CATALOGUES[languageOf(tag)]()(grammarFor(tag)));

/** Every language's words for days and times, for reading what another phone wrote. */
export function allDateWords(): GlanceWords['dates'][] {
  return LANGUAGES.map((language) => wordsIn(language).dates);
}

/** The part of the catalogue that a widget needs. */
export function glanceWordsFor({ tag }: Pick<Locale, 'tag'>): GlanceWords {
  return wordsIn(tag);
}
