import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { generatedHome } from '../../../tests/support/generated';
import { at, DAILY, everyDays, Home, monthly, US } from '../../../tests/support/home';
import { household } from '../../../tests/support/household';
import { nextDay } from '../../../tests/support/plain-calendar';
import { closedApp, LARGE, readView, TALL, widgetOf } from '../../../tests/support/widget-lines';
import { momentOf } from '../calendar';
import { WritableHousehold } from '../household';
import { compactJson } from '../json';
import { parseSnapshot } from './snapshot';
import { takeSnapshot } from './take-snapshot';
import { countOn, firstDayOf, tallyOf } from './tally';
import { newTap } from './taps';
import { widgetView } from './view';

const NO_REST = { days: {}, until: null };
const bytesOf = (home) => Buffer.byteLength(compactJson(home.snapshot()));
const sectionIn = (home, section) => home.rows().filter(({ id }) => home.section(id) === section);
const fill = (home, count, fieldsOf = () => ({})) =>
  Array.from({ length: count }, (_, index) => home.add(`Chore ${index}`, fieldsOf(index)));

describe('a tally', () => {
  const DAYS = ['2027-01-09', '2027-01-02', '2027-01-07', '2027-01-06', '2027-01-09'];

  test('counts what is past as today’s, and keeps the soonest days', () => {
    expect(Object.entries(tallyOf(DAYS, '2027-01-06', 3).days)).toEqual([
      ['2027-01-06', 2],
      ['2027-01-07', 1],
      ['2027-01-09', 2],
    ]);
    expect(tallyOf(DAYS, '2027-01-06', 3).until).toBe(null);
    expect(tallyOf(DAYS, '2027-01-06', 1)).toEqual({
      days: { '2027-01-06': 2 },
      until: '2027-01-07',
    });
  });

  test.each([
    ['05', null],
    ['06', 2],
    ['07', 3],
    ['08', 3],
    ['09', null],
    ['10', null],
  ])('with room for two days, on January %s it gives %s', (date, count) => {
    expect(countOn(tallyOf(DAYS, '2027-01-06', 2), '2027-01-06', `2027-01-${date}`)).toBe(count);
  });

  test('of nothing is 0 on every day, and has no first day', () => {
    const counts = ['2020-01-01', '2030-01-01'].map((day) => countOn(NO_REST, '2027-01-06', day));
    expect([counts, firstDayOf(NO_REST)]).toEqual([[0, 0], null]);
  });

  test('knows its first day, even with no room for it', () => {
    const firsts = [2, 0].map((most) => firstDayOf(tallyOf(DAYS, '2027-01-01', most)));
    expect(firsts).toEqual(['2027-01-02', '2027-01-02']);
  });
});

