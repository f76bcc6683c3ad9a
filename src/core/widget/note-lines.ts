import { dayLabel } from '../date-labels';
import type { Chore, Day, Locale } from '../model';
import { shorten } from '../text';
import { glanceWordsFor, type GlanceWords } from '../words/glance';
import { heightOf, LEADING, linesIn, type WidgetMetrics } from './layout';
import { words, type Cell, type Line, type Piece, type Words } from './lines';
import { LIST_PATH } from './paths';

const NEXT_TITLE_UNITS = 28;

/** A note opens the app, and is read out as it is written. */
export function noteCell(runs: Piece[][], width: Cell['width'] = 'rest'): Cell {
  const label = runs.flat().flatMap((piece) => (piece.kind === 'words' ? piece.text : []));
  const control = { action: { path: LIST_PATH }, label: label.join(' ') };
  return { width, gap: 10, runs, control };
}

const sparkles = (size: number): Piece => ({
  kind: 'symbol',
  name: 'sparkles',
  size,
  tone: 'accent',
});

/** Says why there are no rows. */
export function promptLine(text: string, places: number, metrics: WidgetMetrics): Line {
  const { inset, rowFont } = metrics;
  const height = heightOf(places, metrics);
  const cells = [noteCell([[words(text, rowFont, 'muted', { lines: linesIn(height, rowFont) })]])];
  return { kind: 'note', height, fill: 'plate', inset: [inset, inset], cells };
}

function rewardLine(runs: Words[][], height: number, size: number, metrics: WidgetMetrics): Line {
  const width = Math.max(metrics.checkWidth, size + 2 * metrics.inset);
  const cells = [{ width, gap: 0, runs: [[sparkles(size)]] }, noteCell(runs)];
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
  height: number,
  metrics: WidgetMetrics,
  today: Day,
  locale: Locale,
): Line {
  const strings = glanceWordsFor(locale).widget;
  const { shape, width, inset, rowHeight, rowFont, smallFont, circle } = metrics;
  const isTall = height > 1.9 * rowHeight;
  // With a widget to itself, it stands in the middle and under its sparkles.
  const isCentred = height > 2.9 * rowHeight;
  const size = isTall ? Math.round(rowFont * (shape === 'narrow' ? 1.25 : 1.45)) : rowFont;
  const grand = Math.round(Math.min(height * 0.3, 64));
  const runs = [[words(strings.allDone, size, 'accent', { isBold: true })]];
  const left = height - size * LEADING - (isCentred ? grand : 0);
  if (next?.dueDate && left >= smallFont * LEADING) {
    const when = dayLabel(next.dueDate, today, locale);
    const text = strings.next(shorten(next.title, NEXT_TITLE_UNITS), when);
    runs.push([words(text, smallFont, 'ink', { lines: linesIn(left, smallFont), isCentred })]);
  }
  if (!isCentred) {
    return rewardLine(runs, height, isTall && shape !== 'narrow' ? circle + 14 : circle, metrics);
  }
  const cells = [noteCell([[sparkles(grand)], ...runs], width - 2 * inset)];
  return { kind: 'note', height, fill: 'accentSoft', inset: [inset, inset], cells };
}
