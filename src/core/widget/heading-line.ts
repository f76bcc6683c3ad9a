import type { Chore } from '../model';
import type { GlanceWords } from '../words/glance';
import { lettersOf, widthOf, type WidgetMetrics } from './layout';
import { words, type Cell, type Line, type Piece } from './lines';
import { ADD_PATH, LIST_PATH } from './paths';
import { HEADING_ROW } from './taps';

interface Heading {
  title: string;
  count: number | null;
  canAdd: boolean;
  /** A tick whose row is out of sight. */
  undoes: Chore | null;
}

/** Undo stands here because the heading costs no row, and no finger that ticks is ever on it. */
function undoCell(
  { id, title }: Chore,
  listTitle: string,
  metrics: WidgetMetrics,
  strings: GlanceWords,
): Cell {
  const label = strings.widget.undo(title);
  const control = { action: { target: { taskId: id, done: false, row: HEADING_ROW } }, label };
  const { shape, width, buttonWidth, smallFont, headingFont } = metrics;
  const arrow = (size: number): Piece => ({
    kind: 'symbol',
    name: 'arrow.uturn.backward',
    size,
    tone: 'accent',
  });
  if (shape === 'narrow')
    return { width: buttonWidth, gap: 0, runs: [[arrow(headingFont)]], control };
  // It takes what the list's name and count leave, but always a third of the line.
  const left = width - buttonWidth - widthOf(lettersOf(listTitle) + 7, headingFont);
  const room = Math.max(left, Math.round(width / 3));
  // Where the word for Undo would leave nothing of the title, the arrow has to say it.
  const isCrowded = widthOf(lettersOf(strings.widget.undo('')) + 9, smallFont) > room;
  const text = isCrowded ? title : label;
  const runs = [[arrow(smallFont + 1), words(text, smallFont, 'accent')]];
  return { width: Math.min(widthOf(lettersOf(text) + 4, smallFont), room), gap: 4, runs, control };
}

export function headingLine(heading: Heading, metrics: WidgetMetrics, strings: GlanceWords): Line {
  const { title, count, canAdd, undoes } = heading;
  const { headingFont: size, headingHeight: height } = metrics;
  const name = [words(title, size, 'accent', { isBold: true })];
  if (count !== null) name.push(words(strings.number(count), size, 'muted', { isRigid: true }));
  const label = count === null ? title : strings.widget.heading(title, count);
  const cells: Cell[] = [
    { width: 'rest', gap: 7, runs: [name], control: { action: { path: LIST_PATH }, label } },
  ];
  if (undoes) cells.push(undoCell(undoes, title, metrics, strings));
  // A narrow heading has room for one button beside the list's name.
  if (canAdd && !(undoes && metrics.shape === 'narrow')) {
    cells.push({
      width: metrics.buttonWidth,
      gap: 0,
      runs: [[{ kind: 'symbol', name: 'plus', size, tone: 'accent' }]],
      control: { action: { path: ADD_PATH }, label: strings.widget.add },
    });
  }
  return { kind: 'heading', height, fill: 'plate', inset: [metrics.inset, 0], cells };
}