describe('a snapshot', () => {
  test('does not exist before onboarding', () => {
    expect(takeSnapshot(new WritableHousehold(), [], momentOf(0), US)).toBe(null);
  });

  test('holds the settings and the whole sample household, and reads back the same', () => {
    const home = household();
    home.set({ widgetTextSize: 'L', widgetOpacity: 40, hideCompleted: true });
    home.do({ type: 'widgetTap', tap: newTap('tap-1', home.id['Wash up'], true, home.now) });
    const { items, ...head } = home.snapshot();
    expect(head).toEqual({
      version: 2,
      updatedAt: home.now,
      takenOn: '2027-01-10',
      listTitle: 'Chores',
      nameA: 'Sam',
      nameB: 'Kai',
      sortMode: 'due',
      hideCompleted: true,
      textSize: 'L',
      opacity: 40,
      locale: US,
      acknowledged: 'tap-1',
      rest: NO_REST,
      others: [],
    });
    expect(items.map(({ title }) => title)).toEqual(home.titles());
    expect(compactJson(items)).not.toMatch(/listId|eventId/);
    expect(parseSnapshot(compactJson(home.snapshot()))).toEqual(home.snapshot());
  });

  test('holds a task as it is stored, so that another day can be drawn from it', () => {
    const home = new Home();
    home.add('Dishes', { repeat: DAILY });
    expect(home.goTo('2027-01-09 09:00').snapshot().items[0].dueDate).toBe('2027-01-06');
  });

  test('is whole until the list no longer fits, and is never over 32 KB', () => {
    const home = new Home();
    let [count, lastWhole] = [0, 0];
    for (; home.snapshot().items.length === count; count++) {
      lastWhole = bytesOf(home);
      home.add(`Chore ${count}`);
    }
    expect(lastWhole).toBeGreaterThan(31_850);
    expect(lastWhole).toBeLessThanOrEqual(32_000);
    const { items, rest } = home.snapshot();
    expect(rest).toEqual({ days: { '2027-01-06': count - items.length }, until: null });
    expect(bytesOf(home)).toBeGreaterThan(28_900);
  });

  test.each(['👨‍👩‍👧‍👦', '字', '"'])(
    'stays under 32 KB with 100 lists and the longest of everything in %s',
    (letter) => {
      const home = new Home(undefined, { nameA: letter.repeat(20), nameB: letter.repeat(20) });
      const later = (days) => ({ repeat: everyDays(365), dueDate: nextDay(home.today, days) });
      for (let lists = 1; lists < 100; lists++) {
        home.do({ type: 'addList', title: letter.repeat(40) });
        fill(home, 6, later);
      }
      for (let count = 0; count < 800; count++) {
        home.add(letter.repeat(120), {
          ...later(count < 9 ? 0 : count % 365),
          assignee: 'both',
          dueTime: '18:00',
        });
      }
      const { others, rest } = home.snapshot();
      expect([others.length, Object.keys(rest.days).length]).toEqual([98, 150]);
      expect(others.map(({ due }) => Object.keys(due.days).length)).toEqual(Array(98).fill(3));
      expect(bytesOf(home)).toBeLessThanOrEqual(32_000);
      expect(widgetOf(home).rows).toHaveLength(6);
    },
  );

  test('tallies the other lists that have dates, oldest first, less what is ticked for good', () => {
    const home = new Home();
    home.add('Rent', { repeat: monthly(20) });
    home.tick(home.add('Dishes', { repeat: DAILY }));
    home.tick(home.add('Post', { dueDate: '2027-01-06' }));
    home.do({ type: 'addList', title: 'Shopping' });
    home.add('milk');
    home.do({ type: 'addList', title: 'A list with a name of over 32 letters' });
    fill(home, 2, () => ({ dueDate: '2027-01-01' }));
    home.do({ type: 'addList', title: 'Active' });
    home.add('Here', { dueDate: '2027-01-06' });
    expect(home.snapshot().others).toEqual([
      { title: 'Chores', due: { days: { '2027-01-07': 1, '2027-01-20': 1 }, until: null } },
      {
        title: 'A list with a name of over 32 l…',
        due: { days: { '2027-01-06': 2 }, until: null },
      },
    ]);
  });

  test('tallies another list’s repeat as due, though a clock that was ahead had moved it on', () => {
    const home = new Home();
    const id = home.add('Dishes', { repeat: DAILY });
    home.do({ type: 'addList', title: 'Shopping' });
    home.goTo('2030-01-01 09:00').tick(id);
    expect(widgetOf(home.goTo('2027-01-06 10:00')).notes).toContain('Chores: 1 due');
  });
});

