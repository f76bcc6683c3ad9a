import type { AppCatalogue } from './catalogue';
import { app as en } from './en/app';
import type { Language } from './languages';

const FILES: Record<Exclude<Language, 'en'>, () => Promise<{ app: AppCatalogue }>> = {
  de: () => import('./de/app'),
  es: () => import('./es/app'),
  fr: () => import('./fr/app'),
  pt: () => import('./pt/app'),
  ja: () => import('./ja/app'),
};

const fetched: Partial<Record<Language, AppCatalogue>> = {};

/** A browser downloads only its own language, before the screens start. */
export async function fetchCatalogue(language: Language): Promise<void> {
  if (language !== 'en') fetched[language] = (await FILES[language]()).app;
}

export const appCatalogue = (language: Language): AppCatalogue => fetched[language] ?? en;
