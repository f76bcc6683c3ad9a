import { describe, expect, test } from 'vitest';
import { generatedHome } from '../../../tests/support/generated';
import { at, DAILY, Home } from '../../../tests/support/home';
import { plusDays } from '../calendar';
import { compactJson } from '../json';
import { bySection } from '../order';
import { PALETTES } from '../palette';
import { widgetColors } from './colors';
import { redrawMinutes } from './redraws';
import { parseSnapshot } from './snapshot';
import { appendTap, newTap, parseQueue } from './taps';
import { widgetView } from './view';

const LARGE = { width: 340, height: 360, fontScale: 1 };
const toDoIn = (home) => bySection(home.rows(), home.today).toDo;
const viewOf = (home, size = LARGE) => widgetView(home.snapshot(), [], home.now, size);

test('shows a prompt, "All done.", and done rows unless they are hidden', () => {
  const home = new Home();
  expect(widgetView(null, [], home.now, LARGE).message).toBe('Open the app to get started.');
  home.tick(home.add('Bins'));
  expect(viewOf(home)).toMatchObject({
    message: 'All done.',
    rows: [{ title: 'Bins', done: true }],
  });
  home.set({ hideCompleted: true });
  expect(viewOf(home)).toMatchObject({ message: 'All done.', rows: [], more: null });
});

test('draws whole rows only, and counts the rest, at every size', () => {
  const home = generatedHome({ tasks: 60, seed: 1 });
  for (const widgetTextSize of ['S', 'M', 'L']) {
    home.set({ widgetTextSize });
    for (const fontScale of [0.85, 1, 2]) {
      for (let height = 104; height < 900; height += 13) {
        const { rows, more, metrics } = viewOf(home, { width: height + 30, height, fontScale });
        expect(rows.length).toBeGreaterThan(0);
        expect(
          metrics.headerHeight + rows.length * metrics.rowHeight + metrics.footerHeight,
        ).toBeLessThanOrEqual(height);
        expect(more).toBe(`+${toDoIn(home).length - rows.length} more`);
      }
    }
  }
});

describe.each(['added', 'due', 'assignee'])('a list of 3,000 sorted by %s', (sortMode) => {
  test('shows open rows and the right count on any later day, through taps, with the app closed', () => {
    const home = generatedHome({ tasks: 3000, seed: 7, now: at('2027-01-06 09:00') });
    home.set({ sortMode });
    home
      .rows()
      .slice(0, 400)
      .forEach(({ id }) => home.tick(id));
    const snapshot = parseSnapshot(compactJson(home.snapshot()));
    const taps = [];
    for (const gap of [0, 0, 1, 1, 1, 5, 30, 200]) {
      home.goTo(`${plusDays(home.today, gap)} 10:00`);
      const view = widgetView(snapshot, taps, home.now, LARGE);
      const toDo = toDoIn(home).map(({ id }) => id);
      const drawn = view.rows.map(({ id }) => id);
      expect(toDo).toEqual(expect.arrayContaining(drawn));
      if (home.today === snapshot.takenOn) expect(drawn).toEqual(toDo.slice(0, 6));
      expect(view.openCount).toBe(toDoIn(home).length);
      taps.push(newTap(`tap-${taps.length}`, view.rows[0].id, true, home.now));
      home.do({ type: 'widgetTap', tap: taps.at(-1) });
    }
  });
});

test('a snapshot stays under 32 KB with the longest of everything', () => {
  const long = (count) => '👨‍👩‍👧‍👦'.repeat(count);
  const home = new Home(undefined, { nameA: long(20), nameB: long(20) });
  home.do({ type: 'addList', title: long(40) });
  for (let count = 0; count < 800; count++) {
    const id = home.add('字'.repeat(100) + long(20), {
      repeat: { kind: 'daily', every: (count % 365) + 1 },
    });
    if (count > 20) home.tick(id);
  }
  expect(Buffer.byteLength(compactJson(home.snapshot()))).toBeLessThan(32_000);
  expect(viewOf(home).rows).toHaveLength(6);
});

test('the queue drops what is acknowledged, and survives a bad entry', () => {
  const [a, b, c] = ['a', 'b', 'c'].map((id) => newTap(id, 'task', true, at('2027-01-06 09:00')));
  expect(parseQueue(appendTap([a, b], 'a', c))).toEqual([b, c]);
  expect(
    parseQueue(JSON.stringify({ version: 1, taps: [a, null, { ...b, day: 'soon' }, c] })),
  ).toEqual([a, c]);
});

test.each(['', '{', 'null', '[]', '{"version":2,"taps":[],"items":[]}'])(
  'reads %j as nothing',
  (json) => {
    expect([parseSnapshot(json), parseQueue(json)]).toEqual([null, []]);
  },
);

test('asks to be redrawn at midnight and as a task falls due', () => {
  const home = new Home();
  home.add('Dishes', { repeat: DAILY, dueTime: '18:00' });
  expect(redrawMinutes(home.snapshot())).toEqual([0, 18 * 60 + 1]);
});

describe.each(['light', 'dark'])('in the %s theme', (scheme) => {
  const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
  const over = (below, hex) => {
    const [red, green, blue, alpha] = channels(hex);
    return [red, green, blue].map((value, index) => value * alpha + below[index] * (1 - alpha));
  };
  const luminance = (rgb) =>
    rgb.reduce(
      (sum, value, index) =>
        sum + [0.2126, 0.7152, 0.0722][index] * ((value + 0.055) / 1.055) ** 2.4,
      0.05,
    );
  const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

  test('text keeps a contrast of 4.5 at every opacity, on black and on white', () => {
    for (let opacity = 0; opacity <= 100; opacity += 10) {
      const { background, plate } = widgetColors(scheme, opacity);
      for (const wallpaper of [
        [0, 0, 0],
        [1, 1, 1],
      ]) {
        const behind = over(over(wallpaper, background), plate);
        for (const tone of ['ink', 'muted', 'accent', 'overdue']) {
          expect(contrast(channels(PALETTES[scheme][tone]), behind)).toBeGreaterThan(4.5);
        }
      }
    }
  });
});
