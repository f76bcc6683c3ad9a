import type { AppCatalogue } from './catalogue';
import { app as de } from './de/app';
import { app as en } from './en/app';
import { app as es } from './es/app';
import { app as fr } from './fr/app';
import { app as ja } from './ja/app';
import type { Language } from './languages';
import { app as pt } from './pt/app';

// Behind functions, so that Metro runs only the file that is asked for.
const CATALOGUES: Record<Language, () => AppCatalogue> = {
  en: () => en,
  de: () => de,
  es: () => es,
  fr: () => fr,
  pt: () => pt,
  ja: () => ja,
};

export const appCatalogue = (language: Language): AppCatalogue => CATALOGUES[language]();
