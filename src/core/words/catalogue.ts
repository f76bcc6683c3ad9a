import type { Locale } from '../model';
import { en } from './en/all';

/** Every sentence that the user reads. */
export type Words = typeof en;

export function wordsFor(_locale: Pick<Locale, 'tag'>): Words {
  return en;
}
