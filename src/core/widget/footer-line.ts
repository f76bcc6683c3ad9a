import { shorten } from '../text';
import type { GlanceWords } from '../words/glance';
import { lettersIn, lettersOf, linesIn, type WidgetMetrics } from './layout';
import { words, type Line, type Words } from './lines';
import { noteCell } from './note-lines';
import type { Standing } from './standing';

const lengthOf = (texts: readonly string[]): number => lettersOf(texts.join('  '));

/** Names the lists where `letters` is room enough, since a line that is cut would lose its count. */
function dueElsewhere(others: Standing['others'], letters: number, strings: GlanceWords): string[] {
  const { dueIn, dueInOthers, someDueInOthers } = strings.widget;
  const counted = others.flatMap(({ title, count }) => (count ? { title, count } : []));
  if (counted.length < others.length) return [someDueInOthers];
  const [first] = counted;
  const named = counted.map(({ title, count }) => dueIn(title, count));
  if (!first || lengthOf(named) <= letters) return named;
  if (counted.length > 1) return [dueInOthers(counted.reduce((sum, { count }) => sum + count, 0))];
  const left = letters - lettersOf(dueIn('', first.count));
  const room = Math.max(4, Math.floor((left * first.title.length) / lettersOf(first.title)));
  return [dueIn(shorten(first.title, room), first.count)];
}

/** The last note: what there is to say of this list, and then of the others. */
export function footerLine(
  said: readonly string[],
  others: Standing['others'],
  height: number,
  metrics: WidgetMetrics,
  strings: GlanceWords,
): Line {
  const { width, inset, smallFont } = metrics;
  const letters = lettersIn(width - 2 * inset, smallFont);
  const isBeside = said.length > 0 && linesIn(height, smallFont) === 1;
  const room = isBeside ? letters - lengthOf([...said, '']) : letters;
  const due = dueElsewhere(others, room, strings);
  const ours = said.map((text) => words(text, smallFont, 'muted'));
  const theirs = due.map((text) => words(text, smallFont, 'accent'));
  // Only the last words of a run may be cut.
  const runOf = (run: Words[]): Words[] =>
    run.map((one, index) => ({ ...one, isRigid: index < run.length - 1 }));

  const sharesRun = said.length === 0 || lengthOf([...said, ...due]) <= letters;
  const runs = sharesRun ? [[...ours, ...theirs]] : isBeside ? [ours] : [ours, theirs];
  const cells = [noteCell(runs.filter((run) => run.length > 0).map(runOf))];
  return { kind: 'note', height, fill: 'plate', inset: [inset, inset], cells };
}
