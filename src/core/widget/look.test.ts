import { describe, expect, test } from 'vitest';
import { DAILY, Home } from '../../../tests/support/home';
import {
  LARGE,
  MEDIUM,
  piecesOf,
  readView,
  SMALL,
  textsOf,
  widgetOf,
} from '../../../tests/support/widget-lines';
import { tinted, widgetColors } from './colors';
import { FRAME, LEADING, widthOf } from './layout';
import { symbolPaths } from './symbols';
import { messageView, widgetView } from './view';

const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);
const heightOf = (piece) =>
  piece.kind === 'words' ? piece.size * LEADING * piece.lines : piece.size;
const tallness = (lines) => sum(lines.map(({ height }) => height + FRAME.gap)) - FRAME.gap;
const wordsIn = (line) => piecesOf(line).filter(({ kind }) => kind === 'words');
const symbolsIn = (line) => piecesOf(line).filter(({ kind }) => kind === 'symbol');

/** A line as a person would describe it: its cells, their runs, and what stands in each. */
const sketchOf = ({ cells }) =>
  cells
    .map(({ runs }) =>
      runs.map((run) => run.map((one) => one.text ?? `<${one.name ?? one.initial}>`).join(' ')),
    )
    .map((runs) => runs.join(' / '))
    .join(' | ');

/** Dishes are ticked. The others are undated, and the first is for both. */
function homeWith({ others = 0, hideCompleted = true, errands = 0, title = 'Chores' } = {}) {
  const home = new Home();
  const activeListId = home.listId;
  home.do({ type: 'renameList', listId: activeListId, title });
  home.tick(home.add('Dishes', { repeat: DAILY, assignee: 'A' }));
  for (let n = 0; n < others; n++) home.add(`Chore ${n + 1}`, { assignee: n ? 'none' : 'both' });
  home.do({ type: 'addList', title: 'Errands' });
  for (let n = 0; n < errands; n++) home.add('Errand', { dueDate: home.today });
  home.set({ activeListId, hideCompleted });
  return home;
}

function busyHome() {
  const home = homeWith({ others: 20, errands: 2 });
  home.add('Bins', { assignee: 'both', dueDate: '2027-01-06', dueTime: '18:00' });
  return home;
}

describe('at sizes from the least to the largest, and at every text size', () => {
  const SIZES = [80, 104, 130, 158, 200, 260, 354].flatMap((height) =>
    [130, 250, 338].flatMap((width) => [1, 2].map((fontScale) => ({ width, height, fontScale }))),
  );

  test.each([
    ['a busy day', busyHome],
    ['today done', () => homeWith({ others: 2, hideCompleted: false })],
    ['all done', () => homeWith({ hideCompleted: false, errands: 1 })],
    ['all done and hidden', () => homeWith()],
    ['no list', () => ({ now: 0, snapshot: () => null })],
  ])('everything fits, and can be drawn, read and pressed: %s', (_name, make) => {
    const home = make();
    const taken = home.snapshot();
    const colors = widgetColors('light', 100);
    const faults = new Set();
    for (const textSize of ['S', 'L']) {
      for (const size of SIZES) {
        const { lines } = widgetView(taken && { ...taken, textSize }, [], home.now, size);
        const check = (name, holds) => holds || faults.add(name);
        check('the lines fit', tallness(lines) + 2 * FRAME.margin <= size.height);
        for (const { kind, height, fill, inset, cells } of lines) {
          const fixed = cells.map(({ width }) => width).filter(Number.isFinite);
          check('a line has a kind and a fill', /heading|note|row/.test(kind) && colors[fill]);
          check('the cells fit', sum(fixed) + inset[0] + inset[1] <= size.width - 2 * FRAME.margin);
          check('a thumb fits', size.height < 200 || height >= (kind === 'note' ? 24 : 44));
          for (const { width, runs, control } of cells) {
            const heights = runs.map((run) => Math.max(...run.map(heightOf)));
            check('a cell has a width', width > 0 || width === 'rest' || width === 'content');
            check('a cell has content', runs.length > 0 && runs.every((run) => run.length > 0));
            check('the text fits', sum(heights) <= height + 2);
            check('a control has a name', !control || control.label);
            check('a control acts', !control || control.action.path || control.action.target);
            for (const { kind, size, tone, name } of runs.flat()) {
              check('a piece is legible', size >= 11 && /words|symbol|badge/.test(kind));
              check('a piece has a colour', kind === 'badge' || colors[tone]);
              if (kind !== 'symbol') continue;
              check('a symbol has a drawing', symbolPaths(name, 'ink', 'white').length > 0);
              check('a symbol has room', !(width < size + 4));
            }
          }
        }
      }
    }
    expect([...faults]).toEqual([]);
  });
});

