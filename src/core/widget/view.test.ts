import { describe, expect, test } from 'vitest';
import { DAILY, Home, monthly, weekly } from '../../../tests/support/home';
import { nextDay } from '../../../tests/support/plain-calendar';
import {
  closedApp,
  LARGE,
  MEDIUM,
  piecesOf,
  readView,
  SMALL,
  TALL,
  textsOf,
  widgetOf,
} from '../../../tests/support/widget-lines';
import { WIDGET_STATES } from '../../../tests/support/widget-states';
import { FRAME, LEADING } from './layout';
import { askPath, linkTo, listPathIn } from './paths';
import { messageView, widgetView } from './view';

const TODAY_DONE = 'Nothing more is due today.';

function homeWith(...titles) {
  const home = new Home();
  home.id = Object.fromEntries(titles.map((title) => [title, home.add(title)]));
  return home;
}

function addOtherList(home, title, ...dueDates) {
  const activeListId = home.listId;
  home.do({ type: 'addList', title });
  for (const dueDate of dueDates) home.add('Errand', { dueDate });
  home.set({ activeListId });
}

test('with no list it says why, and offers no count and no "+"', () => {
  const prompts = [widgetView(null, [], 0, SMALL), messageView('Not saved.', LARGE)];
  expect(prompts.map((view) => readView(view).controls)).toEqual(
    ['Open the app to get started.', 'Not saved.'].map((message) =>
      ['Chores for Two', message].map((label) => ({ label, action: { path: '/' } })),
    ),
  );
});

describe('the rows', () => {
  test('are To do, then today’s ticks, then earlier ones, and never a repeat that is ahead', () => {
    const home = homeWith('old', 'open', 'new');
    const hoover = home.add('Hoover', { repeat: weekly([3]) });
    home.add('Rent', { repeat: monthly(20) });
    [hoover, home.id.old].forEach(home.tick);
    home.goTo('2027-01-07 09:00').tick(home.id.new);
    expect(widgetOf(home)).toMatchObject({
      count: 1,
      titles: ['open', '✓new', '✓old', '✓Hoover'],
      notes: [],
    });
    home.set({ hideCompleted: true });
    expect(widgetOf(home).titles).toEqual(['open']);
  });

  test('have circles that name the state wanted, or lead to the question', () => {
    const home = homeWith('milk', 'eggs');
    const hoover = home.add('Hoover', { repeat: weekly([3]), assignee: 'A', takeTurns: true });
    [hoover, home.id.eggs].forEach(home.tick);
    const { controls } = widgetOf(home.goTo('2027-01-07 09:00'));
    expect(controls.filter(({ box }) => box).map(({ action, box }) => [action, box])).toEqual([
      [
        { target: { taskId: home.id.milk, done: true, row: 0 } },
        { isChecked: false, label: 'milk, not done' },
      ],
      [
        { target: { taskId: home.id.eggs, done: false, row: 1 } },
        { isChecked: true, label: 'eggs, done' },
      ],
      [
        { path: `/?ask=${hoover}` },
        { isChecked: true, label: 'Hoover, Next: Wed, Jan 13, Kai, Weekly · turns, done' },
      ],
    ]);
  });

  test('count their places from under a note, where the double-tap guard looks for them', () => {
    const home = homeWith('milk');
    home.tick(home.id.milk);
    expect(widgetOf(home).controls.find(({ box }) => box).action.target.row).toBe(2);
  });

  test.each([
    [{}, [], []],
    [{ dueDate: '2027-01-06' }, ['Today'], ['Today']],
    [{ dueDate: '2027-01-06', dueTime: '19:00' }, ['19:00'], ['19:00']],
    [{ dueDate: '2027-01-06', dueTime: '08:00' }, ['! 08:00'], ['! 08:00']],
    [{ dueDate: '2027-01-07', dueTime: '19:00' }, ['Tomorrow'], ['Tomorrow 19:00']],
    [
      { dueDate: '2027-01-04', assignee: 'both' },
      ['! Jan 4', 'S', 'K'],
      ['! Mon, Jan 4', 'S', 'K'],
    ],
    [{ dueDate: '2028-03-01' }, ['Mar 1, 2028'], ['Mar 1, 2028']],
    [{ repeat: DAILY, assignee: 'B', takeTurns: true }, ['K'], ['Daily · turns', 'K']],
    [{ repeat: weekly([3], 2), dueTime: '19:00' }, ['19:00'], ['19:00 · Every 2 weeks']],
  ])('say of %j: %j in a low widget, and %j in a roomy one', (fields, brief, full) => {
    const home = new Home();
    home.add('Bins', fields);
    const details = [SMALL, MEDIUM, LARGE].map((size) => widgetOf(home, size).details.Bins);
    expect(details).toEqual([brief, brief, full]);
  });

  test('go quiet once ticked, and a repeat says when it is back and for whom', () => {
    const home = homeWith('open');
    home.tick(home.add('Dishes', { repeat: DAILY, assignee: 'A', takeTurns: true }));
    home.tick(home.add('Post', { dueDate: '2027-01-02' }));
    const { details, lines } = widgetOf(home);
    expect(details).toEqual({ open: [], Post: [], Dishes: ['Next: tomorrow, Kai', 'S'] });
    expect(piecesOf(lines.at(-1))).toMatchObject([
      { name: 'checkmark.circle.fill', tone: 'accent' },
      { text: 'Dishes', tone: 'muted' },
      { tone: 'muted' },
      { isQuiet: true },
    ]);
  });

  test('of a small widget give a long title the whole width, or two lines', () => {
    const home = new Home();
    home.add('Clean the bathroom', { assignee: 'both', dueDate: '2027-01-02' });
    home.add('Clean the bedroom', { assignee: 'both' });
    const [, dated, undated] = widgetOf(home, SMALL).lines.map(({ cells }) =>
      cells.slice(1).map(({ runs }) => runs),
    );
    expect(dated).toMatchObject([
      [[{ lines: 1, tone: 'ink' }], [{ initial: 'S' }, { initial: 'K' }, { tone: 'overdue' }]],
    ]);
    expect(undated).toMatchObject([[[{ lines: 2 }]], [[{ initial: 'S' }], [{ initial: 'K' }]]]);
  });
});

