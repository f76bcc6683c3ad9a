/** Each entry of a catalogue, by its path: `list.hint.ios`. */
export function entriesOf(words, path = []) {
  if (typeof words !== 'object') return [[path.join('.'), words]];
  return Object.entries(words).flatMap(([key, value]) => entriesOf(value, [...path, key]));
}

/** The entries that need no variables. */
export const fixedTexts = (words) =>
  entriesOf(words).flatMap(([, text]) => (typeof text === 'string' ? text : []));
