import { de, en, es, fr, ja, pt_PT, type PluralCategory } from 'make-plural/cardinals';

export type PluralRule = (count: number) => PluralCategory;

/** The languages that the app speaks. The types ask for the rest of a new one: see docs/languages.md. */
export const PLURAL_RULES = {
  en,
  de,
  es,
  fr,
  // Brazil's rule would write "0 tarefa", which nobody there says.
  pt: pt_PT,
  ja,
} satisfies Record<string, PluralRule>;

export type Language = keyof typeof PLURAL_RULES;

export const LANGUAGES = Object.keys(PLURAL_RULES) as Language[];

function spokenIn(tag: string): Language | undefined {
  const [code] = tag.split('-');
  return LANGUAGES.find((language) => language === code);
}

export function languageOf(tag: string): Language {
  return spokenIn(tag) ?? 'en';
}

/**
 * Of a phone's languages, the first that the app speaks, as the system chooses for its own part.
 * Where that is English or none, the phone's first language still gives the dates and digits.
 */
export function chosenTag(preferred: readonly string[]): string {
  const spoken = preferred.find(spokenIn);
  return spoken && languageOf(spoken) !== 'en' ? spoken : (preferred[0] ?? 'en');
}