describe('"+N more"', () => {
  test('counts To do alone, and gives its room to a last row that fits', () => {
    const home = homeWith('a', 'b', 'c', 'd', 'e');
    home.add('Rent', { repeat: monthly(20) });
    home.tick(home.id.a);
    expect(widgetOf(home, MEDIUM)).toMatchObject({
      count: 4,
      titles: ['b', 'c', 'd'],
      notes: ['+1 more'],
    });
    expect(widgetOf(home, { ...MEDIUM, height: 172 })).toMatchObject({
      titles: ['b', 'c', 'd', 'e'],
      notes: [],
    });
  });

  test('follows the sixteenth row, however tall the widget is', () => {
    const { rows, notes } = widgetOf(homeWith(...'abcdefghijklmnopqr'), TALL);
    expect([rows.length, notes]).toEqual([16, ['+2 more']]);
  });
});

describe('with nothing left', () => {
  test.each([SMALL, MEDIUM, LARGE])('it says "All done." and what is next, at %j', (size) => {
    const home = new Home();
    home.add('Rent', { repeat: monthly(20) });
    home.tick(home.add('Dishes', { repeat: DAILY }));
    home.add('Bins', { repeat: weekly([5]) });
    const { count, notes, lines } = widgetOf(home, size);
    expect([count, notes]).toEqual([0, ['All done.', 'Next: Dishes · Tomorrow']]);
    expect([lines[1].fill, piecesOf(lines[1])[0].name]).toEqual(['accentSoft', 'sparkles']);
  });

  test('what is next on one day goes by time, and then by age', () => {
    const home = new Home();
    home.tick(home.add('Dishes', { repeat: DAILY }));
    home.add('Bins', { repeat: weekly([4]) });
    expect(widgetOf(home).notes[1]).toBe('Next: Dishes · Tomorrow');
    home.tick(home.add('Cat', { repeat: DAILY, dueTime: '19:00' }));
    expect(widgetOf(home).notes[1]).toBe('Next: Cat · Tomorrow');
  });

  test('it names nothing where nothing comes back, and fills the widget if ticks are hidden', () => {
    const home = homeWith('milk');
    home.tick(home.id.milk);
    expect(widgetOf(home)).toMatchObject({ notes: ['All done.'], titles: ['✓milk'] });
    home.set({ hideCompleted: true });
    expect(widgetOf(home).lines.map(({ height }) => height)).toEqual([44, 300]);
  });
});