describe('a list longer than its snapshot', () => {
  test.each(['added', 'due', 'assignee'])(
    'sorted by %s has the right count on later days, through taps',
    { tags: 'slow' },
    (sortMode) => {
      const home = generatedHome({ tasks: 3000, seed: 7, now: at('2027-01-06 09:00') });
      home.set({ sortMode });
      for (const { id } of home.rows().slice(0, 400)) home.tick(id);
      const widget = closedApp(home);
      for (const gap of [0, 0, 1, 1, 1, 5, 30, 200]) {
        if (gap > 0) home.goTo(`${nextDay(home.today, gap)} 10:00`);
        const { rows, count, notes } = widget.see();
        const toDo = sectionIn(home, 'toDo').map(({ id }) => id);
        const drawn = rows.map(({ id }) => id);
        expect(toDo).toEqual(expect.arrayContaining(drawn));
        if (gap === 0) expect(drawn).toEqual(toDo.slice(0, 6));
        expect([count, notes[0]]).toEqual([
          toDo.length,
          `+${(toDo.length - 6).toLocaleString('en')} more`,
        ]);
        widget.tap(drawn[0]);
      }
    },
  );

  test('asks for the app once its rows are ticked, and shows no ticked row above the rest', () => {
    const home = new Home();
    fill(home, 400);
    const widget = closedApp(home);
    for (const { id } of widget.snapshot.items) widget.tap(id);
    const left = sectionIn(home, 'toDo').length;
    expect(widget.see()).toMatchObject({
      count: left,
      rows: [],
      notes: ['Open the app for the rest.', `+${left.toLocaleString('en')} more`],
    });
  });

  test('keeps the latest tick, so that it can be undone', () => {
    const home = new Home();
    const ids = fill(home, 400);
    for (const index of [5, 390, 200]) home.goTo(home.now + 1000).tick(ids[index]);
    const widget = closedApp(home);
    const titles = widget.snapshot.items.map(({ title }) => title);
    expect(titles.slice(0, 2)).toEqual(['Chore 200', 'Chore 0']);
    expect(new Set(titles).size).toBe(titles.length);
    expect(widget.see()).toMatchObject({ count: 397, undo: { label: 'Undo: Chore 200' } });
    widget.tap(ids[200], false);
    expect(widget.see().count).toBe(398);
  });

  test('names what is next only while nothing left out can come sooner', () => {
    const home = new Home();
    const ids = fill(home, 300, (index) => ({
      repeat: everyDays(365),
      dueDate: nextDay(home.today, index + 1),
    }));
    const widget = closedApp(home);
    expect(widget.see().notes).toEqual(['All done.', 'Next: Chore 0 · Tomorrow']);
    const held = widget.snapshot.items.length;
    home.goTo(`${nextDay(home.today, held)} 09:00`);
    for (const id of ids.slice(0, held)) widget.tap(id);
    expect(widget.see().notes).toEqual(['All done.']);
    home.goTo(`${nextDay(home.today)} 09:00`);
    expect(widget.see()).toMatchObject({
      count: 1,
      notes: ['Open the app for the rest.', '+1 more'],
    });
  });

  test('does not say that today is done while some of To do is left out', () => {
    const home = new Home();
    home.set({ sortMode: 'added' });
    const dishes = home.add('Dishes', { repeat: DAILY });
    fill(home, 400);
    home.add('Rent', { dueDate: home.today });
    home.tick(dishes);
    expect(widgetOf(home).notes).toEqual(['+395 more']);
  });

  test.each([
    ['past its tally', '2027-12-01 09:00'],
    ['under a clock set back', '2027-01-05 09:00'],
  ])('gives no count and no "All done." %s', (_when, time) => {
    const home = new Home();
    fill(home, 360, (index) => ({
      repeat: everyDays(365),
      dueDate: nextDay(home.today, index + 1),
    }));
    const widget = closedApp(home);
    home.goTo(time);
    expect(widget.see()).toMatchObject({ count: null, notes: ['Open the app for the rest.'] });
  });
});

describe('a format 1 snapshot', () => {
  const released = JSON.parse(readFileSync('tests/fixtures/format-1/snapshot.json', 'utf8'));
  const read = (changes) => parseSnapshot(JSON.stringify({ ...released, ...changes }));
  const see = (snapshot, size) => readView(widgetView(snapshot, [], at('2027-01-08 09:00'), size));

  test('with no rest is the whole list', () => {
    const snapshot = read({ updatedAt: at('2027-01-06 17:20') });
    expect(snapshot).toMatchObject({
      version: 2,
      takenOn: '2027-01-06',
      rest: NO_REST,
      others: [],
      textSize: 'S',
    });
    expect(snapshot.items.map(({ id }) => id)).toEqual(released.items.map(({ id }) => id));
    const { count, rows, notes } = see(snapshot, TALL);
    expect([count, notes]).toEqual([rows.filter(({ done }) => !done).length, []]);
  });

  test.each([
    { open: 3, back: {} },
    { open: 0, back: { '2027-02-01': 1 } },
    { open: 1, back: { '2027-02-01': 1 } },
  ])('with a rest of %j offers its rows, and no count', (rest) => {
    const { count, rows, notes } = see(read({ rest }), LARGE);
    expect([count, notes]).toEqual([null, ['Open the app for the rest.']]);
    expect(rows).toEqual(
      see(read({}), TALL)
        .rows.filter(({ done }) => !done)
        .slice(0, 6),
    );
    expect(see(read({ rest, items: [] }), LARGE).notes).toEqual(['Open the app for the rest.']);
  });

  test('of an unknown version is no snapshot', () => {
    expect(read({ version: 3 })).toBe(null);
  });
});
