import { expect, test } from 'vitest';
import { at, DAILY, Home, US, weekly } from '../../../tests/support/home';
import { moveTo } from '../../../tests/support/zone';
import { reminderChanges } from './reconcile';

const daily = (dueTime, reminderOffsetMin = 0) => ({ repeat: DAILY, dueTime, reminderOffsetMin });
const utcTimes = (home, count) =>
  home
    .plan()
    .slice(0, count)
    .map(({ fireAt }) => new Date(fireAt).toISOString().slice(5, 16));
const heldAs = (state, reminders) => reminders.map((reminder) => ({ ...reminder, state }));
const changesFor = (home, held) => reminderChanges(home.household, held, home.now, US);

test.each([
  ['08:00 stays 08:00', '2027-03-13', '08:00', ['03-13T13:00', '03-14T12:00']],
  ['a skipped time fires an hour later', '2027-03-14', '02:30', ['03-14T07:30', '03-15T06:30']],
  ['a doubled time fires once', '2027-11-07', '01:30', ['11-07T05:30', '11-08T06:30']],
])('over a clock change, %s', (_name, day, time, expected) => {
  moveTo('America/New_York');
  const home = new Home(`${day} 00:10`);
  home.add('Pills', daily(time));
  expect(utcTimes(home, 2)).toEqual(expected);
});

test('names the task, its list and whose turn it will be', () => {
  const home = new Home();
  const id = home.add('Dishes', { ...daily('18:00', 10), assignee: 'A', takeTurns: true });
  home.tick(id);
  expect(home.plan()[0]).toEqual({
    id: `${id}@2027-01-07`,
    fireAt: at('2027-01-07 17:50'),
    title: 'Dishes',
    body: 'Chores · Kai · Today 18:00',
    occurrence: { taskId: id, day: '2027-01-07' },
  });
});

test('a reminder before midnight is for tomorrow, and Done on it finishes tomorrow', () => {
  const home = new Home();
  const id = home.add('Pills', daily('00:15', 30));
  home.tick(id);
  const [{ fireAt, occurrence }] = home.plan();
  expect([fireAt, occurrence.day]).toEqual([at('2027-01-06 23:45'), '2027-01-07']);
  home
    .goTo('2027-01-06 23:46')
    .do({ type: 'setDone', taskIds: [id], done: true, countsFor: occurrence.day });
  expect(home.goTo('2027-01-07 12:00').task(id).tick).not.toBeNull();
  expect(home.events()).toHaveLength(2);
});

test('Done on a missed weekly ticks it now', () => {
  const home = new Home('2027-01-04 09:00');
  const id = home.add('Bins', { repeat: weekly([1, 4]), dueTime: '18:00', reminderOffsetMin: 0 });
  home
    .goTo('2027-01-05 07:00')
    .do({ type: 'setDone', taskIds: [id], done: true, countsFor: '2027-01-04' });
  expect(home.task(id)).toMatchObject({ tick: { at: home.now }, dueDate: '2027-01-07' });
});

test('keeps the soonest 50, and ends a plan that is cut short by asking for the app', () => {
  const home = new Home();
  for (let minute = 59; minute >= 10; minute--) {
    home.add(`At ${minute}`, {
      dueDate: '2027-01-06',
      dueTime: `10:${minute}`,
      reminderOffsetMin: 0,
    });
  }
  expect(
    home
      .plan()
      .map(({ title }) => title)
      .slice(-2),
  ).toEqual(['At 58', 'At 59']);
  home.add('One more', { dueDate: '2027-01-06', dueTime: '11:00', reminderOffsetMin: 0 });
  expect(home.plan()).toHaveLength(50);
  expect(home.plan().at(-1)).toMatchObject({ id: 'open-app', fireAt: at('2027-01-06 10:59') });
});