describe('a busy day', () => {
  test.each([
    [
      'small',
      SMALL,
      [
        'Chores 21 | <arrow.uturn.backward>',
        '<circle> | Bins / 18:00 | <S> / <K>',
        '<circle> | Chore 1 | <S> / <K>',
        '<circle> | Chore 2',
        '+18 more Erran…: 2 due',
      ],
    ],
    [
      'medium',
      MEDIUM,
      [
        'Chores 21 | <arrow.uturn.backward> Undo: Dishes | <plus>',
        '<circle> | Bins | 18:00 <S> <K>',
        '<circle> | Chore 1 | <S> <K>',
        '<circle> | Chore 2',
        '+18 more Errands: 2 due',
      ],
    ],
  ])('in a %s widget', (_name, size, sketch) => {
    expect(widgetOf(busyHome(), size).lines.map(sketchOf)).toEqual(sketch);
  });

  test('in a large widget has the time under the title, and large text stacks the badges', () => {
    const rowAt = (fontScale) => widgetOf(busyHome(), { ...LARGE, fontScale }).lines[1];
    expect([1, 2].map(rowAt).map(sketchOf)).toEqual([
      '<circle> | Bins / 18:00 | <S> <K>',
      '<circle> | Bins / 18:00 | <S> / <K>',
    ]);
    const [plain, large] = [1, 2].map((scale) => wordsIn(rowAt(scale))[0].size);
    expect(large).toBe(2 * plain);
  });

  test('in a narrow, tall widget has the other lists under "+N more"', () => {
    const { lines } = widgetOf(busyHome(), { ...SMALL, height: 280 });
    expect(sketchOf(lines.at(-1))).toBe('+17 more / Errands: 2 due');
  });

  test('cuts a name or a title before it cuts a count or a time, and only the name is bold', () => {
    const words = widgetOf(busyHome(), MEDIUM).lines.flatMap(wordsIn);
    const those = (style) => words.filter((one) => one[style]).map(({ text }) => text);
    expect(['isRigid', 'isBold', 'isCentred'].map(those)).toEqual([
      ['21', '18:00', '+18 more'],
      ['Chores'],
      [],
    ]);
  });

  test('is read out line by line, and "+" leads to the field', () => {
    const { controls } = widgetOf(busyHome(), MEDIUM);
    const pathOf = (name) => controls.find(({ label }) => label === name).action.path;
    const names = ['Chores, 21 open', 'New task', 'Bins, 18:00', '+18 more Errands: 2 due'];
    expect(names.map(pathOf)).toEqual(['/', '/?add=1', '/', '/']);
  });
});

describe('the heading', () => {
  const undoWidth = (title, chore) => {
    const home = homeWith({ title });
    home.goTo(home.now + 1).tick(home.add(chore));
    const [heading] = widgetOf(home, MEDIUM).lines;
    return { heading, width: heading.cells[1].width, size: wordsIn(heading).at(-1).size };
  };

  test('gives Undo room for its words, and no more', () => {
    const { width, size } = undoWidth('Chores', 'Mop');
    expect(width).toBeGreaterThan(widthOf('Undo: Mop'.length, size) + size);
    expect(width).toBeLessThan(MEDIUM.width / 3);
  });

  test('cuts a long Undo before the list’s name, but leaves it a third', () => {
    const { heading, width } = undoWidth('Chores', 'x'.repeat(60));
    const name = widthOf('Chores 100'.length, wordsIn(heading)[0].size);
    expect(name + width + heading.cells[2].width).toBeLessThan(MEDIUM.width);
    expect(width).toBeGreaterThan(MEDIUM.width / 3);
    expect(undoWidth('x'.repeat(40), 'x'.repeat(60)).width).toBe(110);
  });

  test('is set larger than the rows, and its buttons take a thumb wherever there is room', () => {
    const buttons = [SMALL, MEDIUM, { ...SMALL, height: 354 }].map((size) => {
      const [heading, row] = widgetOf(busyHome(), size).lines;
      expect(wordsIn(heading)[0].size).toBeGreaterThan(wordsIn(row)[0].size);
      return heading.cells.at(-1).width;
    });
    expect(buttons).toEqual([34, 44, 44]);
  });
});

