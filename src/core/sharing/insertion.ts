/** One change to a field: what went in, and what stayed on either side of it. */
export interface Insertion {
  before: string;
  inserted: string;
  after: string;
}

export interface Selection {
  start: number;
  end: number;
}

/** A phone reports only the new text, so what went in is worked out from what stayed. */
export function insertionBetween(old: string, next: string, selection: Selection): Insertion {
  const keeping = (start: number, end: number): Insertion | null => {
    const [before, after] = [old.slice(0, start), old.slice(end)];
    const fits = next.length >= before.length + after.length;
    if (!fits || !next.startsWith(before) || !next.endsWith(after)) return null;
    return { before, inserted: next.slice(before.length, next.length - after.length), after };
  };
  const atCaret = keeping(selection.start, selection.end) ?? keeping(0, 0);
  if (atCaret) return atCaret;

  // Deleting, autocorrect, or a selection that was reported late.
  const shorter = Math.min(old.length, next.length);
  let [same, sameAtEnd] = [0, 0];
  while (same < shorter && old[same] === next[same]) same++;
  while (same + sameAtEnd < shorter && old.at(-1 - sameAtEnd) === next.at(-1 - sameAtEnd))
    sameAtEnd++;
  const end = next.length - sameAtEnd;
  return { before: next.slice(0, same), inserted: next.slice(same, end), after: next.slice(end) };
}
