import type { Moment } from '../calendar';
import { dayLabel, formatDay, formatTime } from '../date-labels';
import type { Chore, Locale } from '../model';
import { rowView, type RowView } from '../row-view';
import { glanceWordsFor } from '../words/glance';
import { lettersIn, lettersOf, linesIn, type WidgetMetrics } from './layout';
import { words, type Cell, type Line, type Piece } from './lines';
import { askPath, LIST_PATH } from './paths';
import type { Snapshot } from './snapshot';

/** When an open chore is due, in the fewest words. A repeat that is on show is today's already. */
function briefly({ dueDate, dueTime, repeat }: Chore, now: Moment, locale: Locale): string | null {
  if (!dueDate) return null;
  const { today, tomorrow } = glanceWordsFor(locale).dates;
  if (dueDate === now.day) return dueTime ? formatTime(dueTime, locale) : repeat ? null : today;
  const label = dayLabel(dueDate, now.day, locale);
  const isThisYear = dueDate.slice(0, 4) === now.day.slice(0, 4);
  return label !== tomorrow && isThisYear ? formatDay(dueDate, 'dayAndMonth', locale.tag) : label;
}

/** The small words of a row. Only a line of their own has room for the rule, or the next time. */
function detailOf(
  chore: Chore,
  row: RowView,
  isRoomy: boolean,
  now: Moment,
  locale: Locale,
): string | null {
  const { overdue, withRule } = glanceWordsFor(locale).widget;
  if (row.done) return isRoomy && chore.repeat ? row.due : null;
  const when = isRoomy && chore.dueDate !== now.day ? row.due : briefly(chore, now, locale);
  const rule = isRoomy ? row.rule : null;
  if (!when) return rule;
  if (row.overdue) return overdue(when);
  return rule ? withRule(when, rule) : when;
}

function circleCell(row: RowView, place: number, metrics: WidgetMetrics, locale: Locale): Cell {
  const { id, done, asks, label } = row;
  const strings = glanceWordsFor(locale).widget;
  const circle: Piece = done
    ? { kind: 'symbol', name: 'checkmark.circle.fill', size: metrics.circle, tone: 'accent' }
    : { kind: 'symbol', name: 'circle', size: metrics.circle, tone: 'muted' };
  return {
    width: metrics.checkWidth,
    gap: 0,
    runs: [[circle]],
    control: {
      action: asks ? { path: askPath(id) } : { target: { taskId: id, done: !done, row: place } },
      label,
      box: { isChecked: done, label: (done ? strings.done : strings.notDone)(label) },
    },
  };
}

/** The runs that start with the title, and those at the end of the row. The title comes first. */
function arrange(row: RowView, detail: string | null, metrics: WidgetMetrics): Piece[][][] {
  const { shape, width, checkWidth, inset, rowHeight, rowFont, smallFont, badge: size } = metrics;
  const lines = detail ? 1 : linesIn(rowHeight, rowFont);
  const title = words(row.title, rowFont, row.done ? 'muted' : 'ink', { lines });
  const tone = row.overdue ? 'overdue' : 'muted';
  const small = detail ? [words(detail, smallFont, tone, { isRigid: shape === 'low' })] : [];
  const badges = row.badges.map((one): Piece => ({
    kind: 'badge',
    size,
    isQuiet: row.done,
    ...one,
  }));
  if (shape === 'low') return [[[title]], [[...small, ...badges]]];
  if (shape === 'roomy') return [[[title], small], [badges]];
  const needsWidth = lettersOf(row.title) > lettersIn(width - checkWidth - inset - size, rowFont);
  if (detail && needsWidth) return [[[title], [...badges, ...small]], []];
  return [[[title], small], badges.map((badge) => [badge])];
}

/** `place` counts rows from the heading, with any note above as the rows that it covers. */
export function rowLine(
  chore: Chore,
  place: number,
  snapshot: Snapshot,
  now: Moment,
  metrics: WidgetMetrics,
): Line {
  const { locale } = snapshot;
  const row = rowView(chore, snapshot, now, locale);
  const { id, title, done, asks } = row;
  const detail = detailOf(chore, row, metrics.shape === 'roomy', now, locale);
  const [main = [], end = []] = arrange(row, detail, metrics).map((runs) =>
    runs.filter((run) => run.length > 0),
  );
  const label = detail ? `${title}, ${detail}` : title;
  const cells: Cell[] = [
    circleCell(row, place, metrics, locale),
    { width: 'rest', gap: 3, runs: main, control: { action: { path: LIST_PATH }, label } },
  ];
  if (end.length > 0)
    cells.push({ width: 'content', gap: metrics.shape === 'narrow' ? 2 : 5, runs: end });
  return {
    kind: 'row',
    row: { id, title, done, asks },
    height: metrics.rowHeight,
    fill: 'plate',
    inset: [0, metrics.inset],
    cells,
  };
}