describe('"All done."', () => {
  test('with a widget to itself fills it, and stands in the middle under its sparkles', () => {
    const { lines } = widgetOf(homeWith(), LARGE);
    expect(tallness(lines)).toBe(LARGE.height - 2 * FRAME.margin);
    expect(sketchOf(lines[1])).toBe('<sparkles> / All done. / Next: Dishes · Tomorrow');
    expect(wordsIn(lines[1])).toMatchObject([{ isBold: true }, { isCentred: true }]);
    expect(lines[1].cells[0].control.label).toBe('All done. Next: Dishes · Tomorrow');
  });

  test('above ticked rows stands beside its sparkles, larger than they are', () => {
    const [, note, row] = widgetOf(homeWith({ hideCompleted: false }), LARGE).lines;
    expect(sketchOf(note)).toBe('<sparkles> | All done. / Next: Dishes · Tomorrow');
    expect(note.height).toBe(tallness([row, row]));
    expect(wordsIn(note)[0].size).toBeGreaterThan(wordsIn(row)[0].size);
    expect(symbolsIn(note)[0].size).toBeGreaterThan(symbolsIn(row)[0].size);
  });

  test('is set smaller in a narrow widget, where it leaves no room for ticked rows', () => {
    const [narrow, wide] = [SMALL, MEDIUM].map((size) =>
      widgetOf(homeWith({ hideCompleted: false }), size),
    );
    expect([narrow.titles, wide.titles]).toEqual([[], ['✓Dishes']]);
    expect(wordsIn(narrow.lines[1])[0].size).toBeLessThan(wordsIn(wide.lines[1])[0].size);
  });
});

test('"Nothing more is due today." is bold, and wraps in smaller type in a narrow widget', () => {
  const home = homeWith({ others: 1 });
  const [narrow, wide] = [SMALL, LARGE].map((size) => widgetOf(home, size).lines.map(wordsIn));
  expect(narrow[1]).toMatchObject([{ isBold: true, lines: 2 }]);
  expect(narrow[1][0].size).toBeLessThan(narrow[2][0].size);
  expect(wide[1][0].size).toBe(wide[2][0].size);
});

test('a message has four lines in a small widget, and does not fill a large one', () => {
  const [small, large] = [SMALL, LARGE].map((size) => readView(messageView('Not saved.', size)));
  expect(textsOf(small.lines[0])).toEqual(['Chores for Two']);
  expect(wordsIn(small.lines[1])[0].lines).toBe(4);
  expect(large.lines[1].height).toBeLessThan(LARGE.height / 3);
});

test('a tick is drawn on its disc, a circle is hollow, and sparkles are solid', () => {
  const paints = (name) =>
    symbolPaths(name, 'teal', 'white').map(({ d, fill, stroke, strokeWidth }) => {
      expect(d).toMatch(/^M\d/);
      return [fill, stroke, strokeWidth > 0];
    });
  const [solid, hollow] = [
    ['teal', 'none', false],
    ['none', 'teal', true],
  ];
  expect(paints('checkmark.circle.fill')).toEqual([solid, ['none', 'white', true]]);
  expect(paints('sparkles')).toEqual([solid]);
  for (const name of ['circle', 'plus', 'arrow.uturn.backward']) {
    expect(paints(name)).toEqual([hollow]);
  }
});

describe('what lies behind text', () => {
  const alphaOf = (color) => parseInt(color.slice(7), 16) / 255;

  test.each([0, 50, 80])('hides nine tenths of the wallpaper at an opacity of %i', (opacity) => {
    const { background, plate } = widgetColors('light', opacity);
    expect((1 - alphaOf(background)) * (1 - alphaOf(plate))).toBeCloseTo(0.1);
  });

  test('is never solid on a tinted home screen', () => {
    const colors = tinted(widgetColors('light', 0));
    for (const fill of [
      'plate',
      'accentSoft',
      'personA',
      'personB',
      'personASoft',
      'personBSoft',
    ]) {
      expect(alphaOf(colors[fill])).toBeLessThan(0.3);
    }
  });
});
