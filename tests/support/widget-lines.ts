import { compactJson } from '../../src/core/json';
import { parseSnapshot } from '../../src/core/widget/snapshot';
import { newTap } from '../../src/core/widget/taps';
import { widgetView } from '../../src/core/widget/view';

export const SMALL = { width: 158, height: 158, fontScale: 1 };
export const MEDIUM = { width: 338, height: 158, fontScale: 1 };
export const LARGE = { width: 338, height: 354, fontScale: 1 };
export const TALL = { width: 340, height: 1000, fontScale: 1 };

export const piecesOf = (line) => line.cells.flatMap(({ runs }) => runs.flat());
export const textsOf = (line) => piecesOf(line).flatMap((one) => one.text ?? one.initial ?? []);

/** What a person would read in a view, part by part. */
export function readView({ lines }) {
  const [heading] = lines;
  const controls = lines.flatMap(({ cells }) => cells.flatMap(({ control }) => control ?? []));
  const rows = lines.flatMap(({ row }) => row ?? []);
  return {
    lines,
    controls,
    rows,
    count: /^[\d,]+$/.test(textsOf(heading)[1])
      ? Number(textsOf(heading)[1].replace(',', ''))
      : null,
    titles: rows.map(({ title, done }) => (done ? '✓' : '') + title),
    /** Each row's small words and badges, by its title. */
    details: Object.fromEntries(
      lines.filter(({ row }) => row).map((line) => [line.row.title, textsOf(line).slice(1)]),
    ),
    notes: lines.filter(({ kind }) => kind === 'note').flatMap(textsOf),
    undo: controls.find(({ label }) => label.startsWith('Undo: ')),
  };
}

/** A widget of the household as it is now, which then hears nothing more from the app. */
export function closedApp(home) {
  const snapshot = parseSnapshot(compactJson(home.snapshot()));
  const taps = [];
  return {
    snapshot,
    see: (size = LARGE) => readView(widgetView(snapshot, taps, home.now, size)),
    /** The household hears of the tap too, so that it goes on showing what is true. */
    tap(taskId, done = true) {
      home.goTo(home.now + 1000);
      taps.push(newTap(`tap-${taps.length}`, taskId, done, home.now));
      home.do({ type: 'widgetTap', tap: taps.at(-1) });
    },
  };
}

export const widgetOf = (home, size = LARGE) => closedApp(home).see(size);
