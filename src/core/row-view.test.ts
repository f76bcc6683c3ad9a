import { expect, test } from 'vitest';
import { DAILY, everyDays, Home, monthly, US, weekly } from '../../tests/support/home';
import { momentOf } from './calendar';
import { bySection, shownRows } from './order';
import { overviewOf } from './overview';
import { describeRepeat } from './repeat-words';
import { rowView } from './row-view';

const viewOf = (home, id) =>
  rowView(home.task(id), home.household.settings, momentOf(home.now), US);

test.each([
  [DAILY, 'Daily', 'Every day.'],
  [everyDays(3), 'Every 3 days', 'Every 3 days, counted from the last tick.'],
  [weekly([2]), 'Weekly', 'Every week on Tuesday.'],
  [weekly([4, 1]), 'Mon, Thu', 'Every week on Monday and Thursday.'],
  [
    weekly([5, 4, 3, 2, 1]),
    'Weekdays',
    'Every week on Monday, Tuesday, Wednesday, Thursday and Friday.',
  ],
  [weekly([0, 1, 2, 3, 4, 5, 6]), 'Daily', expect.stringContaining('on Sunday, Monday')],
  [weekly([0, 1], 2), 'Every 2 weeks', 'Every 2 weeks on Sunday and Monday.'],
  [monthly(31), 'Monthly', 'Every month on day 31, or the last day if sooner.'],
  [monthly(28, 3), 'Every 3 months', 'Every 3 months on day 28.'],
  [monthly(14, 12), 'Yearly', 'Every year on Jan 14.'],
])('says %j briefly and in full', (repeat, brief, full) => {
  const home = new Home();
  const id = home.add('Chore', { repeat });
  expect([viewOf(home, id).rule, describeRepeat(home.task(id).repeat, US)]).toEqual([brief, full]);
});

test('a ticked repeat says who did it today, and then whose it will be', () => {
  const home = new Home();
  const id = home.add('Bins', { repeat: weekly([3], 2), assignee: 'A', takeTurns: true });
  expect(viewOf(home, id)).toMatchObject({
    done: false,
    asks: false,
    label: 'Bins, Sam, Today, Every 2 weeks · turns',
  });
  home.tick(id);
  expect(viewOf(home, id)).toMatchObject({
    done: true,
    asks: false,
    badges: [{ initial: 'S' }],
    label: 'Bins, Sam, Next: Wed, Jan 20, Kai, Every 2 weeks · turns',
  });
  expect(viewOf(home.goTo('2027-01-19 09:00'), id)).toMatchObject({
    done: true,
    asks: true,
    badges: [{ initial: 'K' }],
    label: 'Bins, Next: tomorrow, Kai, Every 2 weeks · turns',
  });
});

test('a one-off says its date, ticked or not, and a repeat for nobody names nobody', () => {
  const home = new Home();
  const ids = [{ dueDate: '2027-01-05' }, { repeat: DAILY }, {}].map((fields) =>
    home.add('a', fields),
  );
  expect(viewOf(home, ids[0]).label).toBe('a, Tue, Jan 5, overdue');
  ids.forEach(home.tick);
  expect(ids.map((id) => viewOf(home, id).due)).toEqual(['Tue, Jan 5', 'Next: tomorrow', null]);
});

test.each([
  ['added', ['later', 'missed', 'undated', 'today'], ['daily', 'early', 'once']],
  ['due', ['missed', 'today', 'later', 'undated'], ['once', 'daily', 'early']],
  ['assignee', ['today', 'undated', 'later', 'missed'], ['once', 'early', 'daily']],
])('the three sections, sorted by %s', (sortMode, toDo, done) => {
  const home = new Home('2027-01-04 09:00');
  home.set({ sortMode });
  home.add('later', { dueDate: '2027-03-01' });
  home.add('missed', { repeat: weekly([2]) });
  home.add('undated', { assignee: 'B' });
  home.add('today', { repeat: weekly([3]), assignee: 'A' });
  home.add('Friday', { repeat: weekly([5]), assignee: 'A' });
  home.tick(home.add('Thursday', { repeat: weekly([1, 4]) }));
  const ids = [
    home.add('daily', { repeat: DAILY, assignee: 'both' }),
    home.add('early', { repeat: weekly([6]), assignee: 'B', takeTurns: true }),
    home.add('once', { dueDate: '2027-01-05', assignee: 'A' }),
  ];
  ids.forEach(home.goTo('2027-01-06 09:00').tick);

  const sections = Object.values(bySection(home.rows(), home.today));
  expect(sections.map((rows) => rows.map(({ title }) => title))).toEqual([
    toDo,
    ['Thursday', 'Friday'],
    done,
  ]);
  expect(shownRows(home.rows(), true).map(({ title }) => title)).toEqual([...toDo, 'Friday']);
  expect(overviewOf(home.household, home.today).counts.get(home.listId)).toEqual({
    open: 4,
    due: 2,
    total: 9,
  });
});
