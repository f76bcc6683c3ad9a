import type { Locale } from '../model';
import { en } from './en/app';

/** Every sentence that the user reads. */
export type Words = typeof en;

/** Every language's words, for reading text that another phone wrote. */
export const ALL_WORDS: readonly Words[] = [en];

export function wordsFor(_locale: Pick<Locale, 'tag'>): Words {
  return en;
}
