import { wordsFor } from '../core/words/catalogue';
import { readTag } from '../platform/locale';

/** The screens keep the language that the runtime started in. A new one takes a new runtime. */
export const strings = wordsFor({ tag: readTag() });