test('a plan that is in place needs nothing, and a rename sets only its own reminder again', () => {
  const home = new Home();
  const [id] = ['a', 'b'].map((title) =>
    home.add(title, { dueDate: '2027-01-07', dueTime: '10:00', reminderOffsetMin: 0 }),
  );
  const held = heldAs('pending', home.plan());
  expect(changesFor(home, held)).toEqual({ cancel: [], schedule: [] });
  home.edit(id, { title: 'c' });
  expect(changesFor(home, held)).toMatchObject({
    cancel: [held[0].id],
    schedule: [{ title: 'c' }],
  });
});

test.each(['pending', 'shown'])(
  'a %s reminder whose time has come stays until its task is done',
  (state) => {
    const home = new Home();
    const id = home.add('Call', { dueDate: '2027-01-06', dueTime: '10:00', reminderOffsetMin: 0 });
    const held = heldAs(state, home.plan());
    expect(changesFor(home.goTo('2027-01-06 10:02'), held).cancel).toEqual([]);
    home.tick(id);
    expect(changesFor(home, held).cancel).toEqual([held[0].id]);
  },
);

test('a snooze fires an hour on, even where that is after the time that the task is due', () => {
  const home = new Home();
  const id = home.add('Dishes', daily('23:30', 30));
  home.goTo('2027-01-06 23:10').do({ type: 'snooze', taskId: id, day: '2027-01-06' });
  const times = home
    .plan()
    .slice(0, 2)
    .map(({ fireAt }) => fireAt);
  expect(times).toEqual([at('2027-01-07 00:10'), at('2027-01-07 23:00')]);
});

test('with the clock set back, a snooze does not displace its own reminder', () => {
  const home = new Home('2027-01-08 18:05');
  const id = home.add('Dishes', daily('18:00'));
  home.goTo('2027-01-09 18:05').do({ type: 'snooze', taskId: id, day: '2027-01-09' });
  const times = home
    .goTo('2027-01-08 09:00')
    .plan()
    .slice(0, 3)
    .map(({ fireAt }) => fireAt);
  expect(times).toEqual(['08', '09', '10'].map((day) => at(`2027-01-${day} 18:00`)));
});

test('case 39: a snooze over midnight outlives a rename, and cover for the new day', () => {
  const home = new Home();
  const id = home.add('Dishes', daily('23:30'));
  home.goTo('2027-01-06 23:30').do({ type: 'snooze', taskId: id, day: '2027-01-06' });
  home.goTo('2027-01-07 00:10').save(id, { title: 'Pots' });
  home.edit(id, { assignee: 'B' });
  expect(home.plan()[0]).toMatchObject({ title: 'Pots', fireAt: at('2027-01-07 00:30') });
});

test('a day or a week early is on the wall clock, over a clock change', () => {
  moveTo('America/New_York');
  const home = new Home();
  home.add('MOT', { dueDate: '2027-03-14', dueTime: '09:00', reminderOffsetMin: 1440 });
  home.add('Rent', { dueDate: '2027-03-20', dueTime: '09:00', reminderOffsetMin: 10_080 });
  expect(utcTimes(home, 2)).toEqual(['03-13T14:00', '03-13T14:00']);
});

test.each([
  [DAILY, 1440, 0],
  [{ kind: 'daily', every: 2 }, 1440, 1440],
  [weekly([1, 4]), 1440, 1440],
  [weekly([0, 6]), 1440, 0],
  [weekly([0, 1], 2), 1440, 1440],
  [weekly([1]), 10_080, 0],
  [weekly([1], 2), 10_080, 10_080],
  [{ kind: 'monthly', every: 1, dayOfMonth: 1 }, 10_080, 10_080],
])('an early reminder stays only where it is shorter than the repeat: %j', (rule, offset, kept) => {
  const home = new Home();
  const id = home.add('Chore', {
    dueDate: '2027-02-01',
    dueTime: '09:00',
    reminderOffsetMin: offset,
  });
  home.save(id, { rule });
  expect(home.task(id).reminderOffsetMin).toBe(kept);
});
