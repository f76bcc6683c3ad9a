import { describe, expect, test } from 'vitest';
import { at, DAILY, Home, US, weekly } from '../../../tests/support/home';
import { closedApp, MEDIUM, readView, widgetOf } from '../../../tests/support/widget-lines';
import { momentOf } from '../calendar';
import { redrawMinutes } from './redraws';
import { takeSnapshot } from './take-snapshot';
import { isDoubleTap, newTap } from './taps';
import { widgetView } from './view';

const nextIn = (home) => widgetOf(home).notes[1];

test.each([
  ['on the same row at once is a double tap', { row: 2, at: 10_449 }, true],
  ['on the same row a moment later is not', { row: 2, at: 10_450 }, false],
  ['on another row is not', { row: 3, at: 10_100 }, false],
  ['after the clock was set back is not', { row: 2, at: 1000 }, false],
])('a second touch %s', (_name, touch, isDouble) => {
  expect(isDoubleTap({ row: 2, at: 10_000 }, touch)).toBe(isDouble);
  expect(isDoubleTap(null, touch)).toBe(false);
});

test('a waiting tap on a task that has since been deleted changes nothing', () => {
  const home = new Home();
  home.add('milk');
  const taps = [newTap('tap', 'gone', true, home.now)];
  expect(readView(widgetView(home.snapshot(), taps, home.now, MEDIUM)).titles).toEqual(['milk']);
});

test('Undo is for the tick that was made last, wherever its row stands', () => {
  const home = new Home();
  home.set({ hideCompleted: true });
  const [milk, eggs, rice] = ['milk', 'eggs', 'rice'].map((title) => home.add(title));
  const widget = closedApp(home);
  [milk, rice, eggs].forEach((id) => widget.tap(id));
  expect(widget.see().undo.label).toBe('Undo: eggs');
});

test('today is not called done by the tick of an undated task', () => {
  const home = new Home();
  home.add('milk');
  home.tick(home.add('eggs'));
  expect(widgetOf(home).notes).toEqual([]);
});

describe('what is next', () => {
  test('is never a one-off that is ticked', () => {
    const home = new Home();
    home.tick(home.add('Call', { dueDate: '2027-01-07' }));
    home.add('Mop', { repeat: weekly([6]) });
    expect(nextIn(home)).toBe('Next: Mop · Sat, Jan 9');
  });

  test('goes by the hour, and then to the older chore', () => {
    const home = new Home();
    home.add('Late', { repeat: weekly([4]), dueTime: '19:00' });
    home.add('Older', { repeat: weekly([4]), dueTime: '07:00' });
    home.tick(home.add('Newer', { repeat: DAILY, dueTime: '07:00' }));
    home.tick(home.add('Noon', { repeat: DAILY, dueTime: '12:00' }));
    expect(nextIn(home)).toBe('Next: Older · Tomorrow');
  });
});

describe('a list that is too long for its snapshot', () => {
  test('counts a ticked repeat once on the day that it comes back', () => {
    const home = new Home();
    const tasks = Array(300).fill({ title: 'milk' });
    home.do({ type: 'addTasks', listId: home.listId, tasks });
    home.tick(home.add('Dishes', { repeat: DAILY }));
    const widget = closedApp(home);
    expect(widget.see().count).toBe(300);
    home.goTo('2027-01-07 09:00');
    expect(widget.see().count).toBe(301);
  });

  test('still has the right count where it was asked to hold only its top rows', () => {
    const home = new Home();
    ['milk', 'eggs', 'rice'].forEach((title) => home.add(title));
    const top = takeSnapshot(home.household, home.rows(), momentOf(home.now), US, 2);
    expect(readView(widgetView(top, [], home.now, MEDIUM))).toMatchObject({
      count: 3,
      titles: ['milk', 'eggs'],
    });
  });

  test('does not name what is next where a chore left out may come earlier that day', () => {
    const home = new Home();
    home.add('Mop', { repeat: weekly([4]) });
    const snapshot = { ...home.snapshot(), rest: { days: { '2027-01-07': 1 }, until: null } };
    expect(readView(widgetView(snapshot, [], home.now, MEDIUM)).notes).toEqual(['All done.']);
  });
});

describe('the widget is redrawn', () => {
  const minuteAfter = (time) => (at(`2027-01-06 ${time}`) - at('2027-01-06 00:00')) / 60_000 + 1;

  test('at midnight alone, where there is no list or nothing can fall due', () => {
    const home = new Home();
    home.add('milk');
    home.tick(home.add('Call', { dueDate: '2027-01-06', dueTime: '12:00' }));
    expect([null, home.snapshot()].map(redrawMinutes)).toEqual([[0], [0]]);
  });

  test('for the first four times of its rows, ticked repeats too, in the order of the day', () => {
    const home = new Home();
    home.add('Call', { dueDate: '2027-01-06', dueTime: '20:30' });
    for (const dueTime of ['07:15', '08:00', '09:00', '10:00']) {
      home.tick(home.add('Pills', { repeat: DAILY, dueTime }));
    }
    const times = ['07:15', '08:00', '09:00', '20:30'];
    expect(redrawMinutes(home.snapshot())).toEqual([0, ...times.map(minuteAfter)]);
  });
});
