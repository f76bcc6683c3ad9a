import { expect, test } from 'vitest';
import { DAILY, Home, weekly } from '../../tests/support/home';
import { overviewOf } from './overview';

const overviewIn = (home) => overviewOf(home.household, home.today);

test('counts what is open and due in each list, and the repeats and reminders of all', () => {
  const home = new Home();
  const chores = home.listId;
  home.add('Dishes', { repeat: DAILY, dueTime: '18:00', reminderOffsetMin: 0 });
  home.add('Mop', { repeat: weekly([6]) });
  home.add('Tap');
  home.tick(home.add('Call', { dueDate: '2027-01-05' }));
  home.do({ type: 'addList', title: 'Shopping' });
  home.add('milk', { dueDate: '2027-01-07' });
  expect(overviewIn(home)).toEqual({
    counts: new Map([
      [chores, { open: 2, due: 1, total: 4 }],
      [home.listId, { open: 1, due: 0, total: 1 }],
    ]),
    reminders: 1,
    repeats: 2,
    awayUntil: null,
  });
});

test('the household is away until the last of its repeats has rested', () => {
  const home = new Home();
  for (const through of ['2027-01-12', '2027-01-09']) {
    const taskIds = [home.add('Dishes', { repeat: DAILY })];
    home.do({ type: 'skip', taskIds, through, isAway: true });
  }
  expect(overviewIn(home).awayUntil).toBe('2027-01-13');
  expect(overviewIn(home.goTo('2027-01-13 00:00')).awayUntil).toBeNull();
});
