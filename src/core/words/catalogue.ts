import { memoized } from '../memoized';
import type { Locale } from '../model';
import { appCatalogue } from './app-catalogues';
import type { app } from './en/app';
import { glanceWordsFor, type GlanceWords } from './glance';
import { grammarFor, type Grammar } from './grammar';
import { languageOf } from './languages';

export type AppCatalogue = (grammar: Grammar) => ReturnType<typeof app>;

/** Every sentence that the user reads. */
export type Words = GlanceWords & ReturnType<AppCatalogue>;

// By catalogue too, since in a browser English stands in until the language has been downloaded.
const wordsFrom = memoized((catalogue: AppCatalogue) =>
  memoized((tag: string): Words => ({ ...glanceWordsFor({ tag }), ...catalogue(grammarFor(tag)) })),
);

export function wordsFor({ tag }: Pick<Locale, 'tag'>): Words {
  return wordsFrom(appCatalogue(languageOf(tag)))(tag);
}
