// Installs the loader behind import().
import 'expo';
import { fetchCatalogue } from '../core/words/app-catalogues.web';
import { languageOf } from '../core/words/languages';
import { readTag } from '../platform/locale';

/** Resolves once the browser's words can be looked up. Where they will not download, English does. */
export async function loadLanguage(): Promise<void> {
  const language = languageOf(readTag());
  document.documentElement.lang = await fetchCatalogue(language).then(
    () => language,
    () => 'en',
  );
}