describe(`"${TODAY_DONE}"`, () => {
  test.each([
    ['a repeat', { repeat: DAILY }, {}, true],
    [
      'one due today, beside a later one',
      { dueDate: '2027-01-06' },
      { dueDate: '2027-01-07' },
      true,
    ],
    ['an overdue one', { dueDate: '2027-01-02' }, {}, true],
    ['shopping', {}, {}, false],
    ['a later one', { dueDate: '2027-01-07' }, {}, false],
    ['a repeat, beside one due today', { repeat: DAILY }, { dueDate: '2027-01-06' }, false],
    ['a repeat, beside an overdue one', { repeat: DAILY }, { dueDate: '2027-01-02' }, false],
  ])('after ticking %s', (_what, ticked, left, says) => {
    const home = homeWith('Mirror');
    const id = home.add('Ticked', ticked);
    home.add('Left', left);
    expect(widgetOf(home).notes).toEqual([]);
    home.tick(id);
    expect(widgetOf(home).notes).toEqual(says ? [TODAY_DONE] : []);
  });

  test('is gone the next day', () => {
    const home = homeWith('Mirror');
    home.tick(home.add('Post', { dueDate: home.today }));
    expect(widgetOf(home.goTo('2027-01-07 09:00')).notes).toEqual([]);
  });

  test('costs a row only where the last note could not hold it', () => {
    const home = homeWith('a', 'b', 'c');
    home.tick(home.add('Dishes', { repeat: DAILY }));
    expect(widgetOf(home, MEDIUM)).toMatchObject({ titles: ['a', 'b', 'c'], notes: [TODAY_DONE] });
    expect(widgetOf(home, SMALL)).toMatchObject({
      titles: ['a', 'b'],
      notes: [TODAY_DONE, '+1 more'],
    });
  });
});

describe('Undo', () => {
  test('is for the latest tick, once its row is out of sight, and until midnight', () => {
    const home = homeWith('a', 'b', 'c', 'd', 'e');
    const widget = closedApp(home);
    expect(widget.see(MEDIUM).undo).toBeUndefined();
    ['d', 'b'].forEach((title) => widget.tap(home.id[title]));
    expect(widget.see(LARGE).undo).toBeUndefined();
    const { undo, lines } = widget.see(MEDIUM);
    expect(undo.action).toEqual({ target: { taskId: home.id.b, done: false, row: -1 } });
    expect(textsOf(lines[0])).toEqual(['Chores', '3', 'Undo: b']);

    widget.tap(home.id.b, false);
    expect(widget.see(MEDIUM)).toMatchObject({
      titles: ['a', 'b', 'c'],
      undo: { label: 'Undo: d' },
    });
    home.goTo('2027-01-07 00:00');
    expect(widget.see(MEDIUM).undo).toBeUndefined();
  });

  test('takes the place of "+" in a narrow heading alone', () => {
    const home = homeWith('a');
    home.set({ hideCompleted: true });
    const heading = (size) =>
      widgetOf(home, size).lines[0].cells.map(({ control }) => control.label);
    expect(heading(SMALL)).toEqual(['Chores, 1 open', 'New task']);
    home.tick(home.id.a);
    expect(heading(SMALL)).toEqual(['Chores, 0 open', 'Undo: a']);
    expect(heading(MEDIUM)).toEqual(['Chores, 0 open', 'Undo: a', 'New task']);
  });
});

