import { describe, expect, test } from 'vitest';
import { DAILY, Home, weekly } from '../../../tests/support/home';
import { shownAs } from '../sections';
import { newTap } from '../widget/taps';

const credits = (home) => home.events().map(({ title, assignee }) => `${title} ${assignee}`);

describe('a widget tap', () => {
  const tap = (home, id, taskId, done) =>
    home.do({ type: 'widgetTap', tap: newTap(id, taskId, done, home.now) });

  test('case 6: delivered twice, it writes nothing the second time', () => {
    const home = new Home();
    const milk = home.add('milk');
    tap(home, 'first', milk, true);
    expect(tap(home, 'first', milk, true).writes).toEqual([]);
  });

  test('that comes again late is acknowledged again, and undoes nothing', () => {
    const home = new Home();
    const milk = home.add('milk');
    tap(home, 'tick', milk, true);
    tap(home, 'untick', milk, false);
    tap(home, 'tick', milk, true);
    expect([home.section(milk), home.household.appliedTaps]).toEqual(['toDo', ['untick', 'tick']]);
  });

  test('on a deleted task is acknowledged, and only the latest 50 are remembered', () => {
    const home = new Home();
    const ids = Array.from({ length: 60 }, (_, index) => `tap ${index}`);
    for (const id of ids) expect(tap(home, id, 'gone', true).writes).toHaveLength(1);
    expect(home.household.appliedTaps).toEqual(ids.slice(10));
  });
});

test('a task that was pasted as done can be unticked, and the recap never hears of it', () => {
  const home = new Home();
  const milk = home.add('milk', { done: true });
  home.edit(milk, { assignee: 'A' });
  home.untick(milk);
  expect([home.section(milk), home.events()]).toEqual(['toDo', []]);
});

test('"Sam did it" shows Sam on the row, changes nothing else, and need be said only once', () => {
  const home = new Home();
  const taskId = home.add('Litter', { repeat: DAILY, assignee: 'B' });
  home.tick(taskId);
  const ticked = home.task(taskId);
  home.do({ type: 'credit', taskId, by: 'A' });
  expect(home.task(taskId)).toEqual({ ...ticked, tick: { ...ticked.tick, by: 'A' } });
  expect(home.do({ type: 'credit', taskId, by: 'A' }).writes).toEqual([]);
});

test.each([
  ['an untick', (home, id) => home.untick(id)],
  ['a change of credit', (home, id) => home.edit(id, { assignee: 'B' })],
])('Undo of %s brings back an event that was too old to be loaded', (_name, change) => {
  const home = new Home();
  const id = home.add('Call', { assignee: 'A' });
  home.tick(id);
  const events = home.events();
  home.goTo('2027-06-01 09:00').household.events.clear();
  home.do(change(home, id).undo);
  expect(home.events()).toEqual(events);
});

test('an old event that is corrected still says whether it was of a repeat', () => {
  const home = new Home();
  const ids = [home.add('Call'), home.add('Mop', { repeat: weekly([3], 4) })];
  ids.forEach(home.tick);
  home.goTo('2027-01-20 09:00').household.events.clear();
  for (const taskId of ids) home.do({ type: 'credit', taskId, by: 'A' });
  expect(home.events().map(({ repeats }) => repeats)).toEqual([false, true]);
});

describe('cover', () => {
  test('ends with its tick: the row is done for Sam, and the next time is Kai’s', () => {
    const home = new Home();
    const id = home.add('Litter', { repeat: DAILY, assignee: 'B' });
    home.edit(id, { assignee: 'A' });
    home.tick(id);
    expect([home.section(id), shownAs(home.task(id), home.today).assignee]).toEqual(['done', 'A']);
    expect(home.task(id)).toMatchObject({ dueDate: '2027-01-07', assignee: 'B' });
  });

  test('that was taken back does not stop Done yesterday from passing the turn', () => {
    const home = new Home();
    const id = home.add('Dishes', { repeat: DAILY, assignee: 'A', takeTurns: true });
    home.goTo('2027-01-07 09:00').edit(id, { assignee: 'B' });
    home.edit(id, { assignee: 'A' });
    home.step(id, 'doneYesterday');
    expect([credits(home), home.task(id).assignee]).toEqual([['Dishes A'], 'B']);
  });

  test.each([
    ['a missed weekly', weekly([3]), '2027-01-14 09:00'],
    ['a daily that has come back today', DAILY, '2027-01-07 09:00'],
  ])('of %s stores the person and nothing else', (_name, repeat, time) => {
    const home = new Home();
    const id = home.add('Mop', { repeat, assignee: 'B' });
    home.tick(id);
    const stored = home.household.tasks.get(id);
    home.goTo(time).edit(id, { assignee: 'A' });
    expect(home.household.tasks.get(id)).toEqual({ ...stored, assignee: 'A' });
  });
});
