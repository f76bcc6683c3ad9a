import { dayLabel } from '../date-labels';
import type { Chore, Day, Locale } from '../model';
import { shorten } from '../text';
import { glanceWordsFor, type GlanceWords } from '../words/glance';
import { heightOf, LEADING, type WidgetMetrics } from './layout';
import { words, type Cell, type Line, type Piece, type Words } from './lines';
import { LIST_PATH } from './paths';
import type { Standing } from './standing';

/** The width of a letter as a share of its size, on the generous side. */
const LETTER = 0.52;
const NEXT_TITLE_UNITS = 28;

/** A note opens the app, and is read out as it is written. */
function noteCell(runs: Words[][]): Cell {
  const label = runs.flatMap((run) => run.map(({ text }) => text)).join(' ');
  return { width: 'rest', gap: 10, runs, control: { action: { path: LIST_PATH }, label } };
}

const linesIn = (height: number, size: number): number =>
  Math.max(1, Math.floor(height / Math.round(size * LEADING)));

/** Says why there are no rows. */
export function promptLine(text: string, places: number, metrics: WidgetMetrics): Line {
  const { inset, rowFont } = metrics;
  const height = heightOf(places, metrics);
  const cells = [noteCell([[words(text, rowFont, 'muted', { lines: linesIn(height, rowFont) })]])];
  return { kind: 'note', height, fill: 'plate', inset: [inset, inset], cells };
}

function rewardLine(runs: Words[][], height: number, size: number, metrics: WidgetMetrics): Line {
  const sparkles: Piece = { kind: 'symbol', name: 'sparkles', size, tone: 'accent' };
  const width = Math.max(metrics.checkWidth, size + 2 * metrics.inset);
  const cells = [{ width, gap: 0, runs: [[sparkles]] }, noteCell(runs)];
  return { kind: 'note', height, fill: 'accentSoft', inset: [0, metrics.inset], cells };
}

export function todayDoneLine(metrics: WidgetMetrics, strings: GlanceWords): Line {
  const { shape, rowFont, smallFont, rowHeight, circle } = metrics;
  const size = shape === 'narrow' ? smallFont : rowFont;
  const style = { isBold: true, lines: linesIn(rowHeight, size) };
  const runs = [[words(strings.widget.todayDone, size, 'accent', style)]];
  return rewardLine(runs, rowHeight, circle, metrics);
}

export function allDoneLine(
  next: Chore | null,
  places: number,
  metrics: WidgetMetrics,
  today: Day,
  locale: Locale,
): Line {
  const strings = glanceWordsFor(locale).widget;
  const { shape, rowFont, smallFont, circle } = metrics;
  const height = heightOf(places, metrics);
  const isGrand = places > 1 && shape !== 'narrow';
  const size = isGrand ? Math.round(rowFont * 1.45) : places > 1 ? rowFont + 3 : rowFont;
  const runs = [[words(strings.allDone, size, 'accent', { isBold: true })]];
  const left = height - Math.round(size * LEADING);
  if (next?.dueDate && left >= smallFont * LEADING) {
    const when = dayLabel(next.dueDate, today, locale);
    const text = strings.next(shorten(next.title, NEXT_TITLE_UNITS), when);
    runs.push([words(text, smallFont, 'ink', { lines: linesIn(left, smallFont) })]);
  }
  return rewardLine(runs, height, isGrand ? circle + 14 : circle, metrics);
}

/** Names the lists where `letters` is room enough, since a line that is cut would lose its count. */
function dueElsewhere(others: Standing['others'], letters: number, strings: GlanceWords): string[] {
  const { dueIn, dueElsewhere, someDueElsewhere } = strings.widget;
  const counted = others.flatMap(({ title, count }) => (count ? { title, count } : []));
  if (counted.length < others.length) return [someDueElsewhere];
  const named = counted.map(({ title, count }) => dueIn(title, count));
  if (named.join('  ').length <= letters) return named;
  const sum = counted.reduce((total, { count }) => total + count, 0);
  const [only] = counted;
  if (!only || counted.length > 1) return [dueElsewhere(sum)];
  return [dueIn(shorten(only.title, Math.max(4, letters - dueIn('', sum).length)), sum)];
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
  const letters = Math.floor((width - 2 * inset) / (smallFont * LETTER));
  const left = said.reduce((room, text) => room - text.length - 2, letters);
  const elsewhere = others.length > 0 ? dueElsewhere(others, left, strings) : [];
  const fits = said.length === 0 || elsewhere.join('  ').length <= left;
  const texts = fits ? [...said, ...elsewhere] : said;
  const run = texts.map((text, index) =>
    words(text, smallFont, index < said.length ? 'muted' : 'accent', {
      isRigid: index < texts.length - 1,
    }),
  );
  return { kind: 'note', height, fill: 'plate', inset: [inset, inset], cells: [noteCell([run])] };
}