describe('other lists', () => {
  test('are counted on each later day, with the app closed', () => {
    const home = homeWith('a');
    addOtherList(home, 'Errands', '2027-01-07', '2027-01-07', '2027-01-09');
    addOtherList(home, 'Garden', '2027-01-08');
    addOtherList(home, 'The car and the bicycles', '2027-01-10');
    const widget = closedApp(home);
    const notesOn = (date) => home.goTo(`2027-01-${date} 09:00`) && widget.see().notes;
    expect(['05', '06', '07', '08', '09', '10'].map(notesOn)).toEqual([
      [],
      [],
      ['Errands: 2 due'],
      ['Errands: 2 due', 'Garden: 1 due'],
      ['Errands: 3 due', 'Garden: 1 due'],
      ['Other lists: 5 due'],
    ]);
  });

  test('lose their name before their count, in a small widget', () => {
    const home = homeWith('a', 'b', 'c', 'd');
    addOtherList(home, 'The car and the bicycles', home.today);
    expect(widgetOf(home, SMALL).notes).toEqual(['+1 more', 'The ca…: 1 due']);
    expect(widgetOf(home, MEDIUM).notes).toEqual(['+1 more', 'The car and the bicycles: 1 due']);
  });

  test('have no count past what was tallied', () => {
    const home = homeWith('a');
    addOtherList(
      home,
      'Errands',
      ...Array.from({ length: 301 }, (_, days) => nextDay(home.today, days)),
    );
    const widget = closedApp(home);
    home.goTo(`${nextDay(home.today, 299)} 09:00`);
    expect(widget.see().notes).toEqual(['Errands: 300 due']);
    home.goTo(`${nextDay(home.today)} 09:00`);
    expect(widget.see().notes).toEqual(['More is due in other lists.']);
  });

  test('take the room of a ticked row, but never of one to do', () => {
    const home = homeWith('a', 'b', 'c', 'd');
    addOtherList(home, 'Errands', home.today);
    const fourRows = { ...MEDIUM, height: 172 };
    expect(widgetOf(home, fourRows)).toMatchObject({ titles: ['a', 'b', 'c', 'd'], notes: [] });
    home.tick(home.id.a);
    expect(widgetOf(home, fourRows)).toMatchObject({
      titles: ['b', 'c', 'd'],
      notes: ['Errands: 1 due'],
    });
  });
});

test.each(Object.keys(WIDGET_STATES))(
  'every line and its text fit whole, at every size: %s',
  { tags: 'slow' },
  (state) => {
    const home = WIDGET_STATES[state]();
    const taken = home.snapshot();
    const heightOf = (piece) =>
      piece.kind === 'words' ? piece.size * LEADING * piece.lines : piece.size;
    const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);
    const faults = [];
    for (const textSize of ['S', 'M', 'L']) {
      for (const fontScale of [0.85, 1, 2]) {
        for (let height = 104; height < 700; height += 17) {
          for (const width of [130, 158, 250, 338]) {
            const size = { width, height, fontScale };
            const { lines, rows, count, notes } = readView(
              widgetView(taken && { ...taken, textSize }, [], home.now, size),
            );
            const hidden = count - rows.filter(({ done }) => !done).length;
            const checks = {
              fits:
                sum(lines.map((line) => line.height + FRAME.gap)) - FRAME.gap + 2 * FRAME.margin <=
                height,
              hasRow: !count || rows.length > 0,
              countsMore: hidden === 0 || notes.includes(`+${hidden} more`),
              textFits: lines.every((line) =>
                line.cells.every(
                  ({ runs }) =>
                    sum(runs.map((run) => Math.max(...run.map(heightOf)))) <= line.height + 2,
                ),
              ),
              thumbFits:
                height < 200 || lines.every((line) => line.kind === 'note' || line.height >= 44),
            };
            for (const [name, holds] of Object.entries(checks)) {
              if (!holds) faults.push(`${name} ${textSize} ${JSON.stringify(size)}`);
            }
          }
        }
      }
    }
    expect(faults).toEqual([]);
  },
);

test('a link to the list gives back its path, and any other link none', () => {
  const paths = ['/', '/?add=1', askPath('a&b'), '/settings', '/task?id=1'];
  expect(paths.map((path) => listPathIn(linkTo(path)))).toEqual([
    '/',
    '/?add=1',
    '/?ask=a%26b',
    null,
    null,
  ]);
});

test('Undo still names its task where the word for it is long', () => {
  const home = WIDGET_STATES['bin-day']();
  const undoIn = (tag) => {
    const snapshot = { ...home.snapshot(), listTitle: 'Haushalt' };
    snapshot.locale = { ...snapshot.locale, tag };
    const [heading] = widgetView(snapshot, [], home.now, {
      width: 292,
      height: 141,
      fontScale: 1,
    }).lines;
    const { runs, control } = heading.cells[1];
    return [runs[0][1].text, control.label];
  };
  expect(undoIn('en-GB')).toEqual(['Undo: Scoop the litter', 'Undo: Scoop the litter']);
  expect(undoIn('de-DE')).toEqual(['Scoop the litter', 'Rückgängig: Scoop the litter']);
});
